import { BlurView as NativeBlurView } from '@react-native-community/blur';
import { Platform, StyleSheet, View } from 'react-native';

import { darkColors } from '../../theme/colors';

const BLUR_AMOUNT = 20;

export function BlurView({ style }) {
  // On Android the library redraws the window in software on every frame, and cannot blur a map.
  if (Platform.OS === 'android') {
    return <View style={[styles.tint, style]} />;
  }
  return (
    <NativeBlurView
      blurAmount={BLUR_AMOUNT}
      blurType="dark"
      reducedTransparencyFallbackColor={darkColors.surface}
      style={style}
    />
  );
}

const styles = StyleSheet.create({
  tint: { backgroundColor: darkColors.pictureOverlay },
});
