import { resolveDeepLink } from './resolveDeepLink';

const HORSE_ID = '22222222-2222-4222-8222-222222222222';
const ROUTES = [
  { name: 'Plan', path: 'plan', isTabRoot: true },
  { name: 'HorseProfile', path: 'horses/:horseId' },
];

test('pushes the screen of a link with its id', () => {
  expect(resolveDeepLink(`hovtakt://horses/${HORSE_ID}`, ROUTES)).toEqual({
    type: 'PUSH',
    payload: { name: 'HorseProfile', params: { horseId: HORSE_ID } },
  });
});

test("opens a tab with the link's query parameters", () => {
  const action = resolveDeepLink(`hovtakt://plan?horseId=${HORSE_ID}`, ROUTES);

  expect(action.payload.params).toMatchObject({
    screen: 'PlanTab',
    params: { params: { horseId: HORSE_ID } },
  });
});

test.each(['hovtakt://unknown', 'hovtakt://horses/..%2Fme', 'hovtakt://horses/%', 'hovtakt://'])(
  'ignores %s',
  url => {
    expect(resolveDeepLink(url, ROUTES)).toBeNull();
  },
);
