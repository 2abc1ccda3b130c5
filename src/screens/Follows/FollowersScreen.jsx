import followersIcon from '@iconify-icons/mdi/account-heart-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { RiderList } from '../../components/people/RiderList';
import { useFollowerRemoval } from '../../components/people/useFollowerRemoval';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useHorse } from '../../data/horses/hooks';
import { useFollowers, useHorseFollowers, useProfile } from '../../data/people/hooks';
import { useUserRuntime } from '../../runtime/contexts';

function RemoveButton({ rider }) {
  const { t } = useTranslation();
  const { requestRemoval, isRemoving } = useFollowerRemoval(rider);
  return (
    <Button
      variant="muted"
      size="small"
      label={t('people.followers.remove.label')}
      aria-label={t('people.followers.remove.namedLabel', { name: rider.displayName })}
      isDisabled={isRemoving}
      onPress={requestRemoval}
    />
  );
}

const renderRemoveButton = rider => <RemoveButton rider={rider} />;

function Followers({ query, name, canRemove }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const searchAction = {
    label: t('people.search.riders.field'),
    onPress: () => navigation.push('Search'),
  };
  return (
    <Screen
      layout="fill"
      header={<ScreenHeader overline={name} title={t('people.followers.title')} />}
    >
      <RiderList
        query={query}
        renderAction={canRemove ? renderRemoveButton : undefined}
        emptyState={
          <EmptyState
            icon={followersIcon}
            title={t('people.followers.emptyTitle')}
            message={t(`people.followers.${canRemove ? 'ownEmptyMessage' : 'otherEmptyMessage'}`)}
            action={canRemove ? searchAction : null}
          />
        }
      />
    </Screen>
  );
}

export function FollowersScreen({ route: { params } }) {
  const query = useFollowers(params.userId);
  const rider = useProfile(params.userId).data;
  const isOwn = params.userId === useUserRuntime().userId;
  return <Followers query={query} name={rider?.displayName} canRemove={isOwn} />;
}

export function HorseFollowersScreen({ route: { params } }) {
  const query = useHorseFollowers(params.horseId);
  const horse = useHorse(params.horseId).data;
  return <Followers query={query} name={horse?.name} canRemove={horse?.role === 'owner'} />;
}
