export const signUp = (api, body) => api.post('/auth/sign-up', body);

export const signInWithPassword = (api, body) => api.post('/auth/sign-in', body);

export const refreshTokens = (api, refreshToken) => api.post('/auth/refresh', { refreshToken });

export const revokeRefreshToken = (api, refreshToken) =>
  api.post('/auth/sign-out', { refreshToken });

/** @returns {Promise<import('../schema').ProviderList>} */
export const listProviders = api => api.get('/auth/providers');

/** @returns {Promise<import('../schema').VerifiedSignIn>} */
export const signInWithApple = (api, body) => api.post('/auth/platform', body);

/** @returns {Promise<import('../schema').VerifiedSignIn>} */
export const signInWithGoogle = (api, body) => api.post('/auth/google', body);

/** @param {import('../schema').EmailLinkRequest} body */
export const sendEmailLink = (api, body) => api.post('/auth/email-link', body);

/** @returns {Promise<import('../schema').EmailLinkPreview>} */
export const previewEmailLink = (api, code) => api.post('/auth/email-link/preview', { code });

/** @returns {Promise<import('../schema').VerifiedSignIn>} */
export const redeemEmailLink = (api, body) => api.post('/auth/email-link/redeem', body);
