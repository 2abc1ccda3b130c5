import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { ChipRow } from '../../components/ChipPicker';
import { HorsePicture } from '../../components/horses/HorseCover';
import { SectionTitle } from '../../components/SectionTitle';
import { getDistinctHorseName } from '../../data/horses/horseNames';
import { createThemedStyles } from '../../theme';

export function HorseStrip({ horses }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle title={t('people.kinds.horses')} />
      <ChipRow>
        {horses.map(horse => (
          <Card
            key={horse.id}
            variant="inverse"
            padding="none"
            aria-label={horse.name}
            style={styles.tile}
            onPress={() => navigation.push('HorseProfile', { horseId: horse.id })}
          >
            <View style={styles.picture}>
              <HorsePicture horseId={horse.id} photo={horse.photo} />
            </View>
            <AppText variant="bodyStrong" color="onFill" numberOfLines={1} style={styles.name}>
              {getDistinctHorseName(horse, horses)}
            </AppText>
          </Card>
        ))}
      </ChipRow>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tile: { width: 132 },
  picture: { height: 88 },
  name: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
}));
