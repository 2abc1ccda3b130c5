import { getWeekStart } from '../../i18n/dates';

function adjustTotals(week, overview, sign) {
  return {
    ...week,
    sessionCount: week.sessionCount + sign,
    distanceM: week.distanceM + sign * overview.distanceM,
    durationS: week.durationS + sign * overview.durationS,
    classProgramCount: week.classProgramCount + sign * overview.classProgramCount,
  };
}

/** Counts a session in its week, unless the server already has. */
export function addSessionToWeeks(weeks, overview) {
  const weekStart = getWeekStart(overview.localDate);
  return weeks.map(week =>
    week.weekStart === weekStart && !week.sessionIds.includes(overview.id)
      ? { ...adjustTotals(week, overview, 1), sessionIds: [...week.sessionIds, overview.id] }
      : week,
  );
}

export function removeSessionFromWeeks(weeks, overview) {
  return weeks.map(week => {
    const sessionIds = week.sessionIds.filter(id => id !== overview.id);
    const isCounted = sessionIds.length < week.sessionIds.length;
    return isCounted ? { ...adjustTotals(week, overview, -1), sessionIds } : week;
  });
}

const REDUCERS = { createSession: addSessionToWeeks, deleteSession: removeSessionFromWeeks };

/** Returns a horse's weekly totals as they will be once the pending entries are sent. */
export function overlayWeeks(weeks, horseId, entries) {
  return entries
    .filter(({ kind, status }) => REDUCERS[kind] && status === 'pending')
    .filter(({ payload }) => payload.overview.horse?.id === horseId)
    .reduce((current, { kind, payload }) => REDUCERS[kind](current, payload.overview), weeks);
}
