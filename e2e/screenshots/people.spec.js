import { createAccount, signInToDemoAccount } from '../support/accounts';
import { test } from '../support/fixtures';
import { createHorse } from '../support/horses';
import { blockRider, createStable, followRider, launchProfileSetup } from '../support/people';
import { pickPhotos } from '../support/photos';
import { scrollToHeading } from '../support/sessions';

const LONG_NAME = 'Aðalheiður Sigurbjörnsdóttir Hammarskiöld';

test('own profile', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const account = await signInToDemoAccount('elin');
  await phone.launch(account);
  await phone.openTab('Profile');
  await captureScreen('people-profile');
  await scrollToHeading(phone, 'people.diary.title');
  await captureScreen('people-profile-diary');
  await phone.pressButton(t('people.profile.edit'));
  await captureScreen('people-profile-edit');

  await phone.openLink(`riders/${account.id}/followers`);
  await captureScreen('people-followers');
  await phone.pressButton(t('people.followers.remove.namedLabel', { name: 'Karin Berg' }));
  await captureScreen('people-followers-remove');
  await phone.pressButton(t('common.cancel'));
  await phone.openLink(`riders/${account.id}/following`);
  await captureScreen('people-following');
  await phone.chooseOption(t('people.kinds.horses'));
  await phone.page.getByRole('button', { name: /^Freyja/ }).click();
  await captureScreen('people-horse-follow');
  await phone.pressButton(t('people.followers.count', { count: 1 }));
  await captureScreen('people-horse-followers');
});

test('another rider', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.openLink(`riders/${(await signInToDemoAccount('sara')).id}`);
  await captureScreen('people-rider');
  await phone.pressButton(t('common.moreActions'));
  await captureScreen('people-rider-menu');
  await phone.pressButton(t('people.block.action', { name: 'Sara Nyberg' }));
  await captureScreen('people-rider-block');
  await phone.pressButton(t('common.cancel'));

  await phone.pressButton(t('common.moreActions'));
  await phone.pressButton(t('people.report.titles.user'));
  await phone.pressButton(t('people.report.submit'));
  await captureScreen('people-report-error');
  await phone.chooseOption(t('people.report.reasons.spam'));
  await captureScreen('people-report');
});

test('search and stables', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.openLink('stables');
  await captureScreen('people-stable-own');
  await phone.pressButton(t('people.stables.leave.action'));
  await captureScreen('people-stable-leave');
  await phone.pressButton(t('common.cancel'));

  await phone.openLink('search');
  await captureScreen('people-search-riders');
  await phone.chooseOption(t('people.kinds.horses'));
  await captureScreen('people-search-horses');
  await phone.fillField(t('people.search.horses.field'), 'uppland');
  await phone.getByText(t('people.search.horses.noMatch.title')).waitFor();
  await captureScreen('people-search-no-match');
  await phone.chooseOption(t('people.kinds.stables'));
  await captureScreen('people-search-stables');
  await phone.getByText('Ekbackens stall').click();
  await captureScreen('people-stable-other');

  await phone.pressButton(t('common.back'));
  await phone.setOnline(false);
  await phone.chooseOption(t('people.kinds.riders'));
  await captureScreen('people-search-offline');
});

test('profile setup', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await launchProfileSetup(phone);
  await phone.getByRole('heading', t('people.setup.title')).waitFor();
  await captureScreen('people-setup');

  await pickPhotos(phone, 1, 'photos.addPhoto');
  await phone.pressButton(t('people.setup.submit'));
  await captureScreen('people-setup-error');
  await phone.getByText(t('people.form.chooseStable')).click();
  await captureScreen('people-setup-stable-picker');
  await phone.pressButton(t('people.stables.create.open'));
  await phone.pressButton(t('people.stables.create.submit'));
  await captureScreen('people-setup-stable-create');
});

test('a new account', async ({ phone, captureScreen }) => {
  const account = await createAccount({ language: phone.language });
  await phone.launch(account);
  for (const [name, link] of [
    ['profile', 'profile'],
    ['followers', `riders/${account.id}/followers`],
    ['following', `riders/${account.id}/following`],
    ['search', 'search'],
    ['stable', 'stables'],
    ['blocked', 'settings/blocked'],
  ]) {
    await phone.openLink(link);
    await captureScreen(`people-empty-${name}`);
  }
});

test('long names', async ({ phone, captureScreen }) => {
  const account = await createAccount({ language: phone.language });
  const rider = await createAccount({ displayName: LONG_NAME });
  const blockedRider = await createAccount({ displayName: LONG_NAME });
  await createStable([account, rider], {
    name: 'Islandshästcenter Södra Ljunghedens gård',
    region: 'Västra Götaland',
  });
  await createHorse(rider, { name: 'Hrafnfaxi frá Syðri-Gegnishólum' });
  await followRider(rider, account);
  await blockRider(account, blockedRider);
  await phone.launch(account);

  await phone.openLink(`riders/${rider.id}`);
  await captureScreen('people-long-rider');
  await phone.openLink('stables');
  await captureScreen('people-long-stable');
  await phone.openLink('settings/blocked');
  await captureScreen('people-long-blocked');
  await phone.openLink(`riders/${blockedRider.id}`);
  await captureScreen('people-rider-hidden');
});

test('offline profile with an unsent session', async ({ phone, captureScreen }) => {
  const account = await createAccount({ language: phone.language });
  await createHorse(account);
  await phone.launch(account);
  await phone.openTab('Profile');
  await phone.pressButton(phone.t('people.diary.logSession'));
  await phone.setOnline(false);
  await phone.getByRole('button', /^(Spara|Save)/).click();
  await phone.getByText(phone.t('sync.banner.offline')).scrollIntoViewIfNeeded();
  await captureScreen('people-profile-offline');
  await phone.getByText(phone.t('sessions.syncStatus.pending')).scrollIntoViewIfNeeded();
  await captureScreen('people-profile-offline-diary');
});

for (const [state, interceptName] of [
  ['loading', 'stallRequests'],
  ['error', 'failRequests'],
]) {
  test(`people ${state}`, async ({ phone, captureScreen }) => {
    const rider = await signInToDemoAccount('sara');
    for (const path of ['/users/**', '/users?*', '/stables/**', '/me/blocks']) {
      await phone[interceptName](path);
    }
    await phone.launch(await signInToDemoAccount('elin'));
    for (const [name, link] of [
      ['profile', 'profile'],
      ['rider', `riders/${rider.id}`],
      ['followers', `riders/${rider.id}/followers`],
      ['search', 'search'],
      ['stable', 'stables'],
      ['blocked', 'settings/blocked'],
    ]) {
      await phone.openLink(link);
      await captureScreen(`people-${state}-${name}`, { isLoading: state === 'loading' });
    }
  });
}
