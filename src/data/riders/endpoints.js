/** @returns {Promise<{items: import('../schema').UserSummary[], nextCursor: ?string}>} */
export const searchRiders = (api, { searchText, cursor, limit }) =>
  api.get('/users', { params: { q: searchText, cursor, limit } });
