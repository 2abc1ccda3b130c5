import cloudCheckIcon from '@iconify-icons/mdi/cloud-check-outline';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useOutboxEntries } from '../../data/sync/hooks';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, useTheme } from '../../theme';
import { EntryCard, UnreadableEntryCard } from './EntryCard';
import { QueueSummaryCard } from './QueueSummaryCard';

export function SyncQueueScreen() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { spacing } = useTheme();
  const bottomInset = useBottomInset();
  const entries = useOutboxEntries();
  const selectEntries = status => entries.filter(entry => entry.status === status);
  const rejectedEntries = selectEntries('rejected');
  const pendingEntries = selectEntries('pending');
  const isBlocked = ({ recordId }) => rejectedEntries.some(entry => entry.recordId === recordId);
  const unblockedEntries = pendingEntries.filter(entry => !isBlocked(entry));

  const renderEntry = ({ item }) =>
    item.status === 'unreadable' ? (
      <UnreadableEntryCard />
    ) : (
      <EntryCard entry={item} isBlocked={isBlocked(item)} />
    );

  return (
    <Screen layout="fill" header={<ScreenHeader title={t('sync.title')} />}>
      <FlatList
        data={[...rejectedEntries, ...pendingEntries, ...selectEntries('unreadable')]}
        renderItem={renderEntry}
        ListHeaderComponent={
          unblockedEntries.length > 0 ? <QueueSummaryCard entries={unblockedEntries} /> : null
        }
        ListEmptyComponent={
          <EmptyState
            icon={cloudCheckIcon}
            title={t('sync.allSent.title')}
            message={t('sync.allSent.message')}
          />
        }
        contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
}));
