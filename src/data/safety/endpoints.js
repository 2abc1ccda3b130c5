/** @returns {Promise<{items: import('../schema').UserSummary[], nextCursor: ?string}>} */
export const listBlockedUsers = (api, cursor) => api.get('/me/blocks', { params: { cursor } });

export const blockUser = (api, userId) => api.put(`/me/blocks/${userId}`);

export const unblockUser = (api, userId) => api.delete(`/me/blocks/${userId}`);

/** @param {import('../schema').ReportCreate} report */
export const createReport = (api, report) => api.post('/reports', report);
