import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import Svg, { Rect } from 'react-native-svg';

import { useTheme } from '../../theme';

const PIECE_COUNT = 26;
// The golden angle spreads any number of pieces evenly.
const ANGLE_STEP_DEGREES = 137.5;

/** A ring of confetti that bursts from the centre of its parent. */
export function Confetti() {
  const pieceColors = Object.values(useTheme().colors.gait);
  const progress = useSharedValue(0);
  const burst = useAnimatedStyle(() => ({
    transform: [{ scale: progress.get() }, { rotate: `${progress.get() * 90}deg` }],
  }));
  useEffect(() => {
    progress.set(withSpring(1, { duration: 1100, dampingRatio: 0.5 }));
  }, [progress]);

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, burst]}>
      <Svg width="100%" height="100%" viewBox="-50 -50 100 100">
        {Array.from({ length: PIECE_COUNT }, (_, index) => (
          <Rect
            key={index}
            width="4.5"
            height="2.2"
            rx="1"
            fill={pieceColors[index % pieceColors.length]}
            transform={`rotate(${index * ANGLE_STEP_DEGREES}) translate(${35 + (index % 4) * 3.4} 0) rotate(${index * 50})`}
          />
        ))}
      </Svg>
    </Animated.View>
  );
}
