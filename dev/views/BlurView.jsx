import { StyleSheet, View } from 'react-native';

export function BlurView({ style }) {
  return <View style={[styles.blur, style]} />;
}

const styles = StyleSheet.create({ blur: { backdropFilter: 'blur(12px) brightness(0.5)' } });
