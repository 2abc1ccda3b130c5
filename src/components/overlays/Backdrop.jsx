import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Keyboard, Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../theme';
import { useEntranceProgress } from './useEntranceProgress';

/** Dims the screen behind a sheet or dialog. A tap on it, or Android's back, calls `onDismiss`. */
export function Backdrop({ onDismiss }) {
  const { colors } = useTheme();
  const progress = useEntranceProgress();
  const fade = useAnimatedStyle(() => ({ opacity: progress.get() }));
  // The latest subscriber gets Back, so a sheet below a dialog must not subscribe again.
  const handleBackPress = useEffectEvent(() => onDismiss());

  useEffect(() => {
    Keyboard.dismiss();
  }, []);
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Animated.View
      aria-hidden
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fade]}
    >
      <Pressable tabIndex={-1} onPress={() => onDismiss()} style={StyleSheet.absoluteFill} />
    </Animated.View>
  );
}
