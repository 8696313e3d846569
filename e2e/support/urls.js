const API_PORT = Number(process.env.E2E_API_PORT ?? 5002);
const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8083);

const buildApiUrl = (apiPort) => `http://127.0.0.1:${apiPort}`;

module.exports = {
  API_PORT,
  EMPTY_API_PORT: API_PORT + 200,
  PREVIEW_PORT,
  API_URL: buildApiUrl(API_PORT),
  APP_ORIGIN: `http://localhost:${PREVIEW_PORT}`,
  buildApiUrl,
};
