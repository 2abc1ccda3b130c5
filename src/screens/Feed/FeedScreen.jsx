import ridersIcon from '@iconify-icons/mdi/account-group';
import searchIcon from '@iconify-icons/mdi/magnify';
import composeIcon from '@iconify-icons/mdi/plus';
import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { FeedCard } from '../../components/feed/FeedCard';
import { FeedSkeleton } from '../../components/feed/FeedSkeleton';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { QueryList } from '../../components/QueryList';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFeed, useRefreshFeed } from '../../data/feed/hooks';
import { useMe } from '../../data/me/hooks';
import { FeedListHeader } from './FeedListHeader';

// Items that only pass by, as in a scroll to the top, do not count as in view.
const VIEWABILITY_CONFIG = { minimumViewTime: 200, viewAreaCoveragePercentThreshold: 0 };

const renderCard = ({ item }) => <FeedCard item={item} />;

function EmptyFeed() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stable } = useMe().data;
  return (
    <EmptyState
      icon={ridersIcon}
      title={t('feed.empty.title')}
      message={t('feed.empty.message')}
      action={{ label: t('feed.empty.findRiders'), onPress: () => navigation.navigate('Search') }}
      secondaryAction={{
        label: t(stable ? 'feed.empty.openStable' : 'feed.empty.findStable'),
        onPress: () => navigation.navigate('Stable'),
      }}
    />
  );
}

export function FeedScreen({ navigation }) {
  const { t } = useTranslation();
  const query = useFeed();
  const refreshFeed = useRefreshFeed();
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const { setVisibleItem } = query;

  // FlatList requires the same callback on every render.
  const handleViewableItemsChange = useCallback(
    ({ viewableItems }) =>
      setVisibleItem(viewableItems.find(({ item }) => !item.isUnsent)?.item.id),
    [setVisibleItem],
  );

  function handleComposePress() {
    // The new post will be the first item.
    listRef.current.scrollToOffset({ offset: 0 });
    navigation.navigate('Compose');
  }

  const header = (
    <ScreenHeader title={t('common.tabs.Feed')} dismissal="none">
      <RoundIconButton
        icon={searchIcon}
        label={t('people.search.title')}
        onPress={() => navigation.navigate('Search')}
      />
      <NotificationBell />
      <RoundIconButton
        icon={composeIcon}
        variant="inverse"
        label={t('feed.compose.title')}
        onPress={handleComposePress}
      />
    </ScreenHeader>
  );

  return (
    <Screen header={header} layout="fill">
      <QueryList
        ref={listRef}
        query={query}
        header={<FeedListHeader />}
        skeleton={<FeedSkeleton cardCount={2} />}
        emptyState={<EmptyFeed />}
        renderItem={renderCard}
        onRefresh={refreshFeed}
        viewabilityConfig={VIEWABILITY_CONFIG}
        onViewableItemsChanged={handleViewableItemsChange}
        initialNumToRender={4}
        maxToRenderPerBatch={4}
        windowSize={7}
      />
    </Screen>
  );
}
