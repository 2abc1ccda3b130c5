import { randomUUID } from 'node:crypto';

import { signInToDemoAccount } from '../support/accounts';
import { API_URL } from '../support/addresses';
import { test } from '../support/fixtures';
import { createRiderWithContacts, startScriptedShare, toggleContact } from '../support/live';
import { launchConnected } from '../support/notifications';
import { launchWithHorse, rideLegs, startRide, waitUntilJournaled } from '../support/record';

const LONG_NAME = 'Þórdís Aðalheiður Guðmundsdóttir';
const LAST_POSITION = { lat: 59.92461, lng: 17.53982, distanceM: 6120, durationS: 2537 };

const getShareSwitch = phone => phone.page.getByRole('switch', { name: phone.t('live.share') });

/** Leaves the phone on the set-up, with sharing turned on for one contact. */
async function launchSharingRider(phone) {
  const { rider, contacts } = await createRiderWithContacts({
    contactNames: ['Maja Lund'],
    language: phone.language,
  });
  await phone.launch(rider);
  await phone.openTab('Record');
  await getShareSwitch(phone).click();
  await toggleContact(phone, 'Maja Lund');
  await phone.pressButton(phone.t('live.sheet.start'));
  return { rider, contacts };
}

async function launchViewer(phone) {
  const { rider, contacts } = await createRiderWithContacts({
    riderName: LONG_NAME,
    contactNames: ['Maja Lund'],
    language: phone.language,
  });
  const share = await startScriptedShare({ page: phone.page, rider, viewer: contacts[0] });
  await launchConnected(phone, contacts[0]);
  return { ...share, viewer: contacts[0] };
}

test('the rider shares a ride', async ({ phone, openPhone, captureScreen }) => {
  const { t } = phone;
  const { rider, contacts } = await createRiderWithContacts({
    contactNames: ['Maja Lund', 'Oskar Sjöberg', LONG_NAME],
    language: phone.language,
  });
  await phone.launch(rider);
  await phone.openTab('Record');
  await getShareSwitch(phone).click();
  await toggleContact(phone, LONG_NAME);
  await toggleContact(phone, 'Maja Lund');
  await captureScreen('live-rider-contacts');
  await phone.pressButton(t('live.sheet.start'));
  await captureScreen('live-rider-setup');

  await startRide(phone);
  await rideLegs(phone);
  const viewerPhone = await openPhone();
  await viewerPhone.launch(contacts[0]);
  await viewerPhone.getByText(t('live.strip.live')).click();
  const pill = phone.getByText(t('live.pill.watched', { watcherCount: 1 }));
  await pill.waitFor();
  await captureScreen('live-rider-watched');
  await pill.click();
  await captureScreen('live-rider-viewers');
  await phone.page.getByRole('dialog').getByLabel(t('common.close')).click();

  await phone.configureSimulation({ hasSignal: false });
  await phone.advanceRide({ durationS: 31 });
  await phone.getByText(t('live.pill.noGps')).waitFor();
  await captureScreen('live-rider-no-gps');
  await phone.configureSimulation({ hasSignal: true });
  await phone.advanceRide({ durationS: 5 });
  await phone.setOnline(false);
  await phone.getByText(t('live.pill.failing')).waitFor();
  await captureScreen('live-rider-failing');

  await waitUntilJournaled(phone, { userId: rider.id, durationS: 150 });
  await phone.restart();
  await phone.getByText(t('live.notices.interrupted')).waitFor();
  await captureScreen('live-rider-interrupted');
});

test('a share that waits for the watch and then for the server', async ({
  phone,
  captureScreen,
}) => {
  await launchSharingRider(phone);
  await phone.configureSimulation({ clockRate: 0 });
  await phone.stallRequests('/live-shares/*');
  await phone.pressButton(phone.t('record.startFromWatch'));
  await rideLegs(phone, [{ durationS: 3, speedMs: 0 }]);
  await phone.getByText(phone.t('live.pill.ready')).waitFor();
  await captureScreen('live-rider-ready');

  await phone.pressButton(phone.t('record.start'));
  await phone.getByText(phone.t('live.pill.connecting')).waitFor();
  await captureScreen('live-rider-connecting');
});

test('the rider has no contacts', async ({ phone, captureScreen }) => {
  await launchWithHorse(phone);
  await startRide(phone);
  await phone.pressButton(phone.t('live.pill.off'));
  await captureScreen('live-rider-no-contacts');
});

test('a class program whose only viewer blocks the rider', async ({ phone, captureScreen }) => {
  const { rider, contacts } = await launchSharingRider(phone);
  await phone.chooseOption(phone.t('record.setup.modes.program'));
  await startRide(phone);
  await phone.getByText(phone.t('live.pill.live')).waitFor();
  await captureScreen('live-rider-program');

  await contacts[0].api.put(`/me/blocks/${rider.id}`);
  await phone.pressButton(phone.t('live.pill.noViewers'));
  await captureScreen('live-rider-no-viewers');
});

