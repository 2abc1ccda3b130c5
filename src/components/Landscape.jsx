import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const HILL_OUTLINES = [
  'M0 158C40 176 70 180 120 170S200 140 250 138S330 166 390 176',
  'M0 188C50 196 80 190 130 180S200 170 250 186S340 204 390 192',
  'M0 214C50 204 90 208 140 218S220 224 270 218S350 218 390 222',
];
const GROUND_OUTLINE = 'M0 262C60 260 110 272 170 272S280 262 390 266';

const closeOutline = outline => `${outline}V301H0Z`;

/** Layered hills that fill the parent, in a palette from `theme/landscapePalettes`. */
export function Landscape({ palette, groundColor }) {
  const gradientId = useId();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 390 300" preserveAspectRatio="xMidYMax slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="0.6">
            <Stop offset="0" stopColor={palette.sky[0]} />
            <Stop offset="1" stopColor={palette.sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="390" height="280" fill={`url(#${gradientId})`} />
        <Circle cx="256" cy="140" r="26" fill={palette.sun} />
        {HILL_OUTLINES.map((outline, index) => (
          <Path key={outline} d={closeOutline(outline)} fill={palette.hills[index]} />
        ))}
        <Path d={closeOutline(GROUND_OUTLINE)} fill={groundColor} />
      </Svg>
    </View>
  );
}
