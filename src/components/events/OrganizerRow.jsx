import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { UserAvatar } from '../Avatar';
import { ListRow } from '../ListRow';

/** Renders nothing when `organizer` is null: their account is deleted or hidden by a block. */
export function OrganizerRow({ organizer }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return organizer ? (
    <ListRow
      leading={<UserAvatar user={organizer} />}
      title={organizer.displayName}
      subtitle={t('events.organizer')}
      onPress={() => navigation.push('RiderProfile', { userId: organizer.id })}
    />
  ) : null;
}
