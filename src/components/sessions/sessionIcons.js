import followersIcon from '@iconify-icons/mdi/account-multiple-outline';
import publicIcon from '@iconify-icons/mdi/earth';
import groundworkIcon from '@iconify-icons/mdi/horse';
import rideIcon from '@iconify-icons/mdi/horse-human';
import otherIcon from '@iconify-icons/mdi/horseshoe';
import privateIcon from '@iconify-icons/mdi/lock-outline';

export const SESSION_TYPE_ICONS = { ride: rideIcon, groundwork: groundworkIcon, other: otherIcon };

export const VISIBILITY_ICONS = {
  private: privateIcon,
  followers: followersIcon,
  public: publicIcon,
};
