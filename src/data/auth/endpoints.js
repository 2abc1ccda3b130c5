export const signUp = (api, body) => api.post('/auth/sign-up', body);

export const signInWithPassword = (api, body) => api.post('/auth/sign-in', body);

export const refreshTokens = (api, refreshToken) => api.post('/auth/refresh', { refreshToken });

export const revokeRefreshToken = (api, refreshToken) =>
  api.post('/auth/sign-out', { refreshToken });
