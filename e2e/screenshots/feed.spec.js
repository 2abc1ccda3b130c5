import { createAccount, signInToDemoAccount } from '../support/accounts';
import {
  createComment,
  createEarlierComment,
  createPost,
  getCards,
  scrollToCard,
} from '../support/feed';
import { test } from '../support/fixtures';
import { createHorse } from '../support/horses';
import { pickPhotos, waitForPickedPhoto } from '../support/photos';
import { createGpsRide } from '../support/sessions';

const UNKNOWN_ITEM_PATH = 'feed/items/77777777-7777-4777-8777-777777777777';

test('feed cards', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const account = await signInToDemoAccount('elin');
  await phone.launch(account);
  await captureScreen('feed-top');
  await phone.page.getByRole('button', { expanded: false }).click();
  await captureScreen('feed-top-tag-prompt');

  await scrollToCard(phone, t('common.gaits.walk'));
  await captureScreen('feed-card-ride');

  const { items } = await account.api.get('/feed', { params: { limit: 100 } });
  for (const [name, isExample] of [
    ['post', item => item.post?.photos.length > 1],
    ['event', item => item.post?.event],
    ['result', item => item.result],
    ['assessment', item => item.assessment],
    ['award', item => item.award],
    ['manual', item => item.session?.source === 'manual'],
  ]) {
    await phone.openLink(`feed/items/${items.find(isExample).id}`);
    await captureScreen(`feed-card-${name}`);
  }
});

test('feed item', async ({ phone, captureScreen }) => {
  const { page, t } = phone;
  const account = await signInToDemoAccount('elin');
  const { items } = await account.api.get('/feed');
  const findMostCommented = kind =>
    items
      .filter(item => item[kind])
      .sort((first, second) => second.commentCount - first.commentCount)[0];
  await phone.launch(account);

  await phone.openLink(`feed/items/${findMostCommented('post').id}`);
  await captureScreen('feed-item');
  await phone.openLink(`feed/items/${findMostCommented('post').id}/likes`);
  await captureScreen('feed-item-likers');
  await phone.openLink(`sessions/${findMostCommented('session').id}`);
  const commentButton = page.getByRole('button', { name: `${t('feed.comments.action')},` });
  await commentButton.evaluate(element => element.scrollIntoView({ block: 'center' }));
  await captureScreen('feed-item-session');
  await commentButton.click();
  await page.getByRole('textbox').waitFor();
  await captureScreen('feed-item-comments');
  await phone.openLink(UNKNOWN_ITEM_PATH);
  await captureScreen('feed-item-removed');
});

test('feed with long content', async ({ phone, captureScreen }) => {
  const { t } = phone;
  const displayName = 'Aðalheiður Sigurbjörnsdóttir Hammarskiöld';
  const [account, rider] = await Promise.all([
    createAccount({ language: phone.language }),
    createAccount({ displayName }),
  ]);
  const horse = await createHorse(rider, { name: 'Hrafnfaxi-Sólargeisli frá Syðri-Gegnishólum' });
  await account.api.put(`/users/${rider.id}/follow`);
  const post = await createPost(account, {
    text: 'Vi red längs sjön i gryningen. '.repeat(14),
    taggedUserIds: [rider.id],
    taggedHorseIds: [horse.id],
  });
  await createComment(rider, post, 'Den rundan måste du visa mig någon dag. '.repeat(3));
  const legs = [
    { durationS: 40, speedMs: 1.5 },
    { durationS: 30, speedMs: 3.4 },
  ];
  const ride = await createGpsRide(rider, { horseId: horse.id, legs });
  await phone.launch(account);
  await captureScreen('feed-long');

  await getCards(phone)
    .first()
    .getByRole('button', { name: t('common.moreActions') })
    .click();
  await captureScreen('feed-long-menu');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await phone.openLink(`feed/items/${ride.id}`);
  await captureScreen('feed-item-no-comments');
  await phone.openLink(`feed/items/${ride.id}/likes`);
  await captureScreen('feed-item-no-likers');
  await phone.openLink(`feed/items/${post.id}?anchor=comments`);
  await phone.pressButton(t('feed.comments.menu', { name: displayName }));
  await captureScreen('feed-long-comment-menu');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: t('common.close') })
    .click();
  await phone.setOnline(false);
  await phone.fillField(t('feed.comments.write'), 'Gärna på söndag!');
  await phone.pressButton(t('feed.comments.send'));
  await phone.getByText(t('errors.network')).waitFor();
  await captureScreen('feed-long-comment-offline');
});

test('many comments', async ({ phone, captureScreen }) => {
  const account = await createAccount({ language: phone.language });
  const post = await createPost(account);
  await createEarlierComment(account, post, 'Först!');
  await phone.launch(account);
  await phone.openLink(`feed/items/${post.id}`);
  await phone.fillField(
    phone.t('feed.comments.write'),
    'Vi ses vid ovalbanan på söndag. '.repeat(3),
  );
  await captureScreen('feed-item-earlier-comments');
});

test('compose', async ({ phone, captureScreen }) => {
  const { page, t } = phone;
  await phone.launch(await signInToDemoAccount('elin'));
  await phone.pressButton(t('feed.compose.title'));
  await captureScreen('feed-compose');
  await phone.pressButton(t('feed.compose.publish'));
  await captureScreen('feed-compose-invalid');

  await phone.fillField(
    t('feed.compose.text'),
    'Första snön och en pigg häst. Bättre blir det inte!',
  );
  await pickPhotos(phone, 3);
  await waitForPickedPhoto(phone, 3);
  await phone.pressButton(t('feed.compose.searchHorse'));
  await captureScreen('feed-compose-horse-search');
  await page.getByRole('dialog').getByRole('button', { name: 'Vindur' }).click();
  await phone.getByText(t('events.picker.title')).click();
  await captureScreen('feed-compose-event-picker');
  await phone.pressButton(/Töltträning på ovalbanan/);
  await phone.getByText('Töltträning på ovalbanan').evaluate(element => element.scrollIntoView());
  await captureScreen('feed-compose-filled');
  await phone.setOnline(false);
  await phone.pressButton(t('feed.compose.publish'));
  await phone.getByText(t('errors.network')).waitFor();
  await captureScreen('feed-compose-offline');
});

test('feed of a new rider', async ({ phone, captureScreen }) => {
  const account = await createAccount({ language: phone.language });
  await createHorse(account);
  await phone.launch(account);
  await captureScreen('feed-state-empty');

  await phone.waitUntilCached('Hrafna');
  await phone.setOnline(false);
  await phone.openLink('quick-log');
  await phone.pressButton(phone.t('sessions.quickLog.save'));
  await phone.openLink('feed');
  await getCards(phone).waitFor();
  await captureScreen('feed-state-unsent');
});

for (const [name, link, apiPath] of [
  ['feed-state', 'feed', '/feed'],
  ['feed-item', UNKNOWN_ITEM_PATH, `/${UNKNOWN_ITEM_PATH}`],
]) {
  test(`${name} loading and error`, async ({ phone, captureScreen }) => {
    await phone.stallRequests(apiPath);
    await phone.launch(await createAccount({ language: phone.language }));
    await phone.openLink(link);
    await captureScreen(`${name}-loading`, { isLoading: true });

    await phone.failRequests(apiPath);
    await phone.restart();
    await phone.page.getByRole('tab').first().waitFor();
    await phone.openLink(link);
    await captureScreen(`${name}-error`);
  });
}
