import { findSessionChanges } from './findSessionChanges';

const INITIAL_VALUES = { notes: 'Lugn', photos: [{ id: 'a' }], companions: [{ id: 'b' }] };

test('ignores spaces around unchanged notes', () => {
  expect(findSessionChanges(INITIAL_VALUES, { ...INITIAL_VALUES, notes: ' Lugn ' })).toEqual({});
});

test.each([{ notes: '' }, { photos: [] }, { companions: [{ id: 'c' }] }])(
  'returns only the change %j',
  change => {
    expect(findSessionChanges(INITIAL_VALUES, { ...INITIAL_VALUES, ...change })).toEqual(change);
  },
);