test('the demo ride', async ({ phone, captureScreen }) => {
  await phone.launch(await signInToDemoAccount());
  await phone.getByText(phone.t('live.strip.live')).click();
  await phone.getByText(phone.t('live.view.justNow')).waitFor();
  await captureScreen('live-view-demo');
});

test('the states of a ride', async ({ phone, captureScreen }) => {
  const { page, t } = phone;
  const { sessionId, sendPosition, endShare } = await launchViewer(phone);
  async function captureStatus(status, name = status) {
    await phone.getByText(t(`live.view.status.${status}`)).waitFor();
    await captureScreen(`live-view-${name}`);
  }

  await phone.openLink(`live/${sessionId}`);
  await captureStatus('waiting');
  for (let index = 12; index >= 0; index -= 1) {
    const lat = LAST_POSITION.lat - index * 0.0002 - Math.sin(index / 2) * 0.0005;
    await sendPosition({ ...LAST_POSITION, lat, lng: LAST_POSITION.lng - index * 0.0008 });
  }
  await captureStatus('riding');
  await sendPosition({ ...LAST_POSITION, isPaused: true });
  await captureStatus('paused');
  await sendPosition({ ...LAST_POSITION, ageMs: 120_000 });
  await captureStatus('gpsLost', 'gps-lost');
  await phone.setOnline(false);
  await captureStatus('disconnected');

  // The server's clock cannot be moved, so the silence is added to its response.
  const shareUrl = `${API_URL}/live-shares/${sessionId}`;
  await page.route(shareUrl, async route => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), silenceMs: 120_000 } });
  });
  await phone.setOnline(true);
  await captureStatus('signalLost', 'signal-lost');
  await page.unroute(shareUrl);

  await sendPosition({ ...LAST_POSITION, standstillS: 300 });
  await captureStatus('stationary', 'alert');
  await phone.pressButton(t('notifications.closeBanner'));
  await captureStatus('stationary');
  await phone.pressButton(t('common.back'));
  await phone.getByText(t('live.strip.standstill')).waitFor();
  await captureScreen('live-strip-standstill');

  await phone.getByText(t('live.strip.standstill')).click();
  await endShare('rideEnded');
  await phone.pressButton(t('notifications.closeBanner'));
  await captureScreen('live-view-ended');
});

test('a viewer whose phone refuses notifications', async ({ phone, captureScreen }) => {
  const { sessionId, sendPosition } = await launchViewer(phone);
  await sendPosition(LAST_POSITION);
  await phone.page.evaluate(() => window.preview.services.localNotifications.setPermitted(false));
  await phone.openLink(`live/${sessionId}`);
  await phone.getByText(phone.t('notifications.settings.denied')).scrollIntoViewIfNeeded();
  await captureScreen('live-view-permission');
});

test('a viewer who has turned live alerts off', async ({ phone, captureScreen }) => {
  const { sessionId, sendPosition, viewer } = await launchViewer(phone);
  await viewer.api.put('/me/notification-settings/liveRides', { isEnabled: false });
  await launchConnected(phone, viewer);
  await sendPosition(LAST_POSITION);
  await phone.openLink(`live/${sessionId}`);
  await phone.getByText(phone.t('live.view.alertsOff')).scrollIntoViewIfNeeded();
  await captureScreen('live-view-alerts-off');
});

test('a ride that has gone silent, in the feed', async ({ phone, captureScreen }) => {
  await phone.page.route(`${API_URL}/live-shares`, async route => {
    const response = await route.fetch();
    const { items } = await response.json();
    const json = { items: items.map(share => ({ ...share, alert: 'silence' })) };
    await route.fulfill({ response, json });
  });
  await launchViewer(phone);
  await phone.getByText(phone.t('live.strip.silence')).waitFor();
  await captureScreen('live-strip-silence');
  await phone.page.unrouteAll({ behavior: 'wait' });
});

test('a ride that cannot be shown', async ({ phone, captureScreen }) => {
  const { sessionId, endShare } = await launchViewer(phone);
  async function captureLink(name, titleKey, linkedId = randomUUID()) {
    await phone.openLink(`live/${linkedId}`);
    await phone.getByText(phone.t(titleKey)).waitFor();
    await captureScreen(`live-view-${name}`);
  }

  await endShare('stopped');
  await phone.pressButton(phone.t('notifications.closeBanner'));
  await captureLink('stopped', 'live.view.stopped.title', sessionId);
  await captureLink('unavailable', 'live.view.unavailable.title');
  await phone.failRequests('/live-shares/*');
  await captureLink('error', 'common.errorStates.failure.title');
  await phone.stallRequests('/live-shares/*');
  await phone.openLink(`live/${randomUUID()}`);
  await captureScreen('live-view-loading', { isLoading: true });
  await phone.setOnline(false);
  await captureLink('offline', 'common.errorStates.offline.title');
});
