import { createAccount } from './support/accounts';
import {
  createOwnerAndFollower,
  createTreatCache,
  HINT,
  launchWithStoppedClock,
  LEG_TO_CACHE,
  TRAIL_POINT,
} from './support/caches';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';
import { launchWithHorse, startRide } from './support/record';

const listCaches = async account => (await account.api.get('/caches')).items;

const readAlerts = phone =>
  phone.page.evaluate(() => {
    const { textToSpeech, vibration } = window.preview.services;
    return { spokenTexts: textToSpeech.spokenTexts, vibrationCount: vibration.playedCues.length };
  });

test(
  'a follower sees a circle and no pin, and gets one alert on riding through it',
  { tag: '@acceptance-10' },
  async ({ phone, openPhone }) => {
    const { owner, follower } = await createOwnerAndFollower();
    await createHorse(owner);
    const ownerPhone = await openPhone();
    await launchWithStoppedClock(ownerPhone, owner);
    await startRide(ownerPhone);
    await ownerPhone.advanceRide(LEG_TO_CACHE);
    await ownerPhone.pressButton('Göm godis här');
    await ownerPhone.fillField('Ledtråd', HINT);
    await ownerPhone.pressButton('Göm godiset');
    await expect.poll(() => listCaches(follower)).toHaveLength(1);

    await launchWithStoppedClock(phone, follower);
    await phone.openLink('treat-caches');
    await expect(phone.page.locator('[data-circle]')).toHaveCount(1);
    await expect(phone.page.locator('[data-marker]')).toHaveCount(0);

    await startRide(phone);
    await phone.advanceRide(LEG_TO_CACHE);
    await expect(phone.getByText('Godis i närheten!')).toBeVisible();
    await phone.advanceRide(LEG_TO_CACHE);
    await expect(phone.getByText('Godis i närheten!')).toBeHidden();
    expect(await readAlerts(phone)).toEqual({
      spokenTexts: ['Sara Nyberg har gömt godis i närheten.'],
      vibrationCount: 1,
    });
  },
);

test('a find made after an offline start notifies the owner on reconnect', async ({ phone }) => {
  const { owner, follower } = await createOwnerAndFollower();
  await createTreatCache(owner);
  await phone.launch(follower);
  await phone.waitUntilCached(HINT);
  await phone.waitUntilCached('Hrafna');
  await phone.setOnline(false);
  await phone.restart();
  await startRide(phone);
  await phone.configureSimulation({ clockRate: 0 });

  await phone.advanceRide(LEG_TO_CACHE);
  await phone.pressButton('Hittad');
  await expect(
    phone.getByText('Hittad! Sara Nyberg får veta det när du har täckning.'),
  ).toBeVisible();
  await phone.setOnline(true);

  await expect
    .poll(async () => (await owner.api.get('/notifications')).items.map(({ title }) => title))
    .toContain('Tove Ek hittade din godisgömma');
});

test('a cache hidden offline is sent with the position of the press', async ({ phone }) => {
  const { account } = await launchWithHorse(phone);
  await startRide(phone);
  await phone.setOnline(false);
  await phone.advanceRide(LEG_TO_CACHE);

  await phone.pressButton('Göm godis här');
  await phone.advanceRide(LEG_TO_CACHE);
  await phone.pressButton('Göm godiset');
  await phone.setOnline(true);

  const point = {
    lat: expect.closeTo(TRAIL_POINT.lat, 3),
    lng: expect.closeTo(TRAIL_POINT.lng, 3),
  };
  await expect.poll(() => listCaches(account)).toMatchObject([{ point }]);
});

test('a cache is hidden by picking on the map', async ({ phone }) => {
  const account = await createAccount();
  await phone.launch(account);
  await phone.openLink('treat-caches');

  await phone.pressButton('Göm godis');
  await phone.getByRole('img', 'Karta där du väljer plats').click();
  await phone.pressButton('Fortsätt');
  await phone.fillField('Ledtråd', ' Vid bron ');
  await phone.chooseOption('300 m');
  await phone.pressButton('Göm godiset');

  await expect(phone.getByText('Din gömma')).toBeVisible();
  await expect.poll(() => listCaches(account)).toMatchObject([{ hint: 'Vid bron', radiusM: 300 }]);
});

test.describe('the owner', () => {
  async function openOwnCache(phone) {
    const account = await createAccount();
    const { id } = await createTreatCache(account);
    await phone.launch(account);
    await phone.openLink(`treat-caches?cacheId=${id}`);
    return account;
  }

  test('edits the hint', async ({ phone }) => {
    const account = await openOwnCache(phone);

    await phone.pressButton('Ändra ledtråd');
    await phone.fillField('Ledtråd', 'Under bron');
    await phone.pressButton('Spara');

    await expect.poll(() => listCaches(account)).toMatchObject([{ hint: 'Under bron' }]);
  });

  test('removes the cache', async ({ phone }) => {
    const account = await openOwnCache(phone);

    await phone.pressButton('Ta bort gömman');
    await phone.pressButton('Ta bort');

    await expect(phone.getByText('Inga godisgömmor än')).toBeVisible();
    await expect.poll(() => listCaches(account)).toEqual([]);
  });
});
