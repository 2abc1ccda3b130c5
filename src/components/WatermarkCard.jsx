import { View } from 'react-native';

import { createThemedStyles } from '../theme';
import { Card } from './Card';
import { Icon } from './Icon';

/** An accent hero card with a large faint `icon` behind its content. */
export function WatermarkCard({ icon, style, children, ...props }) {
  const styles = useStyles();
  return (
    <Card variant="accent" padding="none" style={[styles.card, style]} {...props}>
      <View style={styles.watermark}>
        <Icon icon={icon} size={210} color="onFill" />
      </View>
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  card: { gap: spacing.sm, padding: spacing.xxl, borderRadius: radii.hero },
  watermark: {
    position: 'absolute',
    top: -18,
    right: -36,
    opacity: 0.1,
    transform: [{ rotate: '14deg' }],
  },
}));
