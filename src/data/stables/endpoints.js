/** @typedef {import('../schema').StableDetail} StableDetail */

/** @returns {Promise<{items: StableDetail[], nextCursor: ?string}>} */
export const searchStables = (api, { searchText, cursor }) =>
  api.get('/stables', { params: { q: searchText, cursor } });

/** @returns {Promise<StableDetail>} */
export const getStable = (api, stableId) => api.get(`/stables/${stableId}`);

/** @param {import('../schema').StableCreate} stable */
export const createStable = (api, stable) => api.post('/stables', stable);

/** @returns {Promise<{items: import('../schema').UserSummary[], nextCursor: ?string}>} */
export const listStableMembers = (api, stableId, cursor) =>
  api.get(`/stables/${stableId}/members`, { params: { cursor } });

export const setStable = (api, stableId) => api.put('/me/stable', { stableId });
