import horseIcon from '@iconify-icons/mdi/horse';
import sproutIcon from '@iconify-icons/mdi/sprout';
import trophyIcon from '@iconify-icons/mdi/trophy-outline';
import { v4 as createUuid } from 'uuid';

export const PLAN_TEMPLATES = [
  {
    id: 'basic',
    icon: horseIcon,
    items: [
      { day: 1, titleKey: 'suppling', type: 'ride', durationMin: 40 },
      { day: 2, titleKey: 'easyTrailRide', type: 'ride', durationMin: 45 },
      { day: 3, titleKey: 'longReining', type: 'groundwork', durationMin: 30 },
      { day: 5, titleKey: 'tolt', type: 'ride', durationMin: 40 },
      { day: 6, titleKey: 'longTrailRide', type: 'ride', durationMin: 75 },
    ],
  },
  {
    id: 'competition',
    icon: trophyIcon,
    items: [
      { day: 1, titleKey: 'dressage', type: 'ride', durationMin: 40 },
      { day: 2, titleKey: 'intervals', type: 'ride', durationMin: 45 },
      { day: 3, titleKey: 'walk', type: 'ride', durationMin: 40 },
      { day: 4, titleKey: 'program', type: 'ride', durationMin: 35 },
      { day: 6, titleKey: 'trailRide', type: 'ride', durationMin: 60 },
    ],
  },
  {
    id: 'young_horse',
    icon: sproutIcon,
    items: [
      { day: 0, titleKey: 'groundwork', type: 'groundwork', durationMin: 20 },
      { day: 1, titleKey: 'shortRide', type: 'ride', durationMin: 20 },
      { day: 3, titleKey: 'longReining', type: 'groundwork', durationMin: 20 },
      { day: 5, titleKey: 'accompaniedTrailRide', type: 'ride', durationMin: 30 },
    ],
  },
];

/** Returns the variables of `useSetWeekPlan` that replace a week with `template`. */
export function buildTemplatePlan(template, t) {
  return {
    template: template.id,
    items: template.items.map(({ titleKey, ...item }) => ({
      ...item,
      id: createUuid(),
      title: t(`plan.templates.items.${titleKey}`),
    })),
  };
}
