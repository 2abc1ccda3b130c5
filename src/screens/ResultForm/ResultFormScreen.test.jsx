import { screen } from '@testing-library/react-native';

import { HORSE_ID } from '../../../test/factories/horses';
import { buildResult } from '../../../test/factories/merits';
import { renderHorseProfile } from '../../../test/renderHorseProfile';

async function submitScore(text) {
  const result = buildResult();
  const { user, pressButton } = await renderHorseProfile({
    tab: 'merits',
    handlers: {
      [`GET /horses/${HORSE_ID}/results`]: { items: [result] },
      [`PUT /horses/${HORSE_ID}/results/${result.id}`]: ({ body }) => Object.assign(result, body),
    },
  });
  await pressButton(/T3/);
  await pressButton(/Vintertölten/);
  await user.paste(screen.getByLabelText('Poäng'), text);
  await pressButton('Spara');
}

test('shows an edited score in the history', async () => {
  await submitScore('6.5');

  expect(await screen.findByRole('group', { name: 'Bästa poäng 6,50' })).toBeOnTheScreen();
});

test.each([
  ['6,435', 'Skriv högst två decimaler.'],
  ['64,3', 'Ange ett värde mellan 0 och 10.'],
])('refuses the score %s', async (text, expectedMessage) => {
  await submitScore(text);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});
