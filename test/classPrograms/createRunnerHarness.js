import { createProgramRider } from '../../dev/simulation/programRider';
import { createProgramRunner } from '../../src/classPrograms/createProgramRunner';
import { openProgramSettings } from '../../src/classPrograms/programSettings';
import { createI18n } from '../../src/i18n/createI18n';
import { createRecorderHarness } from '../recording/createRecorderHarness';

const TIMEOUT_S = 1000;

/**
 * Starts a ride with a class on fake services, with no screen and a rider who obeys the cues.
 * `arrangeServices` runs before the ride starts, and other options are those of the class.
 */
export async function createRunnerHarness({
  classProgramId = 'T1',
  hasSignal = true,
  arrangeServices,
  ...options
} = {}) {
  const services = createRecorderHarness();
  const { clock, geolocation, recorder, textToSpeech } = services;
  const programSettings = await openProgramSettings({ services, userId: 'user-1' });
  await programSettings.saveSettings({ optionsByClass: { [classProgramId]: options } });
  const i18n = createI18n('sv');
  const runner = createProgramRunner({ services, i18n, recorder, programSettings });
  const rider = createProgramRider({ seed: 1 });
  const getState = runner.store.getState;

  function rideSeconds(durationS, leg = { hasSignal }) {
    for (let second = 0; second < durationS; second += 1) {
      clock.advance(1000);
      const fix = rider.getNextFix({ runnerState: getState(), timestampMs: clock.now() });
      if (leg.hasSignal) {
        geolocation.emitFix(fix);
      }
    }
  }

  function rideUntil(...statuses) {
    for (let second = 0; !statuses.includes(getState().status); second += 1) {
      if (second > TIMEOUT_S) {
        throw new Error(
          `status must become ${statuses} in ${TIMEOUT_S} s, got ${getState().status}`,
        );
      }
      rideSeconds(1);
    }
  }

  arrangeServices?.(services);
  await recorder.start({ classProgramId });
  await clock.advanceAsync(0);
  rideSeconds(2);

  return {
    ...services,
    i18n,
    programSettings,
    runner,
    getState,
    rideSeconds,
    rideUntil,
    spokenTexts: textToSpeech.spokenTexts,
    getRuns: () => recorder.store.getState().setup.programRuns,

    rideProgram() {
      runner.startProgram();
      rideUntil('holding', 'finished');
      if (getState().status === 'holding') {
        rideSeconds(18);
        runner.continueProgram();
        rideUntil('finished');
      }
    },
  };
}
