import liveIcon from '@iconify-icons/mdi/access-point';
import editIcon from '@iconify-icons/mdi/account-edit-outline';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRiderSearch } from '../../data/riders/hooks';
import { useUserRuntime } from '../../runtime/contexts';
import { RoundIconButton } from '../RoundIconButton';
import { SwitchRow } from '../SwitchRow';
import { LiveShareSheet } from './LiveShareSheet';
import { useLiveShareState } from './useLiveShareState';

/** Turns sharing with the remembered contacts on or off. Without any, it opens the sheet. */
export function LiveShareRow() {
  const { t } = useTranslation();
  const { liveShare } = useUserRuntime();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isEnabled = useLiveShareState(state => state.isEnabled);
  const contacts = useLiveShareState(state => state.contacts);
  const firstNames = contacts.map(({ displayName }) => displayName.split(' ')[0]).join(', ');
  const openSheet = () => setIsSheetOpen(true);
  // Fetched before the ride, so that contacts can be chosen later without a signal.
  useRiderSearch('');

  const editButton = (
    <RoundIconButton
      icon={editIcon}
      variant="plain"
      label={t('live.chooseContacts')}
      onPress={openSheet}
    />
  );
  return (
    <>
      <SwitchRow
        icon={liveIcon}
        title={t('live.share')}
        subtitle={firstNames || t('live.chooseContacts')}
        action={firstNames ? editButton : null}
        value={isEnabled}
        onChange={firstNames ? liveShare.setEnabled : openSheet}
      />
      {isSheetOpen ? <LiveShareSheet onClose={() => setIsSheetOpen(false)} /> : null}
    </>
  );
}
