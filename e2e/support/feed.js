import { randomUUID } from 'node:crypto';

/** Resolves to the post's feed item. */
export const createPost = (account, fields) =>
  account.api.put(`/posts/${randomUUID()}`, { text: 'Hej stallet!', ...fields });

export const createComment = (account, item, text) =>
  account.api.post(`/feed/items/${item.id}/comments`, { id: randomUUID(), text });

export const getCards = phone => phone.page.getByRole('article');

/** Scrolls the feed until it has rendered a card with `text`, and returns that card. */
export async function scrollToCard(phone, text) {
  const card = getCards(phone).filter({ hasText: text }).first();
  while ((await card.count()) === 0) {
    await getCards(phone)
      .last()
      .evaluate(element => element.scrollIntoView());
  }
  await card.evaluate(element => element.scrollIntoView());
  return card;
}
