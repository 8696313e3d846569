import MockAdapter from 'axios-mock-adapter';

import { createApiClient } from '../../src/services/apiClient';

const UNAUTHORIZED = { code: 'unauthorized', message: 'session has ended' };

const getToken = jest.fn();
const onUnauthorized = jest.fn();
const api = createApiClient({ apiUrl: 'https://api.example.org', getToken, onUnauthorized });
const httpMock = new MockAdapter(api);

const fetchError = () => api.get('/me').catch((error) => error);

beforeEach(() => {
  httpMock.reset();
  onUnauthorized.mockClear();
  getToken.mockReturnValue('first-token');
});

test('a call resolves to the response body', async () => {
  httpMock.onGet().reply(200, { name: 'Mona' });

  expect(await api.get('/me')).toEqual({ name: 'Mona' });
});

test.each([
  ['first-token', 'Bearer first-token'],
  [null, undefined],
])('with the token %p, the Authorization header is %p', async (token, expectedHeader) => {
  getToken.mockReturnValue(token);
  httpMock.onGet().reply(200);

  await api.get('/me');

  expect(httpMock.history.get[0].headers.Authorization).toBe(expectedHeader);
});

test('a refusal keeps its code and details, and is not transient', async () => {
  const refusal = { code: 'price_changed', details: { total: '12.00' } };
  httpMock.onGet().reply(409, refusal);

  expect(await fetchError()).toMatchObject({ ...refusal, isTransient: false });
});

test.each([
  ['network_error', (route) => route.networkError()],
  ['timeout', (route) => route.timeout()],
  ['service_unavailable', (route) => route.reply(502, '<html>Bad Gateway</html>')],
])('%s is transient', async (code, setFailure) => {
  setFailure(httpMock.onGet());

  expect(await fetchError()).toMatchObject({ code, isTransient: true });
});

test('a 401 ends the session', async () => {
  httpMock.onGet().reply(401, UNAUTHORIZED);

  await fetchError();

  expect(onUnauthorized).toHaveBeenCalled();
});

test('a 401 for an earlier session does not end the current one', async () => {
  httpMock.onGet().reply(() => {
    getToken.mockReturnValue('second-token');
    return [401, UNAUTHORIZED];
  });

  await fetchError();

  expect(onUnauthorized).not.toHaveBeenCalled();
});
