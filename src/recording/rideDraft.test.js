import { createRideDraftHarness } from '../../test/recording/createRideDraftHarness';

const PLAN_ITEM = { id: 'item-1', weekStart: '2027-01-11', horseId: 'horse-1' };

async function startWithChoices(choices, options) {
  const { rideDraft, getState } = createRideDraftHarness(options);
  rideDraft.updateChoices(choices);
  await rideDraft.startRide();
  return getState().setup;
}

test('starts a free ride with the horse and visibility of the last session', async () => {
  expect(await startWithChoices({}, { lastHorseId: 'horse-2' })).toMatchObject({
    horseId: 'horse-2',
    visibility: 'private',
    companions: [],
    planItemId: null,
    classProgramId: null,
  });
});

test('uses the first horse when the last one has been deleted', async () => {
  const setup = await startWithChoices({}, { lastHorseId: 'deleted-horse' });

  expect(setup.horseId).toBe('horse-1');
});

test('prefers the choices to the last session', async () => {
  const setup = await startWithChoices(
    { horseId: 'horse-2', visibility: 'public' },
    { lastHorseId: 'horse-1' },
  );

  expect(setup).toMatchObject({ horseId: 'horse-2', visibility: 'public' });
});

test('puts the plan item into the setup', async () => {
  const setup = await startWithChoices({ horseId: 'horse-1', planItem: PLAN_ITEM });

  expect(setup).toMatchObject({ planItemId: 'item-1', planWeekStart: '2027-01-11' });
});

test('omits the plan item of another horse', async () => {
  const setup = await startWithChoices({ horseId: 'horse-2', planItem: PLAN_ITEM });

  expect(setup).toMatchObject({ planItemId: null, planWeekStart: null });
});

test('uses the selected class in program mode', async () => {
  const setup = await startWithChoices({ mode: 'program' });

  expect(setup.classProgramId).toBe('T1');
});

test('resets the choices when the ride ends', async () => {
  const { recorder, rideDraft } = createRideDraftHarness();
  rideDraft.updateChoices({ planItem: PLAN_ITEM, companions: [{ id: 'user-2' }] });
  await rideDraft.startRide();

  await recorder.end();

  expect(rideDraft.store.getState()).toMatchObject({ planItem: null, companions: [] });
});

test('keeps the choices when a waiting ride is cancelled', async () => {
  const { recorder, rideDraft } = createRideDraftHarness();
  rideDraft.updateChoices({ horseId: 'horse-2' });
  await rideDraft.startRide({ isPaused: true });

  await recorder.clear();

  expect(rideDraft.store.getState().horseId).toBe('horse-2');
});
