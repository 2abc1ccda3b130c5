import liveRidesIcon from '@iconify-icons/mdi/access-point';
import followersIcon from '@iconify-icons/mdi/account-plus';
import bellIcon from '@iconify-icons/mdi/bell-outline';
import planIcon from '@iconify-icons/mdi/calendar-check';
import eventsIcon from '@iconify-icons/mdi/calendar-star';
import treatCachesIcon from '@iconify-icons/mdi/carrot';
import engagementIcon from '@iconify-icons/mdi/heart';
import horsesIcon from '@iconify-icons/mdi/horse-variant';
import shoeingIcon from '@iconify-icons/mdi/horseshoe';

const CATEGORY_ICONS = {
  plan: planIcon,
  shoeing: shoeingIcon,
  horses: horsesIcon,
  followers: followersIcon,
  engagement: engagementIcon,
  events: eventsIcon,
  liveRides: liveRidesIcon,
  treatCaches: treatCachesIcon,
};

/** A server that is newer than the app can send a category without an icon of its own. */
export const getCategoryIcon = category => CATEGORY_ICONS[category] ?? bellIcon;
