/** Returns the rider's text for an error's `code`. Strings under `errors` can use its `details`. */
export function translateError(t, error) {
  return t([`errors.${error.code}`, 'errors.unknown'], { replace: error.details ?? {} });
}
