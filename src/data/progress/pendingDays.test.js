import { addPendingDays } from './pendingDays';

const BODY = {
  id: 'ride',
  horseId: 'hrafna',
  localDate: '2027-01-14',
  distanceM: 950,
  durationS: 300,
  sections: [
    { gait: 'walk', startS: 0, endS: 100, avgSpeedMs: 1.5 },
    { gait: 'tolt', startS: 100, endS: 300, avgSpeedMs: 4 },
  ],
};
const ENTRY = { kind: 'createSession', status: 'pending', payload: { body: BODY } };

test('adds an unsent ride with its gaits', () => {
  expect(addPendingDays([], 'hrafna', [ENTRY])).toEqual([
    {
      localDate: '2027-01-14',
      sessionIds: ['ride'],
      distanceM: 950,
      durationS: 300,
      gaitDurationsS: { walk: 100, tolt: 200 },
      toltDistanceM: 800,
    },
  ]);
});

test('does not add a ride that the server has counted', () => {
  expect(addPendingDays([{ sessionIds: ['ride'] }], 'hrafna', [ENTRY])).toHaveLength(1);
});

test("does not add another horse's ride", () => {
  expect(addPendingDays([], 'gloi', [ENTRY])).toEqual([]);
});

test('does not add a rejected ride', () => {
  expect(addPendingDays([], 'hrafna', [{ ...ENTRY, status: 'rejected' }])).toEqual([]);
});
