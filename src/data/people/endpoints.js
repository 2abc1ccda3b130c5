/** @typedef {{items: import('../schema').UserSummary[], nextCursor: ?string}} RiderPage */
/** @typedef {{items: import('../schema').HorseListing[], nextCursor: ?string}} HorsePage */

/** @returns {Promise<import('../schema').RiderProfile>} */
export const getProfile = (api, userId) => api.get(`/users/${userId}`);

/** @returns {Promise<HorsePage>} */
export const searchHorses = (api, { searchText, cursor }) =>
  api.get('/search/horses', { params: { q: searchText, cursor } });

/** @returns {Promise<import('../schema').FollowedIds>} */
export const getFollowedIds = api => api.get('/me/follows');

export const followUser = (api, userId) => api.put(`/users/${userId}/follow`);

export const unfollowUser = (api, userId) => api.delete(`/users/${userId}/follow`);

export const followHorse = (api, horseId) => api.put(`/horses/${horseId}/follow`);

export const unfollowHorse = (api, horseId) => api.delete(`/horses/${horseId}/follow`);

export const removeFollower = (api, userId) => api.delete(`/me/followers/${userId}`);

/** @returns {Promise<RiderPage>} */
export const listFollowers = (api, userId, cursor) =>
  api.get(`/users/${userId}/followers`, { params: { cursor } });

/** @returns {Promise<RiderPage>} */
export const listFollowedUsers = (api, userId, cursor) =>
  api.get(`/users/${userId}/followed-users`, { params: { cursor } });

/** @returns {Promise<HorsePage>} */
export const listFollowedHorses = (api, userId, cursor) =>
  api.get(`/users/${userId}/followed-horses`, { params: { cursor } });

/** @returns {Promise<RiderPage>} */
export const listHorseFollowers = (api, horseId, cursor) =>
  api.get(`/horses/${horseId}/followers`, { params: { cursor } });

export const countHorseFollowers = async (api, horseId) =>
  (await api.get(`/horses/${horseId}/follower-count`)).count;
