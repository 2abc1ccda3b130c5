/** @returns {Promise<{items: import('../schema').EventDetail[], nextCursor: ?string}>} */
export const listEvents = (api, params) => api.get('/events', { params });

/** @returns {Promise<import('../schema').EventDetail>} */
export const getEvent = (api, eventId) => api.get(`/events/${eventId}`);

export const saveEvent = (api, { id, ...event }) => api.put(`/events/${id}`, event);

export const cancelEvent = (api, eventId) => api.post(`/events/${eventId}/cancel`);

/** @returns {Promise<{items: import('../schema').UserSummary[], nextCursor: ?string}>} */
export const listParticipants = (api, eventId, cursor) =>
  api.get(`/events/${eventId}/participants`, { params: { cursor } });

export const createSignup = (api, eventId) => api.put(`/events/${eventId}/signup`);

export const deleteSignup = (api, eventId) => api.delete(`/events/${eventId}/signup`);
