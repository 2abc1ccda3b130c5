import followersIcon from '@iconify-icons/mdi/account-heart-outline';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useHorseFollowerCount } from '../../data/people/hooks';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { FollowButton } from './FollowButton';

/** Leads to a horse's followers, and lets someone without a role on the horse follow it. */
export function HorseFollowBar({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useHorseFollowerCount(horse.id).data;
  return (
    <Card padding="rows">
      <ListRow
        icon={followersIcon}
        title={
          count === undefined ? t('people.followers.title') : t('people.followers.count', { count })
        }
        onPress={() => navigation.push('HorseFollowers', { horseId: horse.id })}
        action={
          horse.role ? null : (
            <FollowButton targetType="horse" targetId={horse.id} name={horse.name} />
          )
        }
      />
    </Card>
  );
}
