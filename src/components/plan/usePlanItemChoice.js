import { useState } from 'react';

import { usePlanItem, usePlanWeek } from '../../data/plans/hooks';
import { getWeekStart } from '../../i18n/dates';
import { useUserRuntime } from '../../runtime/contexts';

/**
 * The state of a `PlanItemField`. It offers the preset item, or else the unticked items with the
 * session's horse, date and type. `sessionFields` go into the new session.
 */
export function usePlanItemChoice({ horseId, date, type, planItemId, planWeekStart }) {
  const { userId } = useUserRuntime();
  const presetItem = usePlanItem({ horseId, planItemId, planWeekStart });
  const weekItems = usePlanWeek({ horseId, weekStart: getWeekStart(date) }).data?.items ?? [];
  // Undefined until the rider chooses, and null for "tick nothing".
  const [chosenId, setChosenId] = useState();

  const items = presetItem
    ? [presetItem]
    : weekItems.filter(item => item.date === date && item.type === type && !item.isDone);
  const defaultItem =
    presetItem ??
    items.find(item => item.assigneeId === userId) ??
    items.find(item => !item.assigneeId);
  const selectedItem =
    chosenId === null ? undefined : (items.find(item => item.id === chosenId) ?? defaultItem);

  return {
    items,
    selectItem: setChosenId,
    sessionFields: {
      planItemId: selectedItem?.id ?? null,
      planWeekStart: selectedItem?.weekStart ?? null,
    },
  };
}
