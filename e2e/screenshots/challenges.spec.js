import { randomUUID } from 'node:crypto';

import { createAccount, signInToDemoAccount } from '../support/accounts';
import { createChallenge, tagCompanion } from '../support/challenges';
import { test } from '../support/fixtures';

test('challenges', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.openLink('challenges');
  await captureScreen('challenges-list');
  await phone.pressButton(/milen/);
  await captureScreen('challenges-detail');
  await phone.chooseOption(t('challenges.leaderboard.clubs.label'));
  await phone.getByText(t('events.organizer')).scrollIntoViewIfNeeded();
  await captureScreen('challenges-clubs');
  await phone.pressButton(t('common.moreActions'));
  await captureScreen('challenges-menu');
  await phone.pressButton(t('common.edit'));
  await captureScreen('challenges-form');
});

test('joining a challenge', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.openLink('challenges');
  await phone.chooseOption(t('challenges.scopes.open.label'));
  await captureScreen('challenges-open');
  await phone.setOnline(false);
  await captureScreen('challenges-offline');
  await phone.getByRole('button', t('challenges.join.action')).first().click();
  await captureScreen('challenges-join');
});

test('no challenges', async ({ phone, captureScreen }) => {
  const { t } = phone;
  await phone.launch(await createAccount({ language: phone.language }));
  await phone.openLink(`challenges/${randomUUID()}`);
  await captureScreen('challenges-removed');
  await phone.openLink('companion-tags');
  await captureScreen('challenges-tags-empty');
  await phone.pressButton(t('challenges.tags.openChallenges'));
  await captureScreen('challenges-empty');
  await phone.pressButton(t('challenges.form.newTitle'));
  await phone.fillField(t('challenges.form.goal'), '0');
  await phone.pressButton(t('challenges.create'));
  await captureScreen('challenges-form-errors');
});

test('long challenge names', async ({ phone, captureScreen }) => {
  const account = await createAccount({ language: phone.language });
  const title = 'Mellansvenska islandshästföreningarnas långa distansutmaning';
  const challengeId = await createChallenge(account, { title, goalKm: 12_000 });
  await tagCompanion(account, 'Aðalheiður Sigurbjörnsdóttir Hammarskiöld');
  await tagCompanion(account);
  await phone.launch(account);
  await phone.openLink('companion-tags');
  await captureScreen('challenges-tags');
  await phone.openLink(`challenges/${challengeId}`);
  await captureScreen('challenges-long-name');
});
