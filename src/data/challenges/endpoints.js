/** @returns {Promise<{items: import('../schema').ChallengeDetail[], nextCursor: ?string}>} */
export const listChallenges = (api, params) => api.get('/challenges', { params });

/** @returns {Promise<import('../schema').ChallengeDetail>} */
export const getChallenge = (api, challengeId) => api.get(`/challenges/${challengeId}`);

/** @returns {Promise<import('../schema').Leaderboard>} */
export const getLeaderboard = (api, challengeId) =>
  api.get(`/challenges/${challengeId}/leaderboard`);

export const saveChallenge = (api, { id, ...challenge }) => api.put(`/challenges/${id}`, challenge);

export const deleteChallenge = (api, challengeId) => api.delete(`/challenges/${challengeId}`);

export const joinChallenge = (api, challengeId) =>
  api.put(`/challenges/${challengeId}/participation`);

export const leaveChallenge = (api, challengeId) =>
  api.delete(`/challenges/${challengeId}/participation`);

/** @returns {Promise<{items: import('../schema').PendingTag[], nextCursor: ?string}>} */
export const listPendingTags = (api, cursor) => api.get('/companion-tags', { params: { cursor } });

export const confirmTag = (api, { challengeId, ...entry }) =>
  challengeId
    ? api.post(`/challenges/${challengeId}/entries`, entry)
    : api.post('/companion-tags/confirm', entry);

export const declineTag = (api, sessionId) => api.delete(`/companion-tags/${sessionId}`);
