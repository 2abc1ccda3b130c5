import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';

/** Says why a recorded ride has no route template. */
export function MissingRouteBanner({ routeQuery }) {
  const { t } = useTranslation();
  if (routeQuery.isUnsent) {
    return <Banner tone="accent" message={t('shareCard.route.unsent')} />;
  }
  if (routeQuery.data) {
    return <Banner tone="accent" message={t('shareCard.route.hidden')} />;
  }
  return <Banner message={t('shareCard.route.unavailable')} onPress={() => routeQuery.refetch()} />;
}
