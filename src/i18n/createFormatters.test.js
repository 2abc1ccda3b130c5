import { createFakeClock } from '../../dev/fakes/clock';
import { createFormatters } from './createFormatters';
import { createI18n } from './createI18n';

const buildFormatters = (language = 'sv') =>
  createFormatters({
    language,
    t: createI18n(language).t,
    clock: createFakeClock(Date.parse('2027-01-14T08:00:00Z')),
  });

test.each([
  ['sv', '6,5'],
  ['en', '6.5'],
])('formats kilometres in %s as %s', (language, expected) => {
  expect(buildFormatters(language).formatKilometres(6500)).toBe(expected);
});

test.each([
  [0, '0:00'],
  [488.9, '8:08'],
  [3723, '1:02:03'],
])('formats an elapsed time of %d s as %s', (durationS, expected) => {
  expect(buildFormatters().formatElapsedTime(durationS)).toBe(expected);
});

test.each([
  [40, '40 s'],
  [2700, '45 min'],
  [3590, '1 h'],
  [13_800, '3 h 50 min'],
])('formats a duration of %d s as %s', (durationS, expected) => {
  expect(buildFormatters().formatDuration(durationS)).toBe(expected);
});

test.each([
  ['2027-01-14', 'i dag'],
  ['2027-01-13', 'i går'],
  ['2027-01-02', '2 jan'],
  ['2026-12-24', '24 dec 2026'],
])('formats the relative date %s as %s', (date, expected) => {
  expect(buildFormatters().formatRelativeDate(date)).toBe(expected);
});
