import { act, screen } from '@testing-library/react-native';

import { buildHorse } from '../factories/horses';
import { renderApp } from '../renderApp';
import { buildFix } from './buildFixes';

/** Renders the app on the Record tab, for a rider with `horses`. Takes the options of `renderApp`. */
export async function renderRideApp({ horses = [buildHorse()], handlers, ...options } = {}) {
  const app = await renderApp({
    path: 'record',
    handlers: { 'GET /horses': { items: horses }, ...handlers },
    ...options,
  });
  const { clock, geolocation } = app.services;
  let northM = 0;
  return {
    ...app,
    getRideState: app.userRuntime.recorder.store.getState,
    pressButton: async name => app.user.press(await screen.findByRole('button', { name })),
    simulateRiding: ({ durationS, speedMs = 3, ...fields }) =>
      act(async () => {
        for (let second = 0; second < durationS; second += 1) {
          clock.advance(1000);
          northM += speedMs;
          geolocation.emitFix(buildFix({ northM, speedMs, timestampMs: clock.now(), ...fields }));
        }
      }),
  };
}
