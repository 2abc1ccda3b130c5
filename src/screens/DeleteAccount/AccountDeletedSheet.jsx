import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { BottomSheet } from '../../components/overlays/BottomSheet';
import { useAppRuntime } from '../../runtime/contexts';

/** Confirms a completed deletion on the signed-out screen. */
export function AccountDeletedSheet() {
  const { t } = useTranslation();
  const { store } = useAppRuntime().accountDeletion;
  const hasUnseenCompletion = useStore(store, state => state.hasUnseenCompletion);
  const handleClose = () => store.setState({ hasUnseenCompletion: false });

  if (!hasUnseenCompletion) {
    return null;
  }
  return (
    <BottomSheet
      title={t('privacy.deletion.doneTitle')}
      onClose={handleClose}
      footer={<Button label={t('privacy.deletion.doneAction')} onPress={handleClose} />}
    >
      <AppText>{t('privacy.deletion.doneText')}</AppText>
    </BottomSheet>
  );
}
