import searchingIcon from '@iconify-icons/mdi/crosshairs';
import gpsIcon from '@iconify-icons/mdi/crosshairs-gps';
import gpsOffIcon from '@iconify-icons/mdi/crosshairs-off';
import { useTranslation } from 'react-i18next';

import { MapPill } from '../../components/ride/MapPill';
import { useRecorderState } from '../../components/ride/useRecorderState';
import { useIsCompact } from '../../hooks/useIsCompact';

const APPEARANCES = {
  searching: { icon: searchingIcon, iconColor: 'secondaryText' },
  good: { icon: gpsIcon, iconColor: 'success' },
  weak: { icon: searchingIcon, iconColor: 'warningText' },
  lost: { icon: gpsOffIcon, iconColor: 'dangerText' },
};

export function GpsPill() {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const gpsQuality = useRecorderState(state => state.gpsQuality);
  if (gpsQuality === 'off') {
    return null;
  }
  return (
    <MapPill
      isIconOnly={isCompact}
      label={t(`record.gps.${gpsQuality}`)}
      {...APPEARANCES[gpsQuality]}
    />
  );
}
