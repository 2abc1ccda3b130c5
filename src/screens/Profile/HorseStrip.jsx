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

const PICTURE_WIDTH = 132;

function HorseTile({ horse, name, isWide = false }) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Card
      variant="inverse"
      padding="none"
      aria-label={horse.name}
      style={isWide ? styles.wideTile : styles.tile}
      onPress={() => navigation.push('HorseProfile', { horseId: horse.id })}
    >
      <View style={styles.picture}>
        <HorsePicture horseId={horse.id} photo={horse.photo} />
      </View>
      <AppText
        variant="bodyStrong"
        color="onFill"
        numberOfLines={isWide ? 3 : 1}
        style={[styles.name, isWide && styles.wideName]}
      >
        {name}
      </AppText>
    </Card>
  );
}

export function HorseStrip({ horses }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle title={t('people.kinds.horses')} />
      {horses.length === 1 ? (
        <HorseTile horse={horses[0]} name={horses[0].name} isWide />
      ) : (
        <ChipRow>
          {horses.map(horse => (
            <HorseTile key={horse.id} horse={horse} name={getDistinctHorseName(horse, horses)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  tile: { width: PICTURE_WIDTH },
  wideTile: { flexDirection: 'row' },
  picture: { width: PICTURE_WIDTH, minHeight: 88 },
  name: { paddingHorizontal: spacing.lg, paddingVertical: 10 },
  wideName: { flex: 1, alignSelf: 'center' },
}));
