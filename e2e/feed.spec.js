import { createAccount } from './support/accounts';
import { skipCelebrations } from './support/awards';
import { createEvent } from './support/events';
import {
  createComment,
  createEarlierComment,
  createPost,
  getCards,
  scrollToCard,
} from './support/feed';
import { expect, test } from './support/fixtures';
import { createHorse } from './support/horses';
import { launchConnected } from './support/notifications';
import { pickPhotos, waitForPickedPhoto } from './support/photos';
import { chooseSessionAction, createGpsRide } from './support/sessions';

async function createRiderWithFollower() {
  const [rider, follower] = await Promise.all([
    createAccount(),
    createAccount({ displayName: 'Liv Dahl' }),
  ]);
  await follower.api.put(`/users/${rider.id}/follow`);
  return { rider, follower, horse: await createHorse(rider) };
}

test(
  'a session set to private leaves the feed of a follower',
  { tag: '@acceptance-8' },
  async ({ phone, openPhone }) => {
    const { rider, follower, horse } = await createRiderWithFollower();
    await createGpsRide(rider, { horseId: horse.id, notes: 'Runt sjön' });
    await skipCelebrations(rider);
    const followerPhone = await openPhone();
    await followerPhone.launch(follower);
    await followerPhone.getByText('Runt sjön').waitFor();

    await phone.launch(rider);
    await phone.getByText('Runt sjön').click();
    await chooseSessionAction(phone, phone.t('sessions.visibility.change'));
    const response = phone.page.waitForResponse(/\/visibility$/);
    await phone.page.getByRole('radio', { name: 'Privat' }).click();
    await phone.pressButton('Spara');
    await response;
    await followerPhone.restart();

    await expect(followerPhone.getByText('Följ ryttare eller gå med i ett stall')).toBeVisible();
  },
);

test('tapping a ride opens that ride', async ({ phone }) => {
  const { rider, follower, horse } = await createRiderWithFollower();
  await createGpsRide(rider, { horseId: horse.id, notes: 'Runt sjön' });
  await createGpsRide(rider, { horseId: horse.id, notes: 'Över berget' });
  await phone.launch(follower);

  await phone.getByText('Runt sjön').click();

  await expect(phone.getByText(phone.t('sessions.detail.trimmed'))).toBeVisible();
  await expect(phone.getByText('Runt sjön')).toBeVisible();
});

test('a post reaches a follower with its photos and tags', async ({ phone }) => {
  const { rider, follower, horse } = await createRiderWithFollower();
  await phone.launch(rider);

  await phone.pressButton('Nytt inlägg');
  await phone.fillField('Text', 'Första snön!');
  await pickPhotos(phone, 2);
  await waitForPickedPhoto(phone, 2);
  await phone.getByRole('checkbox', 'Hrafna').click();
  await phone.pressButton('Publicera');

  await expect(getCards(phone)).toContainText('Första snön!');
  await expect
    .poll(async () => (await follower.api.get('/feed')).items[0].post)
    .toMatchObject({ photos: [{}, {}], taggedHorses: [{ id: horse.id }] });
});

test('the author edits a post', async ({ phone }) => {
  const author = await createAccount();
  await createPost(author);
  await phone.launch(author);

  await phone.pressButton('Fler val');
  await phone.pressButton('Redigera');
  await phone.fillField('Text', 'Hej allihop!');
  await phone.pressButton('Spara');

  await expect(getCards(phone)).toContainText(/redigerat.*Hej allihop!/);
});

test('the author deletes a post from its screen', async ({ phone }) => {
  const author = await createAccount();
  await createPost(author);
  await phone.launch(author);
  await phone.getByText('Hej stallet!').click();

  await phone.pressButton('Fler val');
  await phone.pressButton('Ta bort inlägget');
  await phone.pressButton('Ta bort');

  await expect(phone.getByText('Följ ryttare eller gå med i ett stall')).toBeVisible();
});

