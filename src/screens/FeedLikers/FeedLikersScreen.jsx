import likeIcon from '@iconify-icons/mdi/heart-outline';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { RiderList } from '../../components/people/RiderList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLikers } from '../../data/engagement/hooks';

export function FeedLikersScreen({ route }) {
  const { t } = useTranslation();
  const query = useLikers(route.params.itemId);
  return (
    <Screen header={<ScreenHeader title={t('feed.likes.title')} />} layout="fill">
      <RiderList
        query={query}
        emptyState={
          <EmptyState
            icon={likeIcon}
            title={t('feed.likes.empty.title')}
            message={t('feed.likes.empty.message')}
          />
        }
      />
    </Screen>
  );
}
