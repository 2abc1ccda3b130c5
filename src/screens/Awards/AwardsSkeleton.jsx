import { Card } from '../../components/Card';
import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { Row } from '../../components/Stack';

const MEDAL_COUNT = 4;

function GroupSkeleton() {
  return (
    <Card>
      <SkeletonBlock width="30%" height={16} />
      <Row justify="space-around">
        {Array.from({ length: MEDAL_COUNT }, (_, index) => (
          <SkeletonBlock key={index} width={58} height={58} radius="pill" />
        ))}
      </Row>
      <SkeletonBlock width="45%" height={12} />
      <SkeletonBlock height={6} />
    </Card>
  );
}

export function AwardsSkeleton() {
  return (
    <LoadingSkeleton>
      <SkeletonBlock height={116} />
      <GroupSkeleton />
      <GroupSkeleton />
      <GroupSkeleton />
    </LoadingSkeleton>
  );
}
