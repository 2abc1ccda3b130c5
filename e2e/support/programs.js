import { getProgramTitle } from '../../src/classPrograms/cueTexts';
import { startRide } from './record';

const TIMEOUT_S = 600;

/** Opens the picker from the Record tab of a rider who has not chosen a class before. */
export async function openProgramPicker(phone) {
  await phone.openTab('Record');
  await phone.chooseOption(phone.t('record.setup.modes.program'));
  await phone.page.getByRole('button', { name: getProgramTitle(phone.t, 'T1') }).click();
}

export async function chooseProgram(phone, classProgramId) {
  await phone.chooseOption(classProgramId);
  const title = getProgramTitle(phone.t, classProgramId);
  await phone.pressButton(phone.t('programs.picker.submit', { title }));
}

/** Starts a ride with a class and leaves the phone in the warm-up. */
export async function startProgramRide(phone, classProgramId) {
  await openProgramPicker(phone);
  await chooseProgram(phone, classProgramId);
  await startRide(phone);
  await phone.advanceRide({ durationS: 5 });
}

/** Rides until the announcer has said the string at `programs.cues.<cueKey>`. */
export function rideUntilCue(phone, cueKey) {
  return phone.page.evaluate(
    ([text, timeoutS]) => {
      const { services, simulation } = window.preview;
      for (let second = 0; services.textToSpeech.spokenTexts.at(-1) !== text; second += 1) {
        if (second > timeoutS) {
          throw new Error(`The cue "${text}" was not spoken within ${timeoutS} s`);
        }
        simulation.advanceRide({ durationS: 1 });
      }
    },
    [phone.t(`programs.cues.${cueKey}`), TIMEOUT_S],
  );
}
