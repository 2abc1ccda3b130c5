/** @returns {Promise<import('../schema').ResultDetail[]>} */
export const listResults = async (api, horseId) =>
  (await api.get(`/horses/${horseId}/results`)).items;

export const saveResult = (api, horseId, { id, ...result }) =>
  api.put(`/horses/${horseId}/results/${id}`, result);

export const deleteResult = (api, horseId, resultId) =>
  api.delete(`/horses/${horseId}/results/${resultId}`);

/** @returns {Promise<import('../schema').AssessmentDetail[]>} */
export const listAssessments = async (api, horseId) =>
  (await api.get(`/horses/${horseId}/assessments`)).items;

export const saveAssessment = (api, horseId, { id, ...assessment }) =>
  api.put(`/horses/${horseId}/assessments/${id}`, assessment);

export const deleteAssessment = (api, horseId, assessmentId) =>
  api.delete(`/horses/${horseId}/assessments/${assessmentId}`);

/**
 * @param {import('../schema').AssessmentMarks} marks
 * @returns {Promise<import('../schema').AssessmentTotals>}
 */
export const calculateAssessmentTotals = (api, marks) => api.post('/assessments/totals', marks);
