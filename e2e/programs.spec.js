import { expect, test } from './support/fixtures';
import {
  chooseProgram,
  openProgramPicker,
  rideUntilCue,
  startProgramRide,
} from './support/programs';
import { endRide, launchWithHorse } from './support/record';

async function rideT1(phone) {
  await startProgramRide(phone, 'T1');
  await phone.pressButton('Starta programmet');
  await rideUntilCue(phone, 'hold');
  await phone.advanceRide({ durationS: 18 });
  await phone.pressButton('Varv bytt – fortsätt');
  await rideUntilCue(phone, 'finish');
}

test('a T1 is announced through its hold', async ({ phone }) => {
  await launchWithHorse(phone);

  await rideT1(phone);

  expect(await phone.page.evaluate(() => window.preview.services.textToSpeech.spokenTexts)).toEqual(
    [
      'Programmet börjar om 15 sekunder.',
      'Nästa: arbetstempo tölt.',
      'Arbetstempo tölt.',
      'Sakta av till skritt och byt varv.',
      'Skritta till mitten av kortsidan.',
      'Nästa: tempoväxlingar.',
      'Tölt med tempoväxlingar.',
      'Långsida, öka.',
      'Kortsida, sakta av.',
      'Långsida, öka.',
      'Kortsida, sakta av. Nästa: ökad tölt.',
      'Ökad tölt.',
      'Programmet är slut. Sakta av till skritt.',
    ],
  );
});

test('a saved T1 is reviewed and counts in the week', async ({ phone }) => {
  const { account, horse } = await launchWithHorse(phone);
  await rideT1(phone);

  await endRide(phone);
  await phone.page.getByRole('button', { name: /^Spara/ }).click();

  await expect(phone.getByText('Genomfört')).toBeVisible();
  await expect
    .poll(() => account.api.get(`/horses/${horse.id}/weekly-statistics?weekCount=1`))
    .toMatchObject({ weeks: [{ classProgramCount: 1 }] });
});

test('the picker remembers its choices after a restart', async ({ phone }) => {
  await launchWithHorse(phone);
  await openProgramPicker(phone);
  await phone.fillField('Ovalbanans längd', '200');
  await chooseProgram(phone, 'V1');
  await phone.getByText('Ovalbana 200 m · 5 moment').waitFor();

  await phone.restart();
  await phone.openTab('Record');
  await phone.chooseOption(phone.t('record.setup.modes.program'));

  await expect(phone.getByText('Ovalbana 200 m · 5 moment')).toBeVisible();
});
