import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';

const SLOW_TOLT_LABEL = 'Tid i sekunder för arbetstempo tölt';

async function openPicker() {
  const { services, user, userRuntime } = await renderApp({ path: 'programs' });
  return {
    services,
    getSettings: userRuntime.programSettings.store.getState,
    chooseOption: async name => user.press(await screen.findByRole('radio', { name })),
    pressButton: async name => user.press(await screen.findByRole('button', { name })),
    fillField: async (label, text) =>
      fireEvent.changeText(await screen.findByLabelText(label), text),
  };
}

test('saves the order of V1', async () => {
  const { chooseOption, getSettings, pressButton } = await openPicker();

  await chooseOption('V1');
  await pressButton('Flytta upp trav');
  await pressButton('Välj V1 Fyrgång');

  expect(getSettings().optionsByClass.V1.phaseIds.slice(0, 2)).toEqual(['trot', 'slowTolt']);
});

test('keeps an edited duration while another class is viewed', async () => {
  const { chooseOption, fillField, getSettings, pressButton } = await openPicker();

  await chooseOption('T7');
  await fillField(SLOW_TOLT_LABEL, ' 90 ');
  await chooseOption('T3');
  await pressButton('Välj T3 Tölt');

  expect(getSettings().optionsByClass.T7.durationsS.slowTolt).toBe(90);
});

test('refuses an oval length outside the limits', async () => {
  const { fillField, pressButton } = await openPicker();

  await fillField('Ovalbanans längd', '25');
  await pressButton('Välj T1 Tölt');

  expect(await screen.findByText('Ange ett värde mellan 150 och 500.')).toBeOnTheScreen();
});

test('an invalid field that is hidden keeps its stored value', async () => {
  const { chooseOption, fillField, getSettings, pressButton } = await openPicker();

  await fillField('Ovalbanans längd', '25');
  await pressButton('Välj T1 Tölt');
  await chooseOption('T3');
  await pressButton('Välj T3 Tölt');

  expect(getSettings()).toMatchObject({ classProgramId: 'T3', ovalLengthM: 250 });
});

test('resets a class to its defaults', async () => {
  const { chooseOption, fillField, pressButton } = await openPicker();

  await chooseOption('T7');
  await fillField(SLOW_TOLT_LABEL, '90');
  await pressButton('Återställ grenen');

  expect(screen.getByLabelText(SLOW_TOLT_LABEL)).toHaveDisplayValue('130');
});

test('the sound test reports a missing voice', async () => {
  const { pressButton, services } = await openPicker();
  services.textToSpeech.setVoiceAvailable(false);

  await pressButton('Testa ljud och vibration');

  expect(await screen.findByText(/Telefonen saknar svensk röst/)).toBeOnTheScreen();
});
