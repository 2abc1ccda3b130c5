import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';
import { MEDAL_PALETTES } from '../../theme/medalPalettes';
import { AppText } from '../AppText';
import { getIconPath } from '../Icon';
import { AWARD_METRICS, toDisplayValue } from './awardMetrics';

const HEIGHT_RATIO = 1.16;
const SCALLOP_COUNT = 18;
const RIM_RADIUS = 44;
const RIBBON_PATH = 'M28 70L15 108L29 104L37 116L50 80ZM72 70L85 108L71 104L63 116L50 80Z';

const RIM_POINTS = Array.from({ length: SCALLOP_COUNT + 1 }, (_, index) => {
  const angle = (index / SCALLOP_COUNT) * 2 * Math.PI;
  return [Math.sin(angle), -Math.cos(angle)].map(unit => (50 + RIM_RADIUS * unit).toFixed(2));
});
const RIM_PATH = `M${RIM_POINTS.join('A9 9 0 0 1 ')}Z`;

function buildLockedPalette(colors) {
  return {
    metal: [colors.mutedSurface, colors.controlBorder],
    engraving: colors.sectionTitle,
    ribbon: colors.mutedSurface,
  };
}

/** A decorative rosette, `size` wide. A `milestone` without `reachedAt` is drawn as locked. */
export function Medal({ milestone: { metric, threshold, tier, reachedAt }, size }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const { metal, engraving, ribbon } = reachedAt
    ? MEDAL_PALETTES[tier]
    : buildLockedPalette(colors);
  const fill = `url(#${gradientId})`;
  const font = {
    top: size * 0.48,
    fontSize: size * 0.21,
    lineHeight: size * 0.26,
    color: engraving,
  };

  return (
    <View aria-hidden style={{ width: size }}>
      <Svg width={size} height={size * HEIGHT_RATIO} viewBox="0 0 100 116">
        <Defs>
          <LinearGradient id={gradientId} x1="0.15" y1="0" x2="0.85" y2="1">
            <Stop offset="0" stopColor={metal[0]} />
            <Stop offset="1" stopColor={metal[1]} />
          </LinearGradient>
        </Defs>
        <Path d={RIBBON_PATH} fill={ribbon} />
        <Path d={RIM_PATH} fill={fill} />
        <Circle cx="50" cy="50" r="38.5" fill={fill} transform="rotate(180 50 50)" />
        <Circle cx="50" cy="50" r="35" fill={fill} />
        <Path
          d={getIconPath(AWARD_METRICS[metric].icon)}
          fill={engraving}
          transform="translate(37 22) scale(1.08)"
        />
      </Svg>
      <AppText
        variant="rowNumber"
        align="center"
        allowFontScaling={false}
        style={[styles.number, font]}
      >
        {toDisplayValue(metric, threshold)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ number: { position: 'absolute', left: 0, right: 0 } });
