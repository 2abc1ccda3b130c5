import calendarCheckIcon from '@iconify-icons/mdi/calendar-check';
import carrotIcon from '@iconify-icons/mdi/carrot';
import flagIcon from '@iconify-icons/mdi/flag-checkered';
import horseIcon from '@iconify-icons/mdi/horse-variant';
import horseshoeIcon from '@iconify-icons/mdi/horseshoe';
import distanceIcon from '@iconify-icons/mdi/map-marker-distance';
import shovelIcon from '@iconify-icons/mdi/shovel';

/** In display order. `unitSize` converts the API's metres and seconds to kilometres and hours. */
export const AWARD_METRICS = {
  sessionCount: { icon: horseIcon, group: 'sessions' },
  distanceM: { icon: distanceIcon, group: 'distance', unitSize: 1000 },
  toltDurationS: { icon: horseshoeIcon, group: 'tolt', unitSize: 3600 },
  consecutiveWeekCount: { icon: calendarCheckIcon, group: 'weeks' },
  programCount: { icon: flagIcon, group: 'programs' },
  hiddenCacheCount: { icon: shovelIcon, group: 'treatCaches' },
  foundCacheCount: { icon: carrotIcon, group: 'treatCaches' },
};

const METRIC_NAMES = Object.keys(AWARD_METRICS);

/** Rounds down to one decimal, so that a locked milestone never reads as reached. */
export function toDisplayValue(metric, value) {
  return Math.floor((value * 10) / (AWARD_METRICS[metric].unitSize ?? 1)) / 10;
}

const compareMilestones = (first, second) =>
  METRIC_NAMES.indexOf(first.metric) - METRIC_NAMES.indexOf(second.metric) ||
  first.threshold - second.threshold;

/** Returns the reached and locked milestones of an `AwardCollection` as `{name, milestones}` groups. */
export function groupMilestones({ reached, locked }) {
  const groups = {};
  for (const milestone of [...reached, ...locked].sort(compareMilestones)) {
    const name = AWARD_METRICS[milestone.metric].group;
    groups[name] ??= { name, milestones: [] };
    groups[name].milestones.push(milestone);
  }
  return Object.values(groups);
}

export const formatAwardTitle = (t, { kind }) => t(`awards.titles.${kind}`);

export const formatAwardDescription = (t, { metric, threshold }) =>
  t(`awards.metrics.${metric}`, { count: toDisplayValue(metric, threshold) });
