import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { useConfirmation } from '../../components/overlays/ConfirmationDialog';
import { useToast } from '../../components/overlays/Toast';
import { Row } from '../../components/Stack';
import { translateError } from '../../i18n/translateError';
import { useUserRuntime } from '../../runtime/contexts';
import { ChooseHorseSheet } from './ChooseHorseSheet';

// The usual text for a 422 asks the rider to check a form, and the queue has none.
const DEFAULT_CAUSE_KEYS = { 422: 'sync.causes.invalid' };

/** Says why the server refused an entry, and offers to fix, retry or discard it. */
export function RejectionRemedies({ entry, kind, title }) {
  const { t } = useTranslation();
  const { outbox } = useUserRuntime().sync;
  const requestConfirmation = useConfirmation();
  const { showErrorToast } = useToast();
  const [isChoosingHorse, setIsChoosingHorse] = useState(false);
  const { causeKeysByStatus, horseRemedy } = kind;
  const causeKey = { ...DEFAULT_CAUSE_KEYS, ...causeKeysByStatus }[entry.error.status];

  const retryWithPayload = payload => outbox.retryEntry(entry.id, payload).catch(showErrorToast);

  function handleHorseSelect(horse) {
    setIsChoosingHorse(false);
    retryWithPayload(horseRemedy.replaceHorse(entry.payload, horse));
  }

  async function handleDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('sync.discard.title'),
      message: t('sync.discard.message', { title }),
      confirmLabel: t('sync.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await outbox.discardEntry(entry.id).catch(showErrorToast);
    }
  }

  return (
    <>
      <AppText>{causeKey ? t(causeKey) : translateError(t, entry.error)}</AppText>
      {horseRemedy?.statuses.includes(entry.error.status) ? (
        <Button
          size="small"
          label={t('sync.chooseHorse.action')}
          onPress={() => setIsChoosingHorse(true)}
        />
      ) : null}
      <Row gap="sm" isWrapping>
        <Button
          variant="muted"
          size="small"
          label={t('common.retry')}
          onPress={() => retryWithPayload(entry.payload)}
          style={styles.action}
        />
        <Button
          variant="plainDanger"
          size="small"
          label={t('sync.discard.action')}
          onPress={handleDiscard}
          style={styles.action}
        />
      </Row>
      {isChoosingHorse ? (
        <ChooseHorseSheet
          rejectedHorseId={horseRemedy.getHorseId(entry.payload)}
          onSelect={handleHorseSelect}
          onClose={() => setIsChoosingHorse(false)}
        />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
