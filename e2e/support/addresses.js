const API_PORT = Number(process.env.E2E_API_PORT ?? 5002);
const PREVIEW_PORT = Number(process.env.E2E_PREVIEW_PORT ?? 8083);

module.exports = {
  API_PORT,
  PREVIEW_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_URL: `http://localhost:${PREVIEW_PORT}/?apiPort=${API_PORT}`,
};
