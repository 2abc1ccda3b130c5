import { useTranslation } from 'react-i18next';

import { useCacheFinders } from '../../data/treatCaches/hooks';
import { useFormatters } from '../../i18n/useFormatters';
import { AppText } from '../AppText';
import { UserAvatar } from '../Avatar';
import { Banner } from '../Banner';
import { ListRow } from '../ListRow';
import { RowsSkeleton } from '../LoadingSkeleton';
import { NextPageButton } from '../NextPageButton';
import { getQueryError, hasVisibleData } from '../QueryBoundary';
import { Column } from '../Stack';

const MAX_SKELETON_ROW_COUNT = 3;

export function CacheFinders({ cache }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const query = useCacheFinders(cache.id);

  if (!hasVisibleData(query)) {
    return getQueryError(query) ? (
      <Banner message={t('caches.detail.findersUnavailable')} onPress={() => query.refetch()} />
    ) : (
      <RowsSkeleton rowCount={Math.min(cache.finderCount, MAX_SKELETON_ROW_COUNT)} />
    );
  }
  return (
    <Column>
      {query.data.map(({ user, foundAt }) => (
        <ListRow
          key={user.id}
          leading={<UserAvatar user={user} />}
          title={user.displayName}
          trailing={<AppText variant="secondary">{formatRelativeDate(foundAt)}</AppText>}
        />
      ))}
      <NextPageButton query={query} />
    </Column>
  );
}
