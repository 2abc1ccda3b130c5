/** @returns {Promise<import('../schema').AwardCollection>} */
export const listAwards = (api, userId) => api.get(`/users/${userId}/awards`);

export const markAwardsCelebrated = (api, awardIds) => api.post('/awards/celebrated', { awardIds });

export const setAwardShared = (api, { awardId, isShared }) =>
  isShared ? api.put(`/awards/${awardId}/share`) : api.delete(`/awards/${awardId}/share`);
