import liveIcon from '@iconify-icons/mdi/access-point';
import contactsIcon from '@iconify-icons/mdi/account-multiple-plus-outline';
import linkIcon from '@iconify-icons/mdi/share-variant';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useRiderSearch } from '../../data/riders/hooks';
import { useUserRuntime } from '../../runtime/contexts';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { BottomSheet } from '../overlays/BottomSheet';
import { useToast } from '../overlays/Toast';
import { ContactList } from './ContactList';
import { LiveShareNotice } from './LiveShareNotice';
import { useLiveShareState } from './useLiveShareState';

function NoContactsSheet({ onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <BottomSheet title={t('live.share')} onClose={onClose}>
      <EmptyState
        icon={contactsIcon}
        title={t('live.sheet.noContacts.title')}
        message={t('live.sheet.noContacts.message')}
        action={{
          label: t('live.sheet.noContacts.action'),
          onPress: () => navigation.navigate('Search'),
        }}
      />
    </BottomSheet>
  );
}

export function LiveShareSheet({ onClose }) {
  const { t } = useTranslation();
  const { liveShare, services } = useUserRuntime();
  const { showErrorToast } = useToast();
  const isEnabled = useLiveShareState(state => state.isEnabled);
  const sessionId = useLiveShareState(state => state.sessionId);
  const hasChosenContacts = useLiveShareState(state => state.contacts.length > 0);
  const contactsQuery = useRiderSearch('');

  function closeWithChoice(shouldShare) {
    liveShare.setEnabled(shouldShare);
    onClose();
  }

  // Built on the phone, since an SMS often gets through where data does not.
  function sendLink() {
    const url = `${services.config.apiUrl}/open/live/${sessionId}`;
    return services.shareSheet.shareText(t('live.sheet.linkText', { url })).catch(showErrorToast);
  }

  if (!sessionId && !hasChosenContacts && contactsQuery.data?.length === 0) {
    return <NoContactsSheet onClose={onClose} />;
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
      isDisabled={!hasChosenContacts}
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
      <ContactList query={contactsQuery} />
    </BottomSheet>
  );
}
