export const getMe = api => api.get('/me');

export const updateMe = (api, changes) => api.patch('/me', changes);

/** @param {import('../schema').EmailChange} body */
export const changeEmail = (api, body) => api.put('/me/email', body);

/** @param {import('../schema').PasswordChange} body */
export const changePassword = (api, body) => api.put('/me/password', body);
