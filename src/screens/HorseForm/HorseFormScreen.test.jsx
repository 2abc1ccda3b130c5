import { screen } from '@testing-library/react-native';

import { buildErrorReply, NETWORK_FAILURE } from '../../../test/createFakeApi';
import { renderHorseProfile } from '../../../test/renderHorseProfile';

test.each([
  ['Du är offline', NETWORK_FAILURE],
  ['Numret finns inte', buildErrorReply(404, 'not_found')],
  ['Stamboken svarar inte', buildErrorReply(503, 'studbook_unavailable')],
  ['inte kopplat till stamboken', buildErrorReply(503, 'studbook_not_configured')],
])('prefills the form from the ID and says "%s"', async (expectedReason, reply) => {
  const { user, pressButton } = await renderHorseProfile({
    handlers: { 'POST /horses/import': reply },
  });
  await pressButton('Redigera häst');
  await user.paste(screen.getByLabelText('FEIF-ID'), 'is1986186055');

  await pressButton('Hämta från stamboken');

  expect(await screen.findByText(expectedReason, { exact: false })).toBeOnTheScreen();
  expect(screen.getByLabelText('Födelseår')).toHaveDisplayValue('1986');
});

test('keeps the typed name when saving fails', async () => {
  const { user, pressButton } = await renderHorseProfile();
  await pressButton('Redigera häst');
  await user.paste(screen.getByLabelText('Namn'), 'Nótt');

  await pressButton('Spara');

  expect(await screen.findByText(/kräver internet/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Namn')).toHaveDisplayValue('Nótt');
});
