/** @typedef {import('../schema').PlanCalendar} PlanCalendar */

/** @returns {Promise<PlanCalendar>} */
export const getPlanCalendar = (api, weekStart) => api.get('/plans', { params: { weekStart } });

/**
 * @param {import('../schema').WeekPlanUpdate} body
 * @returns {Promise<PlanCalendar>}
 */
export const setWeekPlan = (api, { horseId, weekStart }, body) =>
  api.put(`/horses/${horseId}/plans/${weekStart}`, body);

export const tickPlanItem = (api, { itemId, weekStart }) =>
  api.post(`/plan-items/${itemId}/tick`, { weekStart });

export const untickPlanItem = (api, { itemId, weekStart }) =>
  api.delete(`/plan-items/${itemId}/tick`, { params: { weekStart } });

/** @returns {Promise<import('../schema').Reminder[]>} */
export const listReminders = async api => (await api.get('/reminders')).items;
