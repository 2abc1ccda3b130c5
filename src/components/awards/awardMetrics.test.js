import { buildAward } from '../../../test/factories/awards';
import { groupMilestones, toDisplayValue } from './awardMetrics';

test('rounds progress just below a threshold down', () => {
  expect(toDisplayValue('distanceM', 49_990)).toBe(49.9);
});

test('orders a group by threshold, whatever the order of reaching', () => {
  const reached = [buildAward({ threshold: 25 }), buildAward({ threshold: 1 })];
  const locked = [{ metric: 'sessionCount', threshold: 100 }];

  const [group] = groupMilestones({ reached, locked });

  expect(group.milestones.map(milestone => milestone.threshold)).toEqual([1, 25, 100]);
});
