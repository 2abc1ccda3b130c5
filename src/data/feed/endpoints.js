/** @returns {Promise<{items: import('../schema').FeedItemDetail[], nextCursor: ?string}>} */
export const listFeedItems = (api, cursor) => api.get('/feed', { params: { cursor } });

/** @returns {Promise<import('../schema').FeedItemDetail>} */
export const getFeedItem = (api, itemId) => api.get(`/feed/items/${itemId}`);
