/** Parses a typed non-negative number with a decimal comma or point. Returns null for other text. */
export function parseDecimal(text) {
  const normalized = text.trim().replace(/\s*[.,]\s*/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(normalized) ? Number(normalized) : null;
}
