import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { FeedCard } from '../../components/feed/FeedCard';
import { FeedSkeleton } from '../../components/feed/FeedSkeleton';
import { LikersLink } from '../../components/feed/LikersLink';
import { OfflineBanner } from '../../components/OfflineBanner';
import { hasVisibleData, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';
import { useRefreshEngagement } from '../../data/engagement/hooks';
import { useFeedItem } from '../../data/feed/hooks';
import { CommentForm } from './CommentForm';
import { CommentList } from './CommentList';

export function FeedItemScreen({ navigation, route }) {
  const { itemId, anchor } = route.params;
  const { t } = useTranslation();
  const query = useFeedItem(itemId);
  const refreshEngagement = useRefreshEngagement(itemId);
  const scrollRef = useRef(null);
  const inputRef = useRef(null);
  const shouldScrollToEnd = useRef(anchor === 'comments');

  function handleCommentsLayout() {
    if (shouldScrollToEnd.current) {
      shouldScrollToEnd.current = false;
      scrollRef.current.scrollToEnd();
    }
  }

  function handleCommentSubmit() {
    shouldScrollToEnd.current = true;
  }

  function handleDelete() {
    // A slow request can succeed after the rider has left the screen.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }

  if (!hasVisibleData(query)) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryBoundary query={query} skeleton={<FeedSkeleton cardCount={1} />} />
      </Screen>
    );
  }

  const item = query.data;
  const shouldFocusInput = anchor === 'comments' && item.commentCount === 0;
  return (
    <Screen
      header={<ScreenHeader title={t(`feed.kinds.${item.kind}`)} />}
      footer={
        <CommentForm
          itemId={itemId}
          inputRef={inputRef}
          autoFocus={shouldFocusInput}
          onSubmit={handleCommentSubmit}
        />
      }
      scrollRef={scrollRef}
      onRefresh={refreshEngagement}
    >
      <OfflineBanner query={query} />
      <SyncStatusBanner recordId={itemId} />
      <FeedCard
        item={item}
        isOpened
        onComment={() => inputRef.current.focus()}
        onDelete={handleDelete}
      />
      <LikersLink item={item} />
      <CommentList itemId={itemId} onLayout={handleCommentsLayout} />
    </Screen>
  );
}
