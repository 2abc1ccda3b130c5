export const getMe = api => api.get('/me');

export const updateMe = (api, changes) => api.patch('/me', changes);
