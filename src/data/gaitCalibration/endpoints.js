/** @returns {Promise<import('../schema').CorrectedRide[]>} */
export const listCorrectedRides = async (api, horseId) =>
  (await api.get(`/horses/${horseId}/gait-calibration`)).items;

export const resetGaitCalibration = (api, horseId) =>
  api.delete(`/horses/${horseId}/gait-calibration`);
