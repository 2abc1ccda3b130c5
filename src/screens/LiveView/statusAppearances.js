import liveIcon from '@iconify-icons/mdi/access-point';
import liveOffIcon from '@iconify-icons/mdi/access-point-off';
import alertIcon from '@iconify-icons/mdi/alert';
import offlineIcon from '@iconify-icons/mdi/cloud-off-outline';
import searchingIcon from '@iconify-icons/mdi/crosshairs';
import gpsOffIcon from '@iconify-icons/mdi/crosshairs-off';
import pauseIcon from '@iconify-icons/mdi/pause';

/** By the results of `getViewerStatus`. A status with a `bannerTone` is also explained in a banner. */
export const STATUS_APPEARANCES = {
  riding: { icon: liveIcon, fill: 'accent' },
  paused: { icon: pauseIcon, bannerTone: 'accent' },
  waiting: { icon: searchingIcon, bannerTone: 'accent' },
  stationary: { icon: alertIcon, fill: 'dangerFill' },
  signalLost: { icon: liveOffIcon, iconColor: 'warningText', bannerTone: 'warning' },
  gpsLost: { icon: gpsOffIcon, iconColor: 'warningText', bannerTone: 'warning' },
  disconnected: { icon: offlineIcon, iconColor: 'warningText', bannerTone: 'warning' },
};
