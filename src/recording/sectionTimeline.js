const MIN_SECTION_MS = 10_000;

/**
 * A timeline merges consecutive spans, `{label, startMs, endMs, measuredMs, distanceM}`, into
 * sections of at least 10 s. Labels are compared by identity. `pending` holds the spans since the
 * label last matched that of `current`.
 */
export const EMPTY_TIMELINE = { closed: [], current: null, pending: [] };

function mergeSpans(spans, label) {
  return {
    label,
    startMs: spans[0].startMs,
    endMs: spans.at(-1).endMs,
    measuredMs: spans.reduce((sum, span) => sum + span.measuredMs, 0),
    distanceM: spans.reduce((sum, span) => sum + span.distanceM, 0),
  };
}

function mergeUnderLongestLabel(spans) {
  const durationsMs = new Map();
  for (const { label, startMs, endMs } of spans) {
    durationsMs.set(label, (durationsMs.get(label) ?? 0) + endMs - startMs);
  }
  const [[longestLabel]] = [...durationsMs].sort((first, second) => second[1] - first[1]);
  return mergeSpans(spans, longestLabel);
}

/** Merges the pending spans into the current section, so the next section starts after them. */
export function mergePendingSpans(timeline) {
  const { closed, current, pending } = timeline;
  return current
    ? { closed, current: mergeSpans([current, ...pending], current.label), pending: [] }
    : timeline;
}

export function appendSpan(timeline, span) {
  const { closed, current } = timeline;
  const pending = [...timeline.pending, span];
  if (span.label === current?.label) {
    return mergePendingSpans({ closed, current, pending });
  }
  if (span.endMs - pending[0].startMs < MIN_SECTION_MS) {
    return { closed, current, pending };
  }
  return {
    closed: current ? [...closed, current] : closed,
    current: mergeUnderLongestLabel(pending),
    pending: [],
  };
}

/** Returns the section after the closed ones as it would be if the ride ended now, or null. */
export function getOpenSection(timeline) {
  const { current, pending } = mergePendingSpans(timeline);
  return current ?? (pending.length > 0 ? mergeUnderLongestLabel(pending) : null);
}
