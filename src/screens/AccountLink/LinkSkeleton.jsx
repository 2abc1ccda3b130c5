import { StyleSheet } from 'react-native';

import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { Column } from '../../components/Stack';

export function LinkSkeleton() {
  return (
    <Column isFlexible style={styles.container}>
      <LoadingSkeleton>
        <Column align="center" gap="lg">
          <SkeletonBlock width={72} height={72} radius="pill" />
          <SkeletonBlock width={160} height={24} />
          <SkeletonBlock width={260} height={40} radius="sm" />
          <SkeletonBlock width={220} height={56} radius="pill" />
        </Column>
      </LoadingSkeleton>
    </Column>
  );
}

const styles = StyleSheet.create({ container: { justifyContent: 'center' } });
