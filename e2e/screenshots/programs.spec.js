import { buildProgramRun } from '../../test/factories/programs';
import { test } from '../support/fixtures';
import {
  chooseProgram,
  openProgramPicker,
  rideUntilCue,
  startProgramRide,
} from '../support/programs';
import { launchWithHorse } from '../support/record';
import { createGpsRide } from '../support/sessions';

const WEEK_MS = 7 * 86_400_000;

const removeVoice = phone =>
  phone.page.evaluate(() => window.preview.services.textToSpeech.setVoiceAvailable(false));

async function openReview(phone, session) {
  await phone.openLink(`sessions/${session.id}`);
  await phone.getByRole('heading', phone.t('programs.review.title')).evaluate(heading => {
    heading.style.scrollMarginTop = '115px';
    heading.scrollIntoView();
  });
}

test('picker', async ({ phone, captureScreen }) => {
  await launchWithHorse(phone);
  await openProgramPicker(phone);
  await captureScreen('programs-picker-track');

  await phone.chooseOption('V1');
  await phone.chooseOption(phone.t('programs.cueModes.timetable'));
  await phone.page.getByRole('textbox').nth(1).fill('5');
  await chooseProgram(phone, 'V1');
  await captureScreen('programs-picker-order-error');

  await removeVoice(phone);
  await phone.chooseOption('T6');
  await phone.pressButton(phone.t('programs.testCues'));
  await captureScreen('programs-picker-missing-voice');
});

test('runner in track mode', async ({ phone, captureScreen }) => {
  await launchWithHorse(phone);
  await startProgramRide(phone, 'V1');
  await captureScreen('programs-runner-warm-up');

  await phone.pressButton(phone.t('programs.runner.start'));
  await phone.advanceRide({ durationS: 6 });
  await captureScreen('programs-runner-countdown');

  await phone.advanceRide({ durationS: 120 });
  await captureScreen('programs-runner-track');

  await phone.configureSimulation({ hasSignal: false });
  await phone.advanceRide({ durationS: 12 });
  await captureScreen('programs-runner-gps-lost');

  await phone.configureSimulation({ hasSignal: true });
  await rideUntilCue(phone, 'finish');
  await captureScreen('programs-runner-finished');
});

test('runner in timetable mode', async ({ phone, captureScreen }) => {
  await launchWithHorse(phone);
  await startProgramRide(phone, 'T3');
  await phone.pressButton(phone.t('programs.runner.start'));
  await rideUntilCue(phone, 'hold');
  await captureScreen('programs-runner-hold');

  await phone.pressButton(phone.t('programs.hold.action'));
  await phone.advanceRide({ durationS: 3 });
  await captureScreen('programs-runner-approach');

  await phone.advanceRide({ durationS: 45 });
  await captureScreen('programs-runner-timetable');

  await phone.pressButton(phone.t('record.pause'));
  await captureScreen('programs-runner-paused');

  await phone.pressButton(phone.t('programs.runner.stop'));
  await captureScreen('programs-runner-stop');
});

test('warm-up with warnings', async ({ phone, captureScreen }) => {
  await launchWithHorse(phone);
  await removeVoice(phone);
  await phone.page.evaluate(() => window.preview.services.localNotifications.setPermitted(false));
  await phone.configureSimulation({ hasSignal: false });
  await startProgramRide(phone, 'T1');
  await phone.advanceRide({ durationS: 40 });
  await captureScreen('programs-runner-warnings');
});

test('review with a comparison', async ({ phone, captureScreen }) => {
  const { account, horse } = await launchWithHorse(phone);
  const fields = { horseId: horse.id, classProgramId: 'T1' };
  await createGpsRide(account, {
    ...fields,
    startedAt: new Date(Date.now() - WEEK_MS).toISOString(),
    programRuns: [buildProgramRun({ fastSpeedMs: 6.6 })],
  });
  const session = await createGpsRide(account, { ...fields, programRuns: [buildProgramRun()] });
  await openReview(phone, session);
  await phone.getByText(/^\+1[.,]4$/).waitFor();
  await captureScreen('programs-review');
});

test('review of an incomplete indoor run, without a comparison', async ({
  phone,
  captureScreen,
}) => {
  const { account, horse } = await launchWithHorse(phone);
  const phases = [
    { phaseId: 'slowToMediumTolt', startS: 20, endS: 130, avgSpeedMs: null, speedStdDev: null },
    { phaseId: 'trot', startS: 130, endS: 174, avgSpeedMs: null, speedStdDev: null },
  ];
  const run = { classProgramId: 'V3', cueMode: 'timetable', isCompleted: false, phases };
  await phone.failRequests('/sessions/*/previous-program-runs');
  await openReview(phone, await createGpsRide(account, { horseId: horse.id, programRuns: [run] }));
  await captureScreen('programs-review-indoor');
});
