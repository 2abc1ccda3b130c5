import { act, screen } from '@testing-library/react-native';

import { buildAward } from '../../../test/factories/awards';
import { USER_ID } from '../../../test/factories/users';
import { renderRideApp } from '../../../test/recording/renderRideApp';
import { renderApp } from '../../../test/renderApp';
import { waitForRequestBody } from '../../../test/waitForRequestBody';

const TITLE = '2 nya utmärkelser';
const handlers = {
  [`GET /users/${USER_ID}/awards`]: {
    reached: [buildAward({ id: 'first' }), buildAward({ id: 'second', kind: 'sessions_25' })],
    locked: [],
    uncelebratedIds: ['first', 'second'],
  },
};

async function renderFinishedCelebration() {
  const app = await renderApp({ handlers });
  await screen.findByText(TITLE);
  await act(() => app.services.clock.advanceAsync(6000));
  return app;
}

test('reports all awards of one celebration', async () => {
  const { fakeApi } = await renderFinishedCelebration();

  expect(await waitForRequestBody(fakeApi, 'POST /awards/celebrated')).toEqual({
    awardIds: ['first', 'second'],
  });
});

test('hides after 6 s even if the report fails', async () => {
  await renderFinishedCelebration();

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});

test('hides when a ride starts', async () => {
  const { pressButton } = await renderRideApp({ handlers });
  await screen.findByText(TITLE);

  await pressButton('Starta');
  await screen.findByRole('button', { name: 'Pausa' });

  expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
});
