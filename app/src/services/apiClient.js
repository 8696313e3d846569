import { create as createAxios } from 'axios';

const REQUEST_TIMEOUT_MS = 20_000;
const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** A refusal from the server, or a request with no usable answer (`network_error`, `timeout`). */
export class ApiError extends Error {
  constructor({ code, message, details = {}, status = null }) {
    super(message);
    this.code = code;
    this.details = details;
    this.status = status;
  }

  /** True if the server did not refuse the request, so it may have taken effect and may succeed later. */
  get isTransient() {
    return this.status === null || this.status >= 500;
  }
}

function convertAxiosError({ response, code, message }) {
  if (response?.data?.code) return new ApiError({ ...response.data, status: response.status });
  if (response) return new ApiError({ code: 'service_unavailable', message, status: response.status });
  return new ApiError({ code: TIMEOUT_ERROR_CODES.includes(code) ? 'timeout' : 'network_error', message });
}

/** Returns an axios instance whose calls resolve to the response body and reject with an ApiError. */
export function createApiClient({ apiUrl, getToken, onUnauthorized }) {
  const client = createAxios({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  client.interceptors.request.use((config) => {
    const token = getToken();
    if (token) config.headers.Authorization = `Bearer ${token}`;
    return config;
  });

  client.interceptors.response.use(
    (response) => response.data,
    (error) => {
      // A late 401 for an earlier session must not end the current one.
      const isCurrentSession = error.config?.headers?.Authorization === `Bearer ${getToken()}`;
      if (error.response?.status === 401 && isCurrentSession) onUnauthorized();
      throw convertAxiosError(error);
    },
  );

  return client;
}
