/** @typedef {import('../schema').HorseDetail} HorseDetail */

/** @returns {Promise<HorseDetail[]>} */
export const listHorses = async api => (await api.get('/horses')).items;

/** @returns {Promise<HorseDetail>} */
export const getHorse = (api, horseId) => api.get(`/horses/${horseId}`);
