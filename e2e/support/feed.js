import { randomUUID } from 'node:crypto';

const PAGE_SIZE = 20;

/** Resolves to the post's feed item. */
export const createPost = (account, fields) =>
  account.api.put(`/posts/${randomUUID()}`, { text: 'Hej stallet!', ...fields });

export const createComment = (account, item, text) =>
  account.api.post(`/feed/items/${item.id}/comments`, { id: randomUUID(), text });

/** Adds a first comment with `text`, and a full page of later ones. */
export async function createEarlierComment(account, item, text) {
  await createComment(account, item, text);
  await Promise.all(
    Array.from({ length: PAGE_SIZE }, () => createComment(account, item, 'Så fint!')),
  );
}

export const getCards = phone => phone.page.getByRole('article');

/** Runs in the page. Scrolls to the card with `text`, or else to the last rendered one. */
function scrollTowardCard(text) {
  const cards = [...document.querySelectorAll('[role=article]')];
  const card = cards.find(({ textContent }) => textContent.includes(text));
  (card ?? cards.at(-1))?.scrollIntoView();
  return Boolean(card);
}

/** Scrolls the feed down until it has rendered a card with `text`. */
export const scrollToCard = (phone, text) =>
  phone.page.waitForFunction(scrollTowardCard, text, { polling: 200 });
