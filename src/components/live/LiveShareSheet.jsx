import liveIcon from '@iconify-icons/mdi/access-point';
import linkIcon from '@iconify-icons/mdi/share-variant';
import { useTranslation } from 'react-i18next';

import { useUserRuntime } from '../../runtime/contexts';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { BottomSheet } from '../overlays/BottomSheet';
import { useToast } from '../overlays/Toast';
import { ContactList } from './ContactList';
import { LiveShareNotice } from './LiveShareNotice';
import { useLiveShareState } from './useLiveShareState';

export function LiveShareSheet({ onClose }) {
  const { t } = useTranslation();
  const { liveShare, services } = useUserRuntime();
  const { showErrorToast } = useToast();
  const isEnabled = useLiveShareState(state => state.isEnabled);
  const sessionId = useLiveShareState(state => state.sessionId);
  const hasContacts = useLiveShareState(state => state.contacts.length > 0);

  function closeWithChoice(shouldShare) {
    liveShare.setEnabled(shouldShare);
    onClose();
  }

  // Built on the phone, since an SMS often gets through where data does not.
  function sendLink() {
    const url = `${services.config.apiUrl}/open/live/${sessionId}`;
    return services.shareSheet.shareText(t('live.sheet.linkText', { url })).catch(showErrorToast);
  }

  const footer = sessionId ? (
    <Button
      size="saddle"
      variant="muted"
      label={t('live.sheet.stop')}
      onPress={() => closeWithChoice(false)}
    />
  ) : (
    <Button
      size="saddle"
      icon={isEnabled ? null : liveIcon}
      label={t(isEnabled ? 'common.done' : 'live.sheet.start')}
      isDisabled={!hasContacts}
      onPress={() => closeWithChoice(true)}
    />
  );
  return (
    <BottomSheet
      title={t('live.share')}
      subtitle={t('live.sheet.subtitle')}
      footer={footer}
      onClose={onClose}
    >
      <LiveShareNotice />
      <Banner
        tone="accent"
        message={t(sessionId ? 'live.sheet.alertLimit' : 'live.sheet.alertLimitBeforeStart')}
      />
      {sessionId ? (
        <Button icon={linkIcon} label={t('live.sheet.sendLink')} onPress={sendLink} />
      ) : null}
      <ContactList />
    </BottomSheet>
  );
}
