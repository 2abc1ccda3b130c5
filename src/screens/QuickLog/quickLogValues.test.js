import { buildInitialValues, buildManualSession } from './quickLogValues';

const defaults = { horseId: 'last', type: 'groundwork', durationS: 1810, visibility: 'private' };
const buildValues = (params = {}) => buildInitialValues({ params, defaults, today: '2027-01-11' });

test('preselects the last choices', () => {
  expect(buildValues()).toMatchObject({
    horseId: 'last',
    type: 'groundwork',
    durationMin: '30',
    visibility: 'private',
    date: '2027-01-11',
  });
});

test('prefers the route params', () => {
  const params = { horseId: 'planned', type: 'ride', durationMin: 75, date: '2027-01-09' };

  expect(buildValues(params)).toMatchObject({ ...params, durationMin: '75' });
});

test.each(['2027-01-12', '2026-02-31', '1 maj'])('replaces the date %s with today', date => {
  expect(buildValues({ date }).date).toBe('2027-01-11');
});

test.each([
  ['ends a session of today now', '2027-01-11', '18:00', '2027-01-11T16:30:00.000Z'],
  [
    'keeps a session logged on Monday 00:10 on Monday',
    '2027-01-11',
    '00:10',
    '2027-01-10T23:00:00.000Z',
  ],
  ['starts an earlier session at noon', '2027-01-09', '18:00', '2027-01-09T11:00:00.000Z'],
])('%s', (_title, date, time, expectedStartedAt) => {
  const nowMs = Date.parse(`2027-01-11T${time}:00+01:00`);

  expect(buildManualSession(buildValues({ date }), nowMs).startedAt).toBe(expectedStartedAt);
});
