import { parseRegistryId } from './registryId';

test('reads country, birth year and sex', () => {
  expect(parseRegistryId('SE2016204417')).toEqual({
    registryId: 'SE2016204417',
    countryCode: 'SE',
    birthYear: 2016,
    isMare: true,
  });
});

test('accepts lower case, spaces, dots and hyphens', () => {
  expect(parseRegistryId(' is 1986.1.86-055').registryId).toBe('IS1986186055');
});

test.each(['', 'IS1986386055', 'IS198618605', '1986186055'])('rejects "%s"', text => {
  expect(parseRegistryId(text)).toBeNull();
});
