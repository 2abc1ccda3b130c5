import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Row } from '../../components/Stack';

export function LegendItem({ label, swatchStyle }) {
  return (
    <Row gap="xs">
      <View style={[styles.swatch, swatchStyle]} />
      <AppText variant="secondary" color="text">
        {label}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ swatch: { width: 12, height: 12, borderRadius: 4 } });
