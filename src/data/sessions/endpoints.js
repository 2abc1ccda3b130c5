/**
 * @param {import('../schema').SessionCreate} body
 * @returns {Promise<import('../schema').SessionDetail>}
 */
export const createSession = (api, body) =>
  // A long ride's track is several hundred kilobytes, often sent on a weak signal.
  api.post('/sessions', body, body.track ? { timeout: 180_000 } : {});

/** @returns {Promise<import('../schema').SessionDetail>} */
export const getSession = (api, sessionId) => api.get(`/sessions/${sessionId}`);

/** @returns {Promise<import('../schema').VisibleTrack>} */
export const getTrack = (api, sessionId) => api.get(`/sessions/${sessionId}/track`);

/** @returns {Promise<import('../schema').PublicRoute>} */
export const getPublicRoute = (api, sessionId) => api.get(`/sessions/${sessionId}/public-route`);

/** @returns {Promise<import('../schema').SessionIdStatus>} */
export const getSessionIdStatus = (api, sessionId) => api.get(`/sessions/${sessionId}/status`);

/** @param {import('../schema').SessionUpdate} body */
export const updateSession = (api, sessionId, body) => api.patch(`/sessions/${sessionId}`, body);

/** @param {import('../schema').VisibilityUpdate} body */
export const changeVisibility = (api, sessionId, body) =>
  api.put(`/sessions/${sessionId}/visibility`, body);

/** @param {import('../schema').SectionsUpdate} body */
export const correctSections = (api, sessionId, body) =>
  api.patch(`/sessions/${sessionId}/sections`, body);

export const deleteSession = (api, sessionId) => api.delete(`/sessions/${sessionId}`);

export const listHorseSessions = (api, horseId, params) =>
  api.get(`/horses/${horseId}/sessions`, { params });

export const listUserSessions = (api, userId, params) =>
  api.get(`/users/${userId}/sessions`, { params });
