import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '../theme';

const SUMMITS = [
  { x: 60, y: 110, ringCount: 8 },
  { x: 335, y: 270, ringCount: 9 },
];
const RING_POINT_COUNT = 48;
const RING_SPACING = 15;

function buildRingPath({ x, y }, ringIndex) {
  const points = Array.from({ length: RING_POINT_COUNT }, (_, index) => {
    const angle = (index / RING_POINT_COUNT) * 2 * Math.PI;
    const distortion =
      0.13 * Math.sin(3 * angle + x + ringIndex / 4) + 0.06 * Math.sin(5 * angle + y);
    const radius = (ringIndex + 1) * RING_SPACING * (1 + distortion);
    return `${(x + 1.25 * radius * Math.cos(angle)).toFixed(1)} ${(y + radius * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const CONTOUR_PATH = SUMMITS.flatMap(summit =>
  Array.from({ length: summit.ringCount }, (_, ringIndex) => buildRingPath(summit, ringIndex)),
).join('');

/** Fills the parent with decorative contour lines, as the ground for a route drawn without a map. */
export function ContourBackground() {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { backgroundColor: colors.mapBackground }]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 390" preserveAspectRatio="xMidYMid slice">
        <Path d={CONTOUR_PATH} fill="none" stroke={colors.mapContour} />
      </Svg>
    </View>
  );
}
