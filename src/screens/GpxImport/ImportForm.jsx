import fileIcon from '@iconify-icons/mdi/file-plus-outline';
import routeIcon from '@iconify-icons/mdi/map-marker-path';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/forms/Field';
import { useDiscardGuard } from '../../components/forms/useDiscardGuard';
import { HorsePicker } from '../../components/horses/HorsePicker';
import { useToast } from '../../components/overlays/Toast';
import { RoundIconButton } from '../../components/RoundIconButton';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { VisibilityPicker } from '../../components/sessions/VisibilityPicker';
import { Column } from '../../components/Stack';
import { createImportBatch } from '../../gpx/createImportBatch';
import { useUserRuntime } from '../../runtime/contexts';
import { createThemedStyles } from '../../theme';
import { ImportItemRow } from './ImportItemRow';
import { ImportProgress } from './ImportProgress';
import { ImportSummary } from './ImportSummary';

export function ImportForm({ header, horses, initialHorseId }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const userRuntime = useUserRuntime();
  const { showErrorToast } = useToast();
  const [batch] = useState(() => createImportBatch(userRuntime));
  const [horseId, setHorseId] = useState(initialHorseId);
  const [visibility, setVisibility] = useState('private');
  const { items } = useStore(batch.store);

  const horse = horses.find(({ id }) => id === horseId) ?? horses[0];
  const listItems = status => items.filter(item => item.status === status);
  const [readingCount, readyCount, importingCount, failedCount] = [
    'reading',
    'ready',
    'importing',
    'failed',
  ].map(status => listItems(status).length);
  const importedItems = listItems('imported');
  const isBusy = readingCount + importingCount > 0;
  const hasChoices = readingCount + readyCount > 0;

  useDiscardGuard(isBusy || readyCount > 0);
  useEffect(() => batch.clearItems, [batch]);

  async function handlePick() {
    try {
      batch.addFiles(await userRuntime.services.documentPicker.pickFiles(), horse);
    } catch (error) {
      showErrorToast(error);
    }
  }

  function renderFooter() {
    if (items.length === 0) {
      return <Button icon={fileIcon} label={t('gpx.pickFiles')} onPress={handlePick} />;
    }
    if (readingCount > 0) {
      return (
        <ImportProgress step="reading" remainingCount={readingCount} totalCount={items.length} />
      );
    }
    if (importingCount > 0) {
      const totalCount = importingCount + importedItems.length;
      return (
        <ImportProgress step="importing" remainingCount={importingCount} totalCount={totalCount} />
      );
    }
    if (readyCount > 0) {
      return (
        <Button
          label={t('gpx.importRides', { count: readyCount })}
          onPress={() => batch.importReadyItems({ horse, visibility })}
        />
      );
    }
    if (failedCount > 0) {
      return <Button label={t('common.retry')} onPress={() => batch.retryFailedItems(horse)} />;
    }
    return <Button label={t('common.done')} onPress={() => navigation.goBack()} />;
  }

  const listHeader = (
    <Column gap="md">
      {importedItems.length > 0 ? <ImportSummary items={importedItems} /> : null}
      {hasChoices ? (
        <>
          <Field label={t('horses.horse')}>
            <HorsePicker horses={horses} value={horse.id} onChange={setHorseId} />
          </Field>
          <VisibilityPicker
            label={t('gpx.visibility')}
            value={visibility}
            onChange={setVisibility}
          />
        </>
      ) : null}
      <SectionTitle title={t('gpx.fileCount', { count: items.length })}>
        <RoundIconButton
          icon={fileIcon}
          variant="muted"
          label={t('gpx.pickMoreFiles')}
          isDisabled={isBusy}
          onPress={handlePick}
        />
      </SectionTitle>
    </Column>
  );

  return (
    <Screen layout="fill" header={header} footer={renderFooter()}>
      <FlatList
        data={items}
        renderItem={({ item }) => <ImportItemRow item={item} onRemove={batch.removeItem} />}
        ListHeaderComponent={items.length > 0 ? listHeader : null}
        ListEmptyComponent={
          <EmptyState
            icon={routeIcon}
            title={t('gpx.empty.title')}
            message={t('gpx.empty.message')}
          />
        }
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: 0 },
}));
