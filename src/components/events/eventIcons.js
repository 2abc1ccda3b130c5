import calendarStarIcon from '@iconify-icons/mdi/calendar-star';
import riderIcon from '@iconify-icons/mdi/horse-human';
import trophyIcon from '@iconify-icons/mdi/trophy-outline';

export const EVENT_ICONS = {
  training: riderIcon,
  competition: trophyIcon,
  other: calendarStarIcon,
};
