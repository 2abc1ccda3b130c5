import { offsetCoordinate } from '../geometry/coordinates';
import { createStandstillTimer } from './standstillTimer';

/** Returns the standstill after a fix a second, with the fields that `buildFields(second)` gives. */
function measureFixes(durationS, buildFields) {
  const measureStandstill = createStandstillTimer();
  const fixes = Array.from({ length: durationS + 1 }, (_, second) => {
    const { northM = 0, ...fields } = buildFields(second);
    const coordinate = offsetCoordinate({ lat: 59.92, lng: 17.53 }, { northM });
    return { ...coordinate, accuracyM: 5, isPaused: false, timeMs: second * 1000, ...fields };
  });
  return fixes.map(measureStandstill).at(-1);
}

test('counts through jitter of 25 m', () => {
  expect(measureFixes(300, second => ({ northM: (second % 6) * 5 }))).toBe(300);
});

test('counts through a drift of 45 m at an accuracy of 25 m', () => {
  expect(measureFixes(300, second => ({ northM: second > 100 ? 45 : 0, accuracyM: 25 }))).toBe(300);
});

test('counts through nine outliers in a row', () => {
  const buildFields = second => ({ northM: second > 100 && second < 110 ? 80 : 0 });

  expect(measureFixes(300, buildFields)).toBe(300);
});

test('restarts after ten fixes elsewhere', () => {
  expect(measureFixes(310, second => ({ northM: second > 300 ? 80 : 0 }))).toBe(0);
});

test('stays below a minute at a slow walk', () => {
  expect(measureFixes(600, second => ({ northM: second }))).toBeLessThan(60);
});

test('restarts when the ride is resumed', () => {
  expect(measureFixes(610, second => ({ isPaused: second < 600 }))).toBe(10);
});

test('stays at zero at a walk on a 20 m circle', () => {
  const buildFields = second => ({
    northM: 10 * Math.sin(0.15 * second),
    speedMs: 1.5,
    isSpeedReported: true,
  });

  expect(measureFixes(600, buildFields)).toBe(0);
});

test('counts through speeds that are derived from jitter', () => {
  expect(measureFixes(300, () => ({ speedMs: 2, isSpeedReported: false }))).toBe(300);
});

test('counts through 29 reported speeds in a row', () => {
  const buildFields = second => ({ speedMs: second % 30 === 0 ? 0 : 2, isSpeedReported: true });

  expect(measureFixes(300, buildFields)).toBe(300);
});
