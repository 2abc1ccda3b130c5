import { useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useToday } from '../../hooks/useClockValue';
import { useIsCompact } from '../../hooks/useIsCompact';
import { dayjs } from '../../i18n/dates';
import { createThemedStyles, useTheme } from '../../theme';
import { HORSE_PALETTES } from '../../theme/landscapePalettes';
import { selectById } from '../../theme/selectById';
import { AppText } from '../AppText';
import { Landscape } from '../Landscape';
import { Photo } from '../Photo';

/** Keeps the status bar and the name readable on a photo of snow. */
function PhotoShade() {
  const { pictureShade } = useTheme().colors;
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={pictureShade} stopOpacity={0.45} />
            <Stop offset="0.25" stopColor={pictureShade} stopOpacity={0} />
            <Stop offset="0.45" stopColor={pictureShade} stopOpacity={0} />
            <Stop offset="0.75" stopColor={pictureShade} stopOpacity={0.62} />
            <Stop offset="1" stopColor={pictureShade} stopOpacity={0.92} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

/** Fills the parent with `photo`, over the landscape that belongs to `horseId`. */
export function HorsePicture({ horseId, photo }) {
  const { colors } = useTheme();
  return (
    <>
      <Landscape palette={selectById(HORSE_PALETTES, horseId)} groundColor={colors.pictureShade} />
      {photo ? <Photo photo={photo} style={StyleSheet.absoluteFill} /> : null}
    </>
  );
}

/** The horse's picture with its name, sex, age and registry ID. `children` go above the name. */
export function HorseCover({ horse, nameRole, style, children, ...props }) {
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
    <View style={[styles.cover, style]} {...props}>
      <HorsePicture horseId={horse.id} photo={horse.photo} />
      {horse.photo ? <PhotoShade /> : null}
      {children}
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
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  cover: {
    justifyContent: 'flex-end',
    gap: 2,
    padding: spacing.lg,
    overflow: 'hidden',
    backgroundColor: colors.pictureShade,
  },
}));
