import liveOffIcon from '@iconify-icons/mdi/access-point-off';
import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';
import { useLiveShareState } from './useLiveShareState';

/** Tells whether sharing is on although the contacts get no current position. */
export const isProblemStatus = status =>
  ['failing', 'noGps', 'noViewers', 'interrupted'].includes(status);

export function LiveShareNotice() {
  const { t } = useTranslation();
  const status = useLiveShareState(state => state.status);
  return isProblemStatus(status) ? (
    <Banner icon={liveOffIcon} message={t(`live.notices.${status}`)} />
  ) : null;
}
