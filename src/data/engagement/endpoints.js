/** @returns {Promise<{items: import('../schema').UserSummary[], nextCursor: ?string}>} */
export const listLikers = (api, itemId, cursor) =>
  api.get(`/feed/items/${itemId}/likes`, { params: { cursor } });

export const likeItem = (api, itemId) => api.put(`/feed/items/${itemId}/like`);

export const unlikeItem = (api, itemId) => api.delete(`/feed/items/${itemId}/like`);

/** @returns {Promise<{items: import('../schema').CommentDetail[], nextCursor: ?string}>} */
export const listComments = (api, itemId, cursor) =>
  api.get(`/feed/items/${itemId}/comments`, { params: { cursor } });

/** @param {import('../schema').CommentCreate} body */
export const createComment = (api, itemId, body) =>
  api.post(`/feed/items/${itemId}/comments`, body);

export const deleteComment = (api, commentId) => api.delete(`/comments/${commentId}`);
