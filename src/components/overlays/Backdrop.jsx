import { useEffect } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { useEntranceProgress } from './useEntranceProgress';

/** Dims the screen behind a sheet or dialog. A tap on it, or Android's back, calls `onDismiss`. */
export function Backdrop({ onDismiss }) {
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));

  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => subscription.remove();
  }, [onDismiss]);

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fade]}
    >
      <Pressable tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
