import { Card } from '../Card';
import { LoadingSkeleton, SkeletonBlock } from '../LoadingSkeleton';
import { Column, Row } from '../Stack';

export function FeedSkeleton({ cardCount }) {
  return (
    <LoadingSkeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <SkeletonBlock width={40} height={40} />
            <Column isFlexible gap="sm">
              <SkeletonBlock width="45%" height={14} />
              <SkeletonBlock width="65%" height={12} />
            </Column>
          </Row>
          <SkeletonBlock height={160} radius="md" />
          <Row justify="space-between">
            <SkeletonBlock width="28%" height={44} radius="sm" />
            <SkeletonBlock width="28%" height={44} radius="sm" />
            <SkeletonBlock width="28%" height={44} radius="sm" />
          </Row>
          <SkeletonBlock height={8} />
        </Card>
      ))}
    </LoadingSkeleton>
  );
}
