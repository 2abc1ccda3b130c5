import { useState } from 'react';
import Sortable from 'react-native-sortables';

import { useToast } from '../../components/overlays/Toast';
import { PlanItemCard } from '../../components/plan/PlanItemCard';
import { canStartItem } from '../../components/plan/useStartActions';
import { useSetWeekPlan } from '../../data/plans/hooks';
import { addDays, countDaysBetween } from '../../i18n/dates';
import { useServices } from '../../runtime/contexts';
import { useTheme } from '../../theme';
import { DayRow, RestDay } from './DayRow';
import { ItemActionSheet } from './ItemActionSheet';
import { buildWeekRows, DAYS, moveRow } from './weekRows';

// Longer than a slow tap in gloves.
const DRAG_ACTIVATION_DELAY_MS = 400;

/** The week's items by day. In an editable week, holding an item drags it to another row. */
export function WeekList({ week, today, canTick, isEditable, scrollRef, onAddItem, onEditItem }) {
  const { spacing } = useTheme();
  const { vibration } = useServices();
  const { showErrorToast } = useToast();
  const setWeekPlan = useSetWeekPlan(week, { onError: handleSaveError });
  const [menuItemId, setMenuItemId] = useState(null);
  const [drag, setDrag] = useState(null);
  // The grid keeps the dropped order, so a refused move remounts it.
  const [failureCount, setFailureCount] = useState(0);
  const rows = buildWeekRows(
    setWeekPlan.isPending ? setWeekPlan.variables.items : week.items,
    isEditable ? countDaysBetween(week.weekStart, today) : DAYS.length,
  );
  const menuRowIndex = rows.findIndex(row => row.id === menuItemId);
  const canChange = isEditable && !setWeekPlan.isPending;
  const hasActions = item => isEditable || Boolean(item.session) || canStartItem(item, today);

  function handleSaveError(error) {
    showErrorToast(error);
    setDrag(null);
    setFailureCount(count => count + 1);
  }

  const saveItems = items => setWeekPlan.mutate({ items });

  function handleDragChange({ key, fromIndex, toIndex = fromIndex }) {
    vibration.playHaptic('selection');
    setDrag({ itemId: key, day: rows[toIndex].day });
  }

  function handleDragEnd({ fromIndex, toIndex }) {
    if (fromIndex !== toIndex) {
      saveItems(moveRow(rows, fromIndex, toIndex));
    }
  }

  function handleItemPress(item) {
    if (!drag) {
      setMenuItemId(item.id);
    }
  }

  function renderRow({ item: { id, day, isFirstOfDay, item } }) {
    const isDragged = drag?.itemId === id;
    const date = addDays(week.weekStart, isDragged ? drag.day : day);
    const restingColor = date === today ? 'text' : 'secondaryText';
    return (
      <DayRow
        date={isFirstOfDay || isDragged ? date : null}
        isRestDay={!item}
        dateColor={isDragged ? 'accentText' : restingColor}
      >
        {item ? (
          <PlanItemCard
            item={item}
            today={today}
            canTick={canTick}
            Handle={Sortable.Handle}
            onPress={hasActions(item) ? () => handleItemPress(item) : null}
          />
        ) : (
          <RestDay date={date} onPress={() => onAddItem(day)} />
        )}
      </DayRow>
    );
  }

  return (
    <>
      <Sortable.Grid
        key={failureCount}
        data={rows}
        keyExtractor={row => row.id}
        renderItem={renderRow}
        rowGap={spacing.sm}
        customHandle
        sortEnabled={canChange}
        scrollableRef={scrollRef}
        dragActivationDelay={DRAG_ACTIVATION_DELAY_MS}
        activeItemScale={1.03}
        activeItemShadowOpacity={0}
        inactiveItemOpacity={1}
        enableActiveItemSnap={false}
        itemEntering={null}
        itemExiting={null}
        overDrag="vertical"
        onDragStart={handleDragChange}
        onOrderChange={handleDragChange}
        onDragEnd={handleDragEnd}
        onActiveItemDropped={() => setDrag(null)}
      />
      {menuRowIndex >= 0 ? (
        <ItemActionSheet
          rows={rows}
          rowIndex={menuRowIndex}
          today={today}
          isEditable={canChange}
          onEdit={onEditItem}
          onItemsChange={saveItems}
          onClose={() => setMenuItemId(null)}
        />
      ) : null}
    </>
  );
}
