import { screen } from '@testing-library/react-native';

import { buildErrorReply } from '../../../test/createFakeApi';
import { buildSession, SESSION_ID } from '../../../test/factories/sessions';
import { buildUser } from '../../../test/factories/users';
import { buildFixes } from '../../../test/recording/buildFixes';
import { renderApp } from '../../../test/renderApp';
import { waitForRequestBody } from '../../../test/waitForRequestBody';
import { buildGaitRuns } from '../../recording/gaitRuns';
import { measureFixSegments } from '../../recording/measurement';

const SESSION_PATH = `sessions/${SESSION_ID}`;
const CORRECTION_ROUTE = `PATCH /${SESSION_PATH}/sections`;
const LEGS = [5, 1.5, 5.2, 1.5, 7.5].map(speedMs => ({ speedMs, durationS: 60 }));

function openRide({ isTrimmed = false, ...fields } = {}) {
  const { track, ...measured } = measureFixSegments([buildFixes(LEGS)]).result;
  const gaitRuns = buildGaitRuns(measured.sections);
  return renderApp({
    path: SESSION_PATH,
    handlers: {
      [`GET /${SESSION_PATH}`]: buildSession({ source: 'gps', gaitRuns, ...measured, ...fields }),
      [`GET /${SESSION_PATH}/track`]: { ...track, isTrimmed },
    },
  });
}

async function chooseToltForFirstSection() {
  const app = await openRide();
  await app.user.press(await screen.findByLabelText(/^Avsnitt 1, Galopp/));
  await app.user.press(screen.getByRole('radio', { name: 'Tölt' }));
  return app;
}

test('corrects a slow canter to a fast tölt', async () => {
  const { fakeApi, user } = await chooseToltForFirstSection();

  await user.press(screen.getByRole('button', { name: 'Spara rättning' }));

  expect(await waitForRequestBody(fakeApi, CORRECTION_ROUTE)).toEqual({
    sections: [{ idx: 0, gait: 'tolt', tempo: 'fast' }],
  });
});

test('corrects the sections of a similar speed on request', async () => {
  const { fakeApi, user } = await chooseToltForFirstSection();

  await user.press(screen.getByRole('switch', { name: /Rätta även ett liknande avsnitt/ }));
  await user.press(screen.getByRole('button', { name: 'Spara rättning' }));

  const { sections } = await waitForRequestBody(fakeApi, CORRECTION_ROUTE);
  expect(sections.map(({ idx }) => idx)).toEqual([0, 2]);
});

test('gives another rider no button to correct a section', async () => {
  await openRide({ rider: buildUser({ id: 'another-rider' }) });

  await screen.findByLabelText(/^Avsnitt 1/);
  expect(screen.queryByRole('button', { name: /^Avsnitt 1/ })).toBeNull();
});

test('explains a trimmed route', async () => {
  await openRide({ isTrimmed: true });

  expect(await screen.findByText(/Ruttens start och slut är dolda/)).toBeOnTheScreen();
});

test('shows a hidden session as removed or private', async () => {
  await renderApp({
    path: SESSION_PATH,
    handlers: { [`GET /${SESSION_PATH}`]: buildErrorReply(404, 'not_found') },
  });

  expect(await screen.findByText('Borttaget eller privat')).toBeOnTheScreen();
});
