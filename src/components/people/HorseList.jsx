import { useNavigation } from '@react-navigation/native';

import { useHorses } from '../../data/horses/hooks';
import { Card } from '../Card';
import { HorseAvatar } from '../horses/HorseAvatar';
import { ListRow } from '../ListRow';
import { QueryList } from '../QueryList';
import { FollowButton } from './FollowButton';

function HorseRow({ horse }) {
  const navigation = useNavigation();
  const isOwnHorse = useHorses().data?.some(({ id }) => id === horse.id);
  return (
    <Card padding="rows">
      <ListRow
        leading={<HorseAvatar horse={horse} size={44} />}
        title={horse.name}
        subtitle={horse.ownerName}
        onPress={() => navigation.push('HorseProfile', { horseId: horse.id })}
        action={
          isOwnHorse ? null : (
            <FollowButton targetType="horse" targetId={horse.id} name={horse.name} />
          )
        }
      />
    </Card>
  );
}

const renderHorse = ({ item }) => <HorseRow horse={item} />;

/** A `QueryList` of horse listings that open their profiles. Others' horses can be followed. */
export function HorseList(props) {
  return <QueryList gap="sm" renderItem={renderHorse} {...props} />;
}
