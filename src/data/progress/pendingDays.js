import { buildGaitRuns, calculateGaitShares } from '../../recording/gaitRuns';

/** @returns {import('../schema').DayTotals} */
function buildDayTotals({ id, localDate, distanceM, durationS, sections = [] }) {
  const gaitShares = calculateGaitShares(buildGaitRuns(sections));
  return {
    localDate,
    sessionIds: [id],
    distanceM,
    durationS,
    gaitDurationsS: Object.fromEntries(gaitShares.map(share => [share.gait, share.durationS])),
    toltDistanceM: sections
      .filter(({ gait }) => gait === 'tolt')
      .reduce((sum, { startS, endS, avgSpeedMs }) => sum + (endS - startS) * avgSpeedMs, 0),
  };
}

/** Appends one item per unsent session that `days` does not count yet. Dates can then repeat. */
export function addPendingDays(days, horseId, entries) {
  const countedIds = new Set(days.flatMap(day => day.sessionIds));
  const pendingDays = entries
    .filter(({ kind, status }) => kind === 'createSession' && status === 'pending')
    .map(({ payload }) => payload.body)
    .filter(body => body.horseId === horseId && !countedIds.has(body.id))
    .map(buildDayTotals);
  return [...days, ...pendingDays];
}
