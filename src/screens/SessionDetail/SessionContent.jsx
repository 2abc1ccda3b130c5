import offlineIcon from '@iconify-icons/mdi/cloud-off-outline';
import hiddenIcon from '@iconify-icons/mdi/shield-home-outline';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/Banner';
import { SafetyMenu } from '../../components/feed/ItemMenu';
import { OfflineBanner } from '../../components/OfflineBanner';
import { PhotoGrid } from '../../components/photos/PhotoGrid';
import { ProgramReview } from '../../components/programs/ProgramReview';
import { Screen } from '../../components/Screen';
import { RideSectionList } from '../../components/sessions/RideSectionList';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';
import { useRefreshControl } from '../../components/useRefreshControl';
import { useRefreshEngagement } from '../../data/engagement/hooks';
import { useSessionActions } from '../../data/sessions/hooks';
import { useUserRuntime } from '../../runtime/contexts';
import { AuthorMenu } from './AuthorMenu';
import { GaitShares } from './GaitShares';
import { SessionEngagement } from './SessionEngagement';
import { SessionHero } from './SessionHero';
import { SessionNotesCard } from './SessionNotesCard';
import { SessionTopBar } from './SessionTopBar';
import { SpeedCard } from './SpeedCard';
import { useSessionRoute } from './useSessionRoute';

const SOLID_BAR_SCROLL_OFFSET = 120;
// Leaves room for the top bar and the title above the first section.
const FIRST_SECTION_VIEW_OFFSET = 150;

export function SessionContent({ query }) {
  const { t } = useTranslation();
  const { userId } = useUserRuntime();
  const { correctSections } = useSessionActions();
  const session = query.data;
  const { trackQuery, trackPointLists, routePointLists, isTrimmed } = useSessionRoute(session);
  const refreshEngagement = useRefreshEngagement(session.id);
  const refreshControl = useRefreshControl(() =>
    Promise.all([query.refetch(), refreshEngagement()]),
  );
  const listRef = useRef(null);
  const [isScrolled, setIsScrolled] = useState(false);

  const isAuthor = session.rider.id === userId;
  const hasRoute = routePointLists.length > 0;

  function scrollToSections() {
    listRef.current.scrollToIndex({ index: 0, viewOffset: FIRST_SECTION_VIEW_OFFSET });
  }

  return (
    <Screen layout="fill">
      <SessionTopBar session={session} isSolid={isScrolled}>
        {isAuthor ? (
          <AuthorMenu session={session} onShowSections={scrollToSections} />
        ) : (
          <SafetyMenu
            title={t('feed.kinds.session')}
            variant="overlay"
            itemId={session.id}
            author={session.rider}
          />
        )}
      </SessionTopBar>
      <RideSectionList
        ref={listRef}
        sections={session.sections}
        onCorrect={isAuthor ? corrections => correctSections(session, corrections) : null}
        refreshControl={refreshControl}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > SOLID_BAR_SCROLL_OFFSET)
        }
      >
        <SessionHero session={session} pointLists={routePointLists} />
        {session.isPartial ? (
          <Banner icon={offlineIcon} message={t('sessions.detail.partial')} />
        ) : null}
        {session.syncStatus === 'synced' && !session.isPartial ? (
          <OfflineBanner query={query} />
        ) : null}
        <SyncStatusBanner recordId={session.id} />
        {isTrimmed ? (
          <Banner
            tone="accent"
            icon={hiddenIcon}
            message={t(hasRoute ? 'sessions.detail.trimmed' : 'sessions.detail.hidden')}
          />
        ) : null}
        {trackQuery.data && !hasRoute && !isTrimmed && session.source === 'gps' ? (
          <Banner tone="accent" message={t('sessions.detail.noTrack')} />
        ) : null}
        <SessionNotesCard session={session} isAuthor={isAuthor} />
        <PhotoGrid photos={session.photos} />
        <SessionEngagement sessionId={session.id} />
        <ProgramReview session={session} />
        {hasRoute ? (
          <SpeedCard session={session} trackQuery={trackQuery} pointLists={trackPointLists} />
        ) : null}
        {session.sections.length > 1 && session.distanceM > 0 ? (
          <GaitShares sections={session.sections} />
        ) : null}
      </RideSectionList>
    </Screen>
  );
}
