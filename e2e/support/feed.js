import { randomUUID } from 'node:crypto';

/** Resolves to the post's feed item. */
export const createPost = (account, fields) =>
  account.api.put(`/posts/${randomUUID()}`, { text: 'Hej stallet!', ...fields });

export const createComment = (account, item, text) =>
  account.api.post(`/feed/items/${item.id}/comments`, { id: randomUUID(), text });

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
