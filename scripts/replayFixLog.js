const COLUMNS = ['segment_index', 'elapsed_ms', 'lat', 'lng', 'speed_mps', 'accuracy_m'];

function parseRow(line, lineNumber) {
  const values = line.split(',').map(value => (value.trim() === '' ? NaN : Number(value)));
  if (values.length !== COLUMNS.length || !values.every(Number.isFinite)) {
    throw new Error(`line ${lineNumber} must hold ${COLUMNS.length} numbers, got "${line}"`);
  }
  const [segmentIndex, timestampMs, lat, lng, speedMs, accuracyM] = values;
  return { segmentIndex, fix: { timestampMs, lat, lng, speedMs, accuracyM } };
}

/** Parses a CSV fix log into one list of fixes per segment. */
export function parseFixLog(text) {
  const [header, ...lines] = text.trim().split(/\r?\n/);
  if (header !== COLUMNS.join(',') || lines.length === 0) {
    throw new Error(`a fix log must have the header ${COLUMNS.join(',')} and at least one row`);
  }
  const rows = lines.map((line, index) => parseRow(line, index + 2));
  const segments = [];
  rows.forEach(({ segmentIndex, fix }, index) => {
    if (segmentIndex !== rows[index - 1]?.segmentIndex) {
      segments.push([]);
    }
    segments.at(-1).push(fix);
  });
  return segments;
}
