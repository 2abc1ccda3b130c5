// These differ from the ports of `npm run dev`, so the tests can run beside it.
const BASE_PORT = Number(process.env.E2E_PORT ?? 8100);

export const API_PORT = String(BASE_PORT);
export const PREVIEW_PORT = String(BASE_PORT + 1);
export const API_URL = `http://localhost:${API_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}/phone.html`;
