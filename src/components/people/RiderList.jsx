import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useUserRuntime } from '../../runtime/contexts';
import { UserAvatar } from '../Avatar';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { QueryList } from '../QueryList';
import { getRiderName } from '../riders/getRiderName';
import { FollowButton } from './FollowButton';

const renderFollowButton = rider => (
  <FollowButton targetType="user" targetId={rider.id} name={rider.displayName} />
);

function RiderRow({ user, isStableShown, renderAction }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rider = { ...user, displayName: getRiderName(t, user) };
  const isOwnRow = rider.id === useUserRuntime().userId;
  const stableName = isStableShown ? rider.stable?.name : null;
  return (
    <Card padding="rows">
      <ListRow
        leading={<UserAvatar user={rider} size={44} />}
        title={rider.displayName}
        subtitle={isOwnRow ? t('people.you') : stableName}
        onPress={() => navigation.push('RiderProfile', { userId: rider.id })}
        action={isOwnRow ? null : renderAction(rider)}
      />
    </Card>
  );
}

/** A `QueryList` of riders that open their profiles, each with a follow button by default. */
export function RiderList({ isStableShown = true, renderAction = renderFollowButton, ...props }) {
  return (
    <QueryList
      gap="sm"
      renderItem={({ item }) => (
        <RiderRow user={item} isStableShown={isStableShown} renderAction={renderAction} />
      )}
      {...props}
    />
  );
}
