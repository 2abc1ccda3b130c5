// Country, birth year, sex (1 male, 2 female) and serial number.
const REGISTRY_ID_PATTERN = /^([A-Z]{2})(\d{4})([12])\d{5}$/;

/** Returns what a typed FEIF ID says about the horse, or null if `text` is not one. */
export function parseRegistryId(text) {
  const match = REGISTRY_ID_PATTERN.exec(text.replace(/[\s.-]/g, '').toUpperCase());
  if (!match) {
    return null;
  }
  const [registryId, countryCode, birthYear, sexDigit] = match;
  return { registryId, countryCode, birthYear: Number(birthYear), isMare: sexDigit === '2' };
}
