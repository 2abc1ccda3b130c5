import { LoadingSkeleton, SkeletonBlock } from '../../components/LoadingSkeleton';
import { Column, Row } from '../../components/Stack';
import { DAYS } from './weekRows';

export function PlanSkeleton() {
  return (
    <LoadingSkeleton>
      <Row justify="space-between">
        {DAYS.map(day => (
          <SkeletonBlock key={day} width={36} height={60} />
        ))}
      </Row>
      <SkeletonBlock height={12} />
      {DAYS.map(day => (
        <Row key={day} align="flex-start" gap="sm">
          <SkeletonBlock width={42} height={44} radius="sm" />
          <Column isFlexible>
            <SkeletonBlock height={60} radius="md" />
          </Column>
        </Row>
      ))}
    </LoadingSkeleton>
  );
}
