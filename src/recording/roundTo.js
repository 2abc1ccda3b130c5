export function roundTo(value, decimalCount) {
  const factor = 10 ** decimalCount;
  return Math.round(value * factor) / factor;
}
