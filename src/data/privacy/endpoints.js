/** @returns {Promise<import('../schema').DeletionPreview>} */
export const previewDeletion = api => api.get('/me/deletion-preview');

export const deleteMe = api => api.delete('/me');

/**
 * @param {import('../schema').DeletionStatusRequest} body
 * @returns {Promise<import('../schema').DeletionStatus>}
 */
export const getDeletionStatus = (api, body) => api.post('/deletion-status', body);
