/** Day indexes from Monday to Sunday. */
export const DAYS = [0, 1, 2, 3, 4, 5, 6];

/** Returns one row per item, and one without `item` per rest day from `firstOpenDay` on. */
export function buildWeekRows(items, firstOpenDay) {
  return DAYS.flatMap(day => {
    const dayItems = items.filter(item => item.day === day);
    return dayItems.length > 0 || day < firstOpenDay
      ? dayItems.map((item, index) => ({ id: item.id, day, isFirstOfDay: index === 0, item }))
      : [{ id: `rest-${day}`, day, isFirstOfDay: true }];
  });
}

/** Returns the items after a move. The moved item takes the day of the row at `toIndex`. */
export function moveRow(rows, fromIndex, toIndex) {
  const items = rows.map(row => row.item);
  const [movedItem] = items.splice(fromIndex, 1);
  items.splice(toIndex, 0, { ...movedItem, day: rows[toIndex].day });
  return items.filter(Boolean);
}
