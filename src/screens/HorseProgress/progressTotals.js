import { GAITS } from '../../recording/gaits';
import { containsDate, splitPeriod } from './periods';

// The mean speed of less tölt than this is mostly that of its transitions.
const MIN_TOLT_DURATION_S = 60;
const MEAN_WEEK_COUNT = 4;

const sumBy = (items, getValue) => items.reduce((sum, item) => sum + getValue(item), 0);

function sumGaitShares(days) {
  const gaitTotals = GAITS.map(gait => ({
    gait,
    durationS: sumBy(days, day => day.gaitDurationsS[gait] ?? 0),
  })).filter(({ durationS }) => durationS > 0);
  const totalS = sumBy(gaitTotals, total => total.durationS);
  return gaitTotals.map(total => ({ ...total, share: total.durationS / totalS }));
}

/** Totals those of `days` that lie in `period`. `toltSpeedMs` is null without enough tölt. */
export function sumPeriod(days, period) {
  const periodDays = days.filter(day => containsDate(period, day.localDate));
  const toltDurationS = sumBy(periodDays, day => day.gaitDurationsS.tolt ?? 0);
  const toltDistanceM = sumBy(periodDays, day => day.toltDistanceM);
  return {
    sessionCount: sumBy(periodDays, day => day.sessionIds.length),
    distanceM: sumBy(periodDays, day => day.distanceM),
    durationS: sumBy(periodDays, day => day.durationS),
    gaitShares: sumGaitShares(periodDays),
    toltSpeedMs: toltDurationS >= MIN_TOLT_DURATION_S ? toltDistanceM / toltDurationS : null,
  };
}

/** Returns `{period, speedMs}` for each day of `period` with tölt, or each such week of a year. */
export function listToltSpeeds(days, period) {
  return splitPeriod(period, period.unit === 'year' ? 'week' : 'day')
    .map(part => ({ period: part, speedMs: sumPeriod(days, part).toltSpeedMs }))
    .filter(({ speedMs }) => speedMs !== null);
}

/**
 * Returns a function from a date to `training`, `rest` or `unknown`. Rest is known only between the
 * horse's first session and yesterday.
 */
export function createDayClassifier({ days, firstSessionDate }, today) {
  const trainingDates = new Set(days.map(day => day.localDate));
  return function classifyDay(date) {
    if (trainingDates.has(date)) {
      return 'training';
    }
    return firstSessionDate && firstSessionDate < date && date < today ? 'rest' : 'unknown';
  };
}

/** Compares `measure` in the last of `weeks` with its mean over the four weeks before. */
export function compareWithMean(weeks, measure) {
  const previousWeeks = weeks.slice(-MEAN_WEEK_COUNT - 1, -1);
  return {
    current: weeks.at(-1)[measure],
    mean: sumBy(previousWeeks, week => week[measure]) / MEAN_WEEK_COUNT,
  };
}
