import calendarStarIcon from '@iconify-icons/mdi/calendar-star';
import horseIcon from '@iconify-icons/mdi/horse-variant';
import trophyIcon from '@iconify-icons/mdi/trophy-outline';

export const EVENT_ICONS = {
  training: horseIcon,
  competition: trophyIcon,
  other: calendarStarIcon,
};
