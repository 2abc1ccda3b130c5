/** @returns {Promise<import('../schema').HorseProgress>} */
export const getHorseProgress = (api, horseId, { firstDate, lastDate }) =>
  api.get(`/horses/${horseId}/progress`, { params: { firstDate, lastDate } });