test('a like and a comment show in the feed after going back', async ({ phone }) => {
  const { rider, follower } = await createRiderWithFollower();
  await createPost(rider);
  await phone.launch(follower);
  await phone.pressButton('Kommentera');

  await phone.getByRole('checkbox', 'Gilla').click();
  await phone.fillField('Skriv en kommentar', 'Så fint!');
  await phone.pressButton('Skicka');
  await phone.getByRole('button', 'Fler val för kommentaren från Liv Dahl').waitFor();
  await phone.pressButton('Tillbaka');

  await expect(phone.getByRole('heading', 'Flöde')).toBeVisible();
  await expect(phone.getByRole('checkbox', 'Gilla, 1 gillning')).toBeChecked();
  await expect(phone.getByRole('button', 'Kommentera, 1 kommentar')).toBeVisible();
});

test('the author deletes a comment that a notification leads to', async ({ phone }) => {
  const { rider, follower } = await createRiderWithFollower();
  await createComment(follower, await createPost(rider), 'Så fint!');
  await phone.launch(rider);
  await phone.openLink('notifications');
  await phone.getByText('Liv Dahl kommenterade ditt inlägg').click();

  await phone.pressButton('Fler val för kommentaren från Liv Dahl');
  await phone.pressButton('Ta bort kommentaren');
  await phone.pressButton('Ta bort');

  await expect(phone.getByText(phone.t('feed.comments.empty'))).toBeVisible();
});

test('earlier comments are listed above the latest page', async ({ phone }) => {
  const author = await createAccount();
  const post = await createPost(author);
  await createEarlierComment(author, post, 'Först!');
  await phone.launch(author);
  await phone.openLink(`feed/items/${post.id}`);

  await phone.pressButton('Visa tidigare kommentarer');

  await expect(phone.getByText(/^(Först!|Så fint!)$/).first()).toHaveText('Först!');
});

test('a post opens the event that it links', async ({ phone }) => {
  const author = await createAccount();
  await createEvent(author, { title: 'Fackelritt' });
  await phone.launch(author);
  await phone.pressButton('Nytt inlägg');

  await phone.pressButton('Event: Länka ett event');
  await phone.chooseOption('Mina');
  await phone.pressButton(/Fackelritt/);
  await phone.pressButton('Publicera');
  await getCards(phone).getByText('Fackelritt').click();

  await expect(phone.getByRole('heading', 'Fackelritt')).toBeVisible();
});

test('scrolling loads the next page', async ({ phone }) => {
  const author = await createAccount();
  await createPost(author, { text: 'Äldsta inlägget' });
  await Promise.all(Array.from({ length: 20 }, () => createPost(author)));
  await phone.launch(author);

  await scrollToCard(phone, 'Äldsta inlägget');

  await expect(phone.getByText('Äldsta inlägget')).toBeVisible();
});

test('a like that arrives far down the feed shows after scrolling back up', async ({ phone }) => {
  const { rider, follower } = await createRiderWithFollower();
  const oldestPost = await createPost(rider, { text: 'Äldsta inlägget' });
  await Promise.all(Array.from({ length: 30 }, () => createPost(rider)));
  const newestPost = await createPost(rider, { text: 'Nyaste inlägget' });
  const getLikedCard = text =>
    getCards(phone).filter({
      hasText: text,
      has: phone.getByRole('checkbox', 'Gilla, 1 gillning'),
    });
  await launchConnected(phone, rider);
  await scrollToCard(phone, 'Äldsta inlägget');
  await follower.api.put(`/feed/items/${newestPost.id}/like`);
  await follower.api.put(`/feed/items/${oldestPost.id}/like`);
  await getLikedCard('Äldsta inlägget').waitFor();

  await phone.openTab('Feed');

  await expect(getLikedCard('Nyaste inlägget')).toBeInViewport();
});

test('a start without a network shows the stored feed under a banner', async ({ phone }) => {
  const author = await createAccount();
  await createPost(author);
  await phone.launch(author);
  await phone.waitUntilCached('Hej stallet!');

  await phone.setOnline(false);
  await phone.restart();

  await expect(phone.getByText(phone.t('common.offlineBanner'))).toBeVisible();
  await expect(phone.getByText('Hej stallet!')).toBeVisible();
});
