/** @returns {Promise<import('../schema').PreviousProgramRun[]>} */
export const listPreviousProgramRuns = (api, sessionId) =>
  api.get(`/sessions/${sessionId}/previous-program-runs`);
