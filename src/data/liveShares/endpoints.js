/** @returns {Promise<import('../schema').LiveShareSummary[]>} */
export const listLiveShares = async api => (await api.get('/live-shares')).items;

/** @returns {Promise<import('../schema').LiveShareDetail>} */
export const getLiveShare = (api, sessionId) => api.get(`/live-shares/${sessionId}`);

/** @returns {Promise<import('../schema').LiveViewerList>} */
export const setLiveShare = (api, { sessionId, revision, viewerIds }) =>
  api.put(`/live-shares/${sessionId}`, { revision, viewerIds });

export const endLiveShare = (api, { sessionId, revision, reason }) =>
  api.post(`/live-shares/${sessionId}/end`, { revision, reason });
