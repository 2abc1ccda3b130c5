/** @returns {Promise<import('../schema').TreatCacheDetail[]>} */
export const listTreatCaches = async api => (await api.get('/caches')).items;

/**
 * @param {import('../schema').TreatCacheCreate} body
 * @returns {Promise<import('../schema').TreatCacheDetail>}
 */
export const createTreatCache = (api, body) => api.post('/caches', body);

/**
 * @param {import('../schema').TreatCacheUpdate} body
 * @returns {Promise<import('../schema').TreatCacheDetail>}
 */
export const updateTreatCache = (api, cacheId, body) => api.patch(`/caches/${cacheId}`, body);

export const deleteTreatCache = (api, cacheId) => api.delete(`/caches/${cacheId}`);

/**
 * @param {import('../schema').TreatCacheFindCreate} body
 * @returns {Promise<import('../schema').TreatCacheDetail>}
 */
export const createFind = (api, cacheId, body) => api.post(`/caches/${cacheId}/finds`, body);

/** @returns {Promise<import('../schema').PageTreatCacheFinder>} */
export const listFinders = (api, cacheId, cursor) =>
  api.get(`/caches/${cacheId}/finds`, { params: { cursor } });
