const MODULUS = 2 ** 31 - 1;
const MULTIPLIER = 48_271;
const SEED_MULTIPLIER = 1_103_515_245;

/** A seeded Lehmer generator: the same integer `seed` gives the same sequence. */
export function createRandom(seed) {
  let state = ((Math.abs(seed) * SEED_MULTIPLIER) % (MODULUS - 1)) + 1;

  function getUniform(min = 0, max = 1) {
    state = (state * MULTIPLIER) % MODULUS;
    return min + (state / MODULUS) * (max - min);
  }

  function getGaussian(stdDev) {
    return stdDev * Math.sqrt(-2 * Math.log(getUniform())) * Math.cos(2 * Math.PI * getUniform());
  }

  return { getUniform, getGaussian };
}

/** Returns a function that advances Gauss-Markov noise by `elapsedS` and returns its value. */
export function createCorrelatedNoise(random, { stdDev, correlationS }) {
  let value = random.getGaussian(stdDev);
  return elapsedS => {
    const decay = Math.exp(-elapsedS / correlationS);
    value = value * decay + random.getGaussian(stdDev * Math.sqrt(1 - decay ** 2));
    return value;
  };
}
