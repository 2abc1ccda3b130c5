// Letters that PostgreSQL's unaccent replaces but Unicode does not decompose.
const LETTER_REPLACEMENTS = { æ: 'ae', ð: 'd', ø: 'o', œ: 'oe', ß: 'ss', þ: 'th' };

function normalizeSearchText(text) {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .replace(/[æðøœßþ]/g, letter => LETTER_REPLACEMENTS[letter]);
}

function containsWords(text, searchText) {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(searchText)
    .split(/\s+/)
    .every(word => normalizedText.includes(word));
}

/** Applies the server's diary filters to a session on the phone. `q` searches the notes. */
export function matchesFilters(session, { horseId, riderId, type, q: searchText }) {
  return (
    (!horseId || session.horse?.id === horseId) &&
    (!riderId || session.rider?.id === riderId) &&
    (!type || session.type === type) &&
    (!searchText || containsWords(session.notes, searchText))
  );
}
