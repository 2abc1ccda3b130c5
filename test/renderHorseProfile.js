import { screen } from '@testing-library/react-native';

import { buildHorse } from './factories/horses';
import { renderApp } from './renderApp';

/** Renders the app on the profile of `horse`, which has no sessions or merits unless `handlers` add some. */
export async function renderHorseProfile({
  horse = buildHorse(),
  tab = 'overview',
  handlers,
} = {}) {
  const path = `/horses/${horse.id}`;
  const app = await renderApp({
    path: `horses/${horse.id}?tab=${tab}`,
    handlers: {
      'GET /horses': { items: horse.role ? [horse] : [] },
      [`GET ${path}`]: horse,
      [`GET ${path}/sessions`]: { items: [], nextCursor: null },
      [`GET ${path}/results`]: { items: [] },
      [`GET ${path}/assessments`]: { items: [] },
      ...handlers,
    },
  });
  await screen.findByRole('heading', { name: horse.name });
  return {
    ...app,
    pressButton: async name => app.user.press(await screen.findByRole('button', { name })),
  };
}
