import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { useRecorderState } from './useRecorderState';

function getWarning({ hasStorageError, hasBackgroundError, gpsQuality }, isGpsRequired) {
  if (hasStorageError) {
    return 'storage';
  }
  if (hasBackgroundError) {
    return 'background';
  }
  return isGpsRequired && gpsQuality === 'lost' ? 'gpsLost' : null;
}

/** The most serious problem of the current ride, if it has one. */
export function RideWarnings({ isGpsRequired = true }) {
  const { t } = useTranslation();
  const warning = useRecorderState(state => getWarning(state, isGpsRequired));
  if (!warning) {
    return null;
  }
  return (
    <Banner
      tone={warning === 'storage' ? 'danger' : 'warning'}
      message={t(`record.warnings.${warning}`)}
    />
  );
}
