import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { useFormatters } from '../../i18n/useFormatters';
import { STATUS_APPEARANCES } from './statusAppearances';

/** Explains `status`. A standstill stays on screen when the signal is lost after it. */
export function StatusBanner({ position, status }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { icon, bannerTone } = STATUS_APPEARANCES[status];
  const standstillKey = status === 'stationary' ? 'stationary' : 'wasStationary';
  return (
    <>
      {position?.isStationary ? (
        <Banner
          tone="danger"
          message={t(`live.view.banners.${standstillKey}`, {
            duration: formatDuration(position.standstillS),
          })}
        />
      ) : null}
      {bannerTone ? (
        <Banner tone={bannerTone} icon={icon} message={t(`live.view.banners.${status}`)} />
      ) : null}
    </>
  );
}
