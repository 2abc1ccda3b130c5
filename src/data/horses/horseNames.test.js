import { getDistinctHorseName, getShortHorseName } from './horseNames';

test.each([
  ['Hrafna från Åsgården', 'Hrafna'],
  ['Orri frá Þúfu í Landeyjum', 'Orri'],
  ['Litla Stjarna FRA Stald Nord', 'Litla Stjarna'],
  ['Djarfur vom Kronshof', 'Djarfur'],
  ['Frami', 'Frami'],
  ['Von frá Hofi', 'Von'],
  ['Litla Von', 'Litla Von'],
])('shortens %s to %s', (name, expected) => {
  expect(getShortHorseName(name)).toBe(expected);
});

test('keeps the full name when two short names collide', () => {
  const horses = [
    { id: '1', name: 'Hrafna från Åsgården' },
    { id: '2', name: 'hrafna frá Hofi' },
  ];

  expect(getDistinctHorseName(horses[0], horses)).toBe('Hrafna från Åsgården');
});
