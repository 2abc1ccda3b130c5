// Well above what position noise sweeps, and reached within half a lap.
const MIN_SWEPT_AREA_M2 = 500;

/** Finds the direction of travel from the signed area that odometer readings sweep. */
export function createReinDetector(assumedRein = null) {
  let previous = null;
  let sweptAreaM2 = 0;
  return {
    addReading(reading) {
      sweptAreaM2 += previous ? (previous.x * reading.y - previous.y * reading.x) / 2 : 0;
      previous = reading;
    },

    /** Returns `left` (anticlockwise), `right`, or `assumedRein` while it is unknown. */
    getRein() {
      if (Math.abs(sweptAreaM2) < MIN_SWEPT_AREA_M2) {
        return assumedRein;
      }
      return sweptAreaM2 > 0 ? 'left' : 'right';
    },
  };
}
