import watchIcon from '@iconify-icons/mdi/watch-variant';
import { useTranslation } from 'react-i18next';

import { getRideStage } from '../../recording/recorderState';
import { Banner } from '../Banner';
import { useRecorderState } from './useRecorderState';

const APPEARANCES = {
  storage: { tone: 'danger' },
  background: { tone: 'warning' },
  waiting: { tone: 'accent', icon: watchIcon },
  gpsLost: { tone: 'warning' },
};

function getNotice(state, isGpsRequired) {
  if (state.hasStorageError) {
    return 'storage';
  }
  if (state.hasBackgroundError) {
    return 'background';
  }
  if (getRideStage(state) === 'waiting') {
    return 'waiting';
  }
  const isGpsLost = state.status === 'recording' && state.gpsQuality === 'lost';
  return isGpsRequired && isGpsLost ? 'gpsLost' : null;
}

/** The most important notice about the current ride, if there is one. */
export function RideNotices({ isGpsRequired = true }) {
  const { t } = useTranslation();
  const notice = useRecorderState(state => getNotice(state, isGpsRequired));
  return notice ? (
    <Banner message={t(`record.notices.${notice}`)} {...APPEARANCES[notice]} />
  ) : null;
}
