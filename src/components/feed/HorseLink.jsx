import { useNavigation } from '@react-navigation/native';

import { getShortHorseName } from '../../data/horses/horseNames';
import { createThemedStyles } from '../../theme';
import { AppText } from '../AppText';
import { HorseAvatar } from '../horses/HorseAvatar';
import { Touchable } from '../Touchable';

export function HorseLink({ horse }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      role="link"
      onPress={() => navigation.push('HorseProfile', { horseId: horse.id })}
      style={styles.link}
    >
      <HorseAvatar horse={horse} size={26} />
      <AppText variant="control" numberOfLines={1} style={styles.name}>
        {getShortHorseName(horse.name)}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ sizes, spacing }) => ({
  link: {
    flexShrink: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  name: { flexShrink: 1 },
}));
