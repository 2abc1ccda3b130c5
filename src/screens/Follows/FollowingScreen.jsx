import ridersIcon from '@iconify-icons/mdi/account-multiple-outline';
import horseIcon from '@iconify-icons/mdi/horse-variant';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/EmptyState';
import { HorseList } from '../../components/people/HorseList';
import { KindPicker, ListControls } from '../../components/people/ListControls';
import { RiderList } from '../../components/people/RiderList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useFollowedHorses, useFollowedRiders, useProfile } from '../../data/people/hooks';
import { useUserRuntime } from '../../runtime/contexts';

const KINDS = {
  riders: { List: RiderList, icon: ridersIcon },
  horses: { List: HorseList, icon: horseIcon },
};

export function FollowingScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const [kind, setKind] = useState('riders');
  const rider = useProfile(params.userId).data;
  const queries = {
    riders: useFollowedRiders(params.userId),
    horses: useFollowedHorses(params.userId),
  };
  const isOwn = params.userId === useUserRuntime().userId;
  const { List, icon } = KINDS[kind];
  const searchAction = {
    label: t(`people.search.${kind}.field`),
    onPress: () => navigation.push('Search', { kind }),
  };

  return (
    <Screen
      layout="fill"
      header={<ScreenHeader overline={rider?.displayName} title={t('people.following.title')} />}
    >
      <ListControls>
        <KindPicker kinds={Object.keys(KINDS)} value={kind} onChange={setKind} />
      </ListControls>
      <List
        query={queries[kind]}
        emptyState={
          <EmptyState
            icon={icon}
            title={t(`people.following.emptyTitles.${kind}`)}
            message={t(`people.following.${isOwn ? 'ownEmptyMessage' : 'otherEmptyMessage'}`)}
            action={isOwn ? searchAction : null}
          />
        }
      />
    </Screen>
  );
}
