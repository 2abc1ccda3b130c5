import chevronUpIcon from '@iconify-icons/mdi/chevron-up';
import saveIcon from '@iconify-icons/mdi/content-save-outline';
import pauseIcon from '@iconify-icons/mdi/pause';
import recordIcon from '@iconify-icons/mdi/record-circle';
import watchIcon from '@iconify-icons/mdi/watch-variant';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useBottomInset } from '../../hooks/useBottomInset';
import { useFormatters } from '../../i18n/useFormatters';
import { getRideStage } from '../../recording/recorderState';
import { createThemedStyles, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Stack';
import { Touchable } from '../Touchable';
import { useRecorderState } from './useRecorderState';

const STAGE_ICONS = {
  waiting: watchIcon,
  recording: recordIcon,
  paused: pauseIcon,
  ended: saveIcon,
};
const MAX_FONT_SCALE = 1.4;

function RideBar({ stage, bottom }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatElapsedTime, formatKilometres } = useFormatters();
  const durationS = useRecorderState(state => state.durationS);
  const distanceM = useRecorderState(state => state.distanceM);
  const title = t(`record.stages.${stage}`);

  return (
    <Touchable
      aria-label={t('record.openRideWithStage', { stage: title })}
      onPress={() => navigation.navigate(stage === 'ended' ? 'SaveRide' : 'ActiveRide')}
      style={[styles.bar, stage === 'recording' && styles.recordingBar, { bottom }]}
    >
      <Icon icon={STAGE_ICONS[stage]} color="onFill" />
      <Column isFlexible>
        <AppText
          variant="label"
          color="onFillSecondary"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        <AppText variant="rowNumber" color="onFill" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {t('record.totals', {
            time: formatElapsedTime(durationS),
            distance: formatKilometres(distanceM, 2),
          })}
        </AppText>
      </Column>
      <Icon icon={chevronUpIcon} color="onFill" />
    </Touchable>
  );
}

/** Wraps a tab. While a ride exists, it adds a bar above the tab bar and enlarges the bottom inset. */
export function RideBarLayout({ children }) {
  const { sizes } = useTheme();
  const tabBarHeight = useBottomInset();
  const isFocused = useIsFocused();
  const stage = useRecorderState(getRideStage);
  const hasRide = stage !== 'idle';
  return (
    <BottomTabBarHeightContext value={tabBarHeight + (hasRide ? sizes.saddleTarget : 0)}>
      {children}
      {hasRide && isFocused ? <RideBar stage={stage} bottom={tabBarHeight} /> : null}
    </BottomTabBarHeightContext>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes, spacing }) => ({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: sizes.saddleTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.inverseSurface,
  },
  recordingBar: { backgroundColor: colors.accent },
}));
