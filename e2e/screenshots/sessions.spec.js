import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { addHorseMember, createHorse } from '../support/horses';
import {
  chooseSessionAction,
  createGpsRide,
  createManualSession,
  getSectionRow,
  scrollToHeading,
  VARIED_LEGS,
} from '../support/sessions';

const LONG_NAME = 'Hrafnhildur-Sóldís Þórunnardóttir frá Syðri-Gegnishólum';
const UNKNOWN_ID = '99999999-9999-4999-8999-999999999999';

async function arrangeSession(createSession, { horseFields, ...fields } = {}) {
  const account = await createAccount();
  const horse = await createHorse(account, horseFields);
  const session = await createSession(account, { horseId: horse.id, ...fields });
  return { account, path: `sessions/${session.id}` };
}

async function openSession(phone, { account, path }) {
  await phone.launch(account);
  await phone.openLink(path);
}

test('demo ride', async ({ phone, captureScreen }) => {
  const account = await signInToDemoAccount();
  const { items } = await account.api.get(`/users/${account.id}/sessions`);
  const ride = items.find(session => session.routePreview && session.photos.length > 0);
  await openSession(phone, { account, path: `sessions/${ride.id}` });
  await phone.getByRole('img', phone.t('sessions.speed.chart')).waitFor();
  await captureScreen('sessions-detail');

  await scrollToHeading(phone, 'sessions.speed.title');
  await captureScreen('sessions-detail-speed');

  await chooseSessionAction(phone, phone.t('common.edit'));
  await captureScreen('sessions-edit');

  await phone.pressButton(phone.t('sessions.riders.add'));
  await phone.page.getByRole('checkbox').first().click();
  await captureScreen('sessions-rider-search');

  await phone.fillField(phone.t('sessions.riders.search'), 'zzz');
  await phone.getByText(phone.t('sessions.riders.noMatch.title')).waitFor();
  await captureScreen('sessions-rider-search-empty');
});

test('author actions', async ({ phone, captureScreen }) => {
  await openSession(phone, await arrangeSession(createGpsRide, { legs: VARIED_LEGS }));
  await getSectionRow(phone, 2).click();
  await phone.chooseOption(phone.t('common.gaits.trot'));
  await captureScreen('sessions-correction');

  await phone.pressButton(phone.t('sessions.correction.save'));
  await scrollToHeading(phone, 'sessions.sections.title');
  await captureScreen('sessions-detail-sections');

  await phone.pressButton(phone.t('common.moreActions'));
  await captureScreen('sessions-menu');

  await phone.pressButton(phone.t('sessions.delete.action'));
  await captureScreen('sessions-delete');

  await phone.pressButton(phone.t('common.cancel'));
  await chooseSessionAction(phone, phone.t('sessions.visibility.change'));
  await captureScreen('sessions-visibility');
});

test('six-hour ride with a long name', async ({ phone, captureScreen }) => {
  const speedsMs = [1.5, 3.4, 1.6, 4, 6, 1.4, 3.1];
  const legs = Array.from({ length: 360 }, (_, index) => ({
    durationS: 60,
    speedMs: speedsMs[index % speedsMs.length],
  }));
  const horseFields = { name: LONG_NAME };
  await openSession(phone, await arrangeSession(createGpsRide, { legs, horseFields }));
  await phone.getByRole('img', phone.t('sessions.speed.chart')).waitFor();
  await captureScreen('sessions-detail-long');

  await scrollToHeading(phone, 'sessions.speed.title');
  await captureScreen('sessions-detail-long-speed');
});

test('ride of another rider', async ({ phone, captureScreen }) => {
  const { path } = await arrangeSession(createGpsRide, { legs: VARIED_LEGS, visibility: 'public' });
  await openSession(phone, { account: await createAccount(), path });
  await phone.getByText(phone.t('sessions.detail.trimmed')).scrollIntoViewIfNeeded();
  await captureScreen('sessions-detail-trimmed');

  await phone.pressButton(phone.t('sessions.detail.openMap'));
  await captureScreen('sessions-map');
});

test('manual session', async ({ phone, captureScreen }) => {
  const notes = 'Tömkörning på volten. Lyhörd och avspänd i båda varven.';
  const fields = { type: 'groundwork', durationS: 1800, distanceM: 0, notes };
  await openSession(phone, await arrangeSession(createManualSession, fields));
  await phone.getByText(notes).waitFor();
  await captureScreen('sessions-detail-manual');

  await phone.setOnline(false);
  await captureScreen('sessions-detail-offline');
});

test('ride without a track', async ({ phone, captureScreen }) => {
  await openSession(phone, await arrangeSession(createGpsRide, { track: null, distanceM: 0 }));
  await phone.getByText(phone.t('sessions.detail.noTrack')).waitFor();
  await captureScreen('sessions-detail-no-track');
});

test('track that fails to load', async ({ phone, captureScreen }) => {
  await phone.failRequests('/sessions/*/track');
  await openSession(phone, await arrangeSession(createGpsRide));
  await phone.getByText(phone.t('sessions.speed.unavailable')).waitFor();
  await scrollToHeading(phone, 'sessions.speed.title');
  await captureScreen('sessions-detail-track-error');
});

test("fellow rider's ride offline", async ({ phone, captureScreen }) => {
  const [owner, member] = await Promise.all([createAccount(), createAccount()]);
  const horse = await createHorse(owner);
  await addHorseMember({ owner, horse, member, role: 'rider' });
  const ride = await createGpsRide(member, { horseId: horse.id, legs: VARIED_LEGS });
  await phone.launch(owner);
  await phone.waitUntilCached(ride.id);
  await phone.setOnline(false);
  await phone.openLink(`sessions/${ride.id}`);
  await phone.getByText(phone.t('sessions.detail.partial')).scrollIntoViewIfNeeded();
  await captureScreen('sessions-detail-partial');
});

test('missing, failing and loading session', async ({ phone, captureScreen }) => {
  const { path } = await arrangeSession(createManualSession, { visibility: 'public' });
  await openSession(phone, { account: await createAccount(), path: `sessions/${UNKNOWN_ID}` });
  await phone.getByText(phone.t('common.errorStates.notFound.title')).waitFor();
  await captureScreen('sessions-detail-removed');

  await phone.failRequests('/sessions/*');
  await phone.openLink(`sessions/${UNKNOWN_ID}`);
  await phone.getByText(phone.t('common.errorStates.failure.title')).waitFor();
  await captureScreen('sessions-detail-error');

  await phone.stallRequests('/sessions/*');
  await phone.openLink(path);
  await captureScreen('sessions-detail-loading', { isLoading: true });
});
