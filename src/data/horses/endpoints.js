/** @typedef {import('../schema').HorseDetail} HorseDetail */

/** @returns {Promise<HorseDetail[]>} */
export const listHorses = async api => (await api.get('/horses')).items;

/** @returns {Promise<HorseDetail>} */
export const getHorse = (api, horseId) => api.get(`/horses/${horseId}`);

/** @param {import('../schema').HorseCreate} horse */
export const createHorse = (api, horse) => api.post('/horses', horse);

/** @param {import('../schema').HorseUpdate} changes */
export const updateHorse = (api, horseId, changes) => api.patch(`/horses/${horseId}`, changes);

export const deleteHorse = (api, horseId) => api.delete(`/horses/${horseId}`);

export const transferHorse = (api, horseId, userId) =>
  api.post(`/horses/${horseId}/transfer`, { userId });

/** @returns {Promise<import('../schema').StudbookHorse>} */
export const importHorse = (api, registryId) => api.post('/horses/import', { registryId });

/** @returns {Promise<import('../schema').HorseMemberDetail[]>} */
export const listHorseMembers = async (api, horseId) =>
  (await api.get(`/horses/${horseId}/members`)).items;

export const setHorseMember = (api, horseId, { userId, role }) =>
  api.put(`/horses/${horseId}/members/${userId}`, { role });

export const removeHorseMember = (api, horseId, userId) =>
  api.delete(`/horses/${horseId}/members/${userId}`);

/** @returns {Promise<import('../schema').WeeklyStatistics>} */
export const getWeeklyStatistics = (api, horseId) =>
  api.get(`/horses/${horseId}/weekly-statistics`);
