import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToday } from '../../hooks/useClockValue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { dayjs } from '../../i18n/dates';
import { createThemedStyles } from '../../theme';
import { HORSE_PALETTES } from '../../theme/landscapePalettes';
import { selectById } from '../../theme/selectById';
import { AppText } from '../AppText';
import { Landscape } from '../Landscape';
import { Photo } from '../Photo';
import { PictureShade } from './PictureShade';

const STATUS_BAR_OPACITIES = [0.55, 0];
const CAPTION_OPACITIES = [0, 0.55, 0.75, 0.9, 1];
// The nearest hill is at least this tall on the narrowest card, so the text lies on one colour.
const HILL_OVERLAP = 54;

const getGroundColor = horseId => selectById(HORSE_PALETTES, horseId).hills.at(-1);

/** Fills the parent with `photo`, over the landscape that belongs to `horseId`. */
export function HorsePicture({ horseId, photo }) {
  const palette = selectById(HORSE_PALETTES, horseId);
  return (
    <>
      <Landscape palette={palette} groundColor={getGroundColor(horseId)} />
      {photo ? <Photo photo={photo} style={StyleSheet.absoluteFill} /> : null}
    </>
  );
}

/** The horse's picture with its name, sex, age and registry ID. `children` lie on the picture. */
export function HorseCover({ horse, nameRole, style, captionStyle, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const currentYear = dayjs(useToday()).year();
  const facts = [
    t(`horses.sexes.${horse.sex}`),
    horse.birthYear && t('horses.age', { count: currentYear - horse.birthYear }),
    horse.registryId,
  ];
  return (
    <View style={[styles.cover, { backgroundColor: getGroundColor(horse.id) }, style]}>
      <View style={styles.landscape}>
        <HorsePicture horseId={horse.id} />
      </View>
      {horse.photo ? (
        <>
          <Photo photo={horse.photo} style={StyleSheet.absoluteFill} />
          <PictureShade opacities={STATUS_BAR_OPACITIES} style={styles.topShade} />
        </>
      ) : null}
      {children}
      <View style={[styles.caption, captionStyle]}>
        {horse.photo ? <PictureShade opacities={CAPTION_OPACITIES} /> : null}
        <AppText
          role={nameRole}
          variant={isCompact ? 'heading' : 'title'}
          color="onFill"
          numberOfLines={3}
        >
          {horse.name}
        </AppText>
        <AppText variant="secondary" color="onFillSecondary">
          {facts.filter(Boolean).join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  cover: { overflow: 'hidden' },
  landscape: { flexGrow: 1, marginBottom: -spacing.xxxl - HILL_OVERLAP },
  topShade: { bottom: '70%' },
  caption: { gap: 2, padding: spacing.lg, paddingTop: spacing.xxxl },
}));
