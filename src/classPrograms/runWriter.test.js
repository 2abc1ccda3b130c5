import { createRunnerHarness } from '../../test/classPrograms/createRunnerHarness';

const INDOOR_V5 = { classProgramId: 'V5', hasSignal: false };

async function rideIndoors(durationS) {
  const harness = await createRunnerHarness(INDOOR_V5);
  harness.runner.startProgram();
  harness.rideSeconds(durationS);
  return harness;
}

test('sections take their gait and tempo from the phases', async () => {
  const { recorder, rideProgram } = await createRunnerHarness({ classProgramId: 'V1' });

  rideProgram();

  expect(recorder.getResult().sections.slice(1)).toMatchObject([
    { gait: 'tolt', tempo: 'slow' },
    { gait: 'trot', tempo: 'slow' },
    { gait: 'walk', tempo: 'working' },
    { gait: 'canter', tempo: 'slow' },
    { gait: 'tolt', tempo: 'fast' },
  ]);
});

test('stores the mean speed of each phase', async () => {
  const { getRuns, rideProgram } = await createRunnerHarness();

  rideProgram();

  expect(getRuns()[0].phases.map(phase => Math.round(phase.avgSpeedMs))).toEqual([3, 5, 7]);
});

test('a second run is added after the first', async () => {
  const { getRuns, rideProgram } = await createRunnerHarness(INDOOR_V5);

  rideProgram();
  rideProgram();

  expect(getRuns().map(run => [run.isCompleted, run.phases[0].startS])).toEqual([
    [true, 17],
    [true, 412],
  ]);
});

test('a ride that ends during a phase holds an incomplete run within its duration', async () => {
  const { clock, getRuns, recorder } = await rideIndoors(40);
  clock.advance(499);

  await recorder.end();

  expect(getRuns()).toEqual([
    {
      classProgramId: 'V5',
      cueMode: 'timetable',
      isCompleted: false,
      phases: [
        { phaseId: 'anySpeedTolt', startS: 17, endS: 42, avgSpeedMs: null, speedStdDev: null },
      ],
    },
  ]);
});

test('an app kill keeps the run up to its last write', async () => {
  const { clock, restartApp } = await rideIndoors(145);
  await clock.advanceAsync(0);

  const restarted = await restartApp();

  expect(restarted.getState().setup.programRuns[0].phases).toMatchObject([
    { phaseId: 'anySpeedTolt', endS: 127 },
    { phaseId: 'trot', endS: 142 },
  ]);
});

test('a run that is stopped in its countdown is not stored', async () => {
  const { getRuns, runner } = await rideIndoors(5);

  runner.stopProgram();

  expect(getRuns()).toBeUndefined();
});

test('stopping a run ends the gait override', async () => {
  const { recorder, runner } = await rideIndoors(30);

  runner.stopProgram();

  expect(recorder.store.getState().gait).toBeNull();
});

test('a run whose every phase was skipped is not completed', async () => {
  const { getRuns, getState, runner } = await rideIndoors(30);

  getState().program.phases.forEach(() => runner.skipPhase());

  expect([getState().status, getRuns()[0].isCompleted]).toEqual(['finished', false]);
});

test('the ride keeps its ridden class when another one is only chosen', async () => {
  const { programSettings, recorder, rideProgram } = await createRunnerHarness(INDOOR_V5);
  rideProgram();

  await programSettings.saveSettings({ classProgramId: 'T7' });

  expect(recorder.store.getState().setup.classProgramId).toBe('V5');
});

test('a second run follows the class that was chosen after the first', async () => {
  const { getRuns, programSettings, rideProgram } = await createRunnerHarness(INDOOR_V5);
  rideProgram();

  await programSettings.saveSettings({ classProgramId: 'T7' });
  rideProgram();

  expect(getRuns().map(run => run.classProgramId)).toEqual(['V5', 'T7']);
});

test('stores no more runs than the server accepts', async () => {
  const { getRuns, recorder, rideProgram } = await createRunnerHarness(INDOOR_V5);
  rideProgram();
  await recorder.updateSetup({ programRuns: Array(100).fill(getRuns()[0]) });

  rideProgram();

  expect(getRuns()).toHaveLength(100);
});

test('a later run does not write a completed run to the journal again', async () => {
  const { clock, fileStorage, rideProgram } = await createRunnerHarness(INDOOR_V5);

  rideProgram();
  rideProgram();
  await clock.advanceAsync(0);

  const [journalText] = fileStorage.files.values();
  expect(journalText.match(/"isCompleted":true/g)).toHaveLength(2);
});
