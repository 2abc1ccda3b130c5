import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '../../theme';

const INSET = 8;
const MAX_DOT_COUNT = 24;
// The share of the height below the lowest value, so that the area under the line stays visible.
const BASE_FRACTION = 0.25;

function projectValues({ values, positions, width, height }) {
  const minValue = Math.min(...values);
  const range = Math.max(...values) - minValue;
  const bottom = height * (1 - BASE_FRACTION);
  return values.map((value, index) => ({
    x:
      INSET +
      ((positions[index] - positions[0]) / (positions.at(-1) - positions[0])) * (width - 2 * INSET),
    y: bottom - (range === 0 ? 0.5 : (value - minValue) / range) * (bottom - INSET),
  }));
}

/**
 * The trend of two or more `values`, at ascending `positions` or else evenly spaced. The highest has
 * a filled dot.
 */
export function LineChart({ label, values, positions = [...values.keys()], height = 72 }) {
  const { colors } = useTheme();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const points = projectValues({ values, positions, width, height });
  const linePath = `M${points.map(({ x, y }) => `${x} ${y}`).join('L')}`;
  const peak = points[values.lastIndexOf(Math.max(...values))];
  const dots = points.length <= MAX_DOT_COUNT ? points : [];
  const stroke = { stroke: colors.accentText, strokeWidth: 2.5, strokeLinejoin: 'round' };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.accentText} stopOpacity={0.22} />
            <Stop offset="1" stopColor={colors.accentText} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Path d={`${linePath}V${height}H${INSET}Z`} fill={`url(#${gradientId})`} />
        <Path d={linePath} fill="none" {...stroke} />
        {dots.map(({ x, y }, index) => (
          <Circle key={index} cx={x} cy={y} r={3.5} fill={colors.surface} {...stroke} />
        ))}
        <Circle cx={peak.x} cy={peak.y} r={6} fill={colors.accentText} />
      </Svg>
    </View>
  );
}
