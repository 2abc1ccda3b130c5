import { createFakeClock } from '../../dev/fakes/clock';
import { createCommandFilter } from './commandFilter';

const NOW_MS = 1_000_000;
const buildCommand = overrides => ({
  commandId: 'a',
  type: 'pause',
  sentAtMs: NOW_MS,
  ...overrides,
});
const createFilter = () => createCommandFilter(createFakeClock(NOW_MS));

test.each([
  ['10 s old', -10_000, true],
  ['more than 10 s old', -10_001, false],
  ['2 s ahead', 2000, true],
  ['an hour ahead', 3_600_000, false],
])('decides on a command that is %s', (_description, offsetMs, expected) => {
  expect(createFilter()(buildCommand({ sentAtMs: NOW_MS + offsetMs }))).toBe(expected);
});

test.each([
  ['null', null],
  ['a string', 'pause'],
  ['a command without commandId', buildCommand({ commandId: undefined })],
  ['an unknown type', buildCommand({ type: 'clear' })],
  ['a sentAtMs that is not a number', buildCommand({ sentAtMs: '1000000' })],
])('rejects %s', (_description, command) => {
  expect(createFilter()(command)).toBe(false);
});

test('rejects a duplicate that arrives after another command', () => {
  const commands = ['a', 'b', 'a'].map(commandId => buildCommand({ commandId }));

  expect(commands.map(createFilter())).toEqual([true, true, false]);
});

test('rejects a command that was sent before an accepted one', () => {
  const commands = [buildCommand(), buildCommand({ commandId: 'b', sentAtMs: NOW_MS - 1 })];

  expect(commands.map(createFilter())).toEqual([true, false]);
});
