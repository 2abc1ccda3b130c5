/** Prefixes `formatValue` of the absolute `change` with its sign, unless it rounds to zero. */
export function formatChange(change, formatValue) {
  if (change === null) {
    return null;
  }
  const text = formatValue(Math.abs(change));
  if (text === formatValue(0)) {
    return text;
  }
  return `${change > 0 ? '+' : '−'}${text}`;
}
