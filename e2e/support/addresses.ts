// These differ from the ports of `npm run dev`, so the tests can run beside it.
export const API_PORT = 8400;
export const FAKES_PORT = 8410;
export const PREVIEW_PORT = 8420;

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const FAKES_URL = `http://127.0.0.1:${FAKES_PORT}`;
export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
