import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ChipPicker } from '../../components/ChipPicker';
import { HorseCover } from '../../components/horses/HorseCover';
import { RecordBoundary } from '../../components/RecordBoundary';
import { HorseFollowBar } from '../../components/people/HorseFollowBar';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { SessionRow, SessionRowsSkeleton } from '../../components/sessions/SessionRow';
import { Column } from '../../components/Stack';
import { SyncStatusBanner } from '../../components/sync/SyncStatusBanner';
import { useHorse, useRefreshHorse } from '../../data/horses/hooks';
import { useFilteredHorseSessions } from '../../data/sessions/hooks';
import { useIsCompact } from '../../hooks/useIsCompact';
import { createThemedStyles } from '../../theme';
import { ProgressTab } from '../HorseProgress/ProgressTab';
import { DiaryFilterBar } from './DiaryFilterBar';
import { EmptyDiary, NoDiaryMatches } from './EmptyDiary';
import { MeritsTab } from './MeritsTab';
import { OverviewTab } from './OverviewTab';
import { PedigreeTab } from './PedigreeTab';
import { ProfileTopBar } from './ProfileTopBar';
import { useDiaryFilters } from './useDiaryFilters';

// The diary is the list's own rows. Other tabs replace the rows, so the cover stays mounted.
const TABS = [
  { name: 'overview', Content: OverviewTab },
  { name: 'diary' },
  { name: 'progress', Content: ProgressTab },
  { name: 'merits', Content: MeritsTab },
  { name: 'pedigree', Content: PedigreeTab },
];
const COVER_HEIGHTS = { regular: 244, compact: 214 };
// The top bar and the cover's text together.
const COLLAPSED_COVER_HEIGHT = 140;

function HorseProfile({ horse, tab, onTabChange }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const coverHeight = COVER_HEIGHTS[useIsCompact() ? 'compact' : 'regular'];
  const { filters, values, updateValues, clearValues } = useDiaryFilters();
  const sessionsQuery = useFilteredHorseSessions(horse.id, filters);
  const refreshHorse = useRefreshHorse(horse.id);
  const listRef = useRef(null);
  const [isCoverHidden, setIsCoverHidden] = useState(false);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [tab]);

  const isFiltered = Object.keys(filters).length > 0;
  const hasFilterBar = tab.name === 'diary' && (isFiltered || sessionsQuery.data?.length > 0);
  const contentProps = tab.Content && {
    data: [],
    onEndReached: null,
    ListFooterComponent: null,
    ListEmptyComponent: (
      <Column gap="md">
        <tab.Content horse={horse} />
      </Column>
    ),
  };

  function handleScroll({ nativeEvent }) {
    setIsCoverHidden(nativeEvent.contentOffset.y > coverHeight - COLLAPSED_COVER_HEIGHT);
  }

  return (
    <Screen layout="fill" isUnderStatusBar>
      <ProfileTopBar horse={horse} isOpaque={isCoverHidden} />
      <QueryList
        ref={listRef}
        query={sessionsQuery}
        header={
          <>
            <HorseCover
              horse={horse}
              nameRole="heading"
              style={[styles.cover, { minHeight: insets.top + coverHeight }]}
              captionStyle={styles.caption}
            />
            {horse.role ? null : <HorseFollowBar horse={horse} />}
            <ChipPicker
              label={t('horses.tabs.label')}
              options={TABS.map(({ name }) => ({ value: name, label: t(`horses.tabs.${name}`) }))}
              value={tab.name}
              onChange={onTabChange}
            />
            {horse.role ? <SyncStatusBanner /> : null}
            {hasFilterBar ? (
              <DiaryFilterBar
                horseId={horse.id}
                values={values}
                onChange={updateValues}
                onSearchFocus={() => listRef.current.scrollToOffset({ offset: coverHeight })}
              />
            ) : null}
          </>
        }
        renderItem={({ item }) => (
          <SessionRow session={item} isRiderShown isNoteShown={Boolean(filters.q)} />
        )}
        skeleton={<SessionRowsSkeleton />}
        emptyState={
          isFiltered ? (
            <NoDiaryMatches onClearFilters={clearValues} />
          ) : (
            <EmptyDiary horse={horse} />
          )
        }
        onRefresh={refreshHorse}
        onScroll={handleScroll}
        // The scroll that reveals the search field must not dismiss the keyboard; a drag does.
        keyboardDismissMode="none"
        onScrollBeginDrag={Keyboard.dismiss}
        {...contentProps}
      />
    </Screen>
  );
}

export function HorseProfileScreen({ navigation, route: { params } }) {
  return (
    <RecordBoundary query={useHorse(params.horseId)}>
      {horse => (
        <HorseProfile
          key={horse.id}
          horse={horse}
          tab={TABS.find(({ name }) => name === params.tab) ?? TABS[0]}
          onTabChange={tab => navigation.setParams({ tab })}
        />
      )}
    </RecordBoundary>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  cover: {
    marginHorizontal: -spacing.lg,
    borderBottomLeftRadius: radii.hero,
    borderBottomRightRadius: radii.hero,
  },
  caption: { paddingHorizontal: spacing.xxl, paddingBottom: spacing.xl },
}));
