import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import fieldLimits from '../../data/fieldLimits.json';
import { useUserRuntime } from '../../runtime/contexts';
import { UserAvatar } from '../Avatar';
import { RowsSkeleton } from '../LoadingSkeleton';
import { NextPageButton } from '../NextPageButton';
import { useToast } from '../overlays/Toast';
import { QueryBoundary } from '../QueryBoundary';
import { SwitchRow } from '../SwitchRow';
import { useLiveShareState } from './useLiveShareState';

const MAX_VIEWER_COUNT = fieldLimits.LiveShareUpdate.viewerIds.maxItems;

const findById = (users, userId) => users.find(({ id }) => id === userId);

/** Returns null while the server has confirmed nothing about the contact. */
function getPresence({ status, viewerIds, watcherIds }, contactId) {
  if (viewerIds && !viewerIds.includes(contactId)) {
    return 'refused';
  }
  if (status !== 'live') {
    return null;
  }
  return watcherIds.includes(contactId) ? 'watching' : 'away';
}

function ContactRow({ contact, isChosen, onChange }) {
  const { t } = useTranslation();
  const presence = useLiveShareState(state => getPresence(state, contact.id));
  return (
    <SwitchRow
      leading={<UserAvatar user={contact} />}
      title={contact.displayName}
      subtitle={isChosen && presence ? t(`live.presence.${presence}`) : contact.stable?.name}
      value={isChosen}
      onChange={onChange}
    />
  );
}

/** The contacts in `query` as switches. Those chosen when the list opened stay at the top. */
export function ContactList({ query }) {
  const { t } = useTranslation();
  const { liveShare } = useUserRuntime();
  const { showToast } = useToast();
  const chosenContacts = useLiveShareState(state => state.contacts);
  const [pinnedContacts] = useState(chosenContacts);

  function handleChange(contact, isChosen) {
    if (!isChosen) {
      liveShare.setContacts(chosenContacts.filter(({ id }) => id !== contact.id));
    } else if (chosenContacts.length < MAX_VIEWER_COUNT) {
      liveShare.setContacts([...chosenContacts, contact]);
    } else {
      showToast(t('sessions.riders.limit', { maxCount: MAX_VIEWER_COUNT }), { isError: true });
    }
  }

  const renderRow = contact => (
    <ContactRow
      key={contact.id}
      contact={contact}
      isChosen={Boolean(findById(chosenContacts, contact.id))}
      onChange={isChosen => handleChange(contact, isChosen)}
    />
  );

  const renderOtherRows = contacts =>
    contacts.filter(({ id }) => !findById(pinnedContacts, id)).map(renderRow);

  return (
    <View>
      {pinnedContacts.map(contact => renderRow(findById(query.data ?? [], contact.id) ?? contact))}
      <QueryBoundary query={query} skeleton={<RowsSkeleton rowCount={3} />}>
        {renderOtherRows}
      </QueryBoundary>
      <NextPageButton query={query} />
    </View>
  );
}
