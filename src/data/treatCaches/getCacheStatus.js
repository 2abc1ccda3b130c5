/** Returns `own`, `found` or `unfound`. Only an owner receives a cache's `point`. */
export function getCacheStatus({ point, foundAt }) {
  if (point) {
    return 'own';
  }
  return foundAt ? 'found' : 'unfound';
}
