/** Each area's strings go under its name, except its `errors`, which share one table of API codes. */
export function mergeLocaleFiles(stringsByArea) {
  const errorTables = Object.values(stringsByArea).map(strings => strings.errors);
  return { ...stringsByArea, errors: Object.assign({}, ...errorTables) };
}
