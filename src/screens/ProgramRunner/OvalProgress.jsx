import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useTheme } from '../../theme';
import { buildOvalPath, locateOnOval, OVAL_VIEW_BOX } from './ovalGeometry';

const TRACK_WIDTH = 16;
const MARKER_RADIUS = 13;

/**
 * The oval, filled from `startLap` to `endLap`, around a `value` and its `caption`. Lap 0 is the
 * middle of the right-hand short side, and laps count anticlockwise.
 */
export function OvalProgress({ startLap = 0, endLap = 0, color, value, caption }) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const marker = locateOnOval(endLap);
  const stroke = { fill: 'none', strokeWidth: TRACK_WIDTH, strokeLinecap: 'round' };

  return (
    <View
      accessible
      role="timer"
      aria-label={`${value} ${caption}`}
      style={[styles.oval, isCompact && styles.compactOval]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={OVAL_VIEW_BOX}>
          <Path d={buildOvalPath(0, 1)} stroke={colors.mutedSurface} {...stroke} />
          <Path d={buildOvalPath(startLap, endLap)} stroke={color} {...stroke} />
          <Circle cx={marker.x} cy={marker.y} r={MARKER_RADIUS} fill={colors.text} />
        </Svg>
      </View>
      <AppText variant="heroNumber" style={!isCompact && styles.largeValue}>
        {value}
      </AppText>
      <AppText variant="label" align="center" maxFontSizeMultiplier={1.15}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  oval: { height: 176, alignItems: 'center', justifyContent: 'center' },
  compactOval: { height: 140 },
  largeValue: { fontSize: 54, lineHeight: 60, letterSpacing: -2 },
});
