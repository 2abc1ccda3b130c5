import { Card } from '../../components/Card';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { Column, Row } from '../../components/Stack';

const CARD_COUNT = 3;

export function EventsSkeleton() {
  return (
    <LoadingSkeleton>
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={58} height={64} radius="md" />
            <Column isFlexible gap="sm">
              <SkeletonBlock width="25%" height={12} />
              <SkeletonBlock width="80%" height={16} />
              <SkeletonBlock width="60%" height={12} />
            </Column>
          </Row>
          <Row justify="space-between">
            <SkeletonBlock width="30%" height={12} />
            <SkeletonBlock width="30%" height={44} />
          </Row>
        </Card>
      ))}
    </LoadingSkeleton>
  );
}
