import { getPeriod, listCalendarRows, listDates, splitPeriod } from './periods';

test('a week runs from Monday to Sunday across the new year', () => {
  expect(getPeriod('week', '2027-01-03')).toEqual({
    unit: 'week',
    firstDate: '2026-12-28',
    lastDate: '2027-01-03',
  });
});

test('a month with a change to summer time has all its dates', () => {
  expect(listDates(getPeriod('month', '2027-03-10'))).toHaveLength(31);
});

test('the weeks of a month are clipped to it', () => {
  const weeks = splitPeriod(getPeriod('month', '2026-12-10'), 'week');
  expect([weeks[0], weeks.at(-1)]).toMatchObject([
    { firstDate: '2026-12-01', lastDate: '2026-12-06' },
    { firstDate: '2026-12-28', lastDate: '2026-12-31' },
  ]);
});

test('a calendar row has null before the first date', () => {
  const [firstRow] = listCalendarRows(getPeriod('month', '2027-01-14'));
  expect(firstRow).toEqual([null, null, null, null, '2027-01-01', '2027-01-02', '2027-01-03']);
});
