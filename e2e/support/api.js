const { randomUUID } = require('node:crypto');
const { expect } = require('@playwright/test');

const { API_URL } = require('./urls');

const SIGN_IN_TIMEOUT_MS = 20_000;

/** Returns `{ get, post, put, patch, delete }`. Each resolves to the response body and throws on a refusal. */
function createApi({ token, apiUrl = API_URL } = {}) {
  async function sendRequest(method, path, body) {
    const response = await fetch(`${apiUrl}${path}`, {
      method,
      headers: {
        'Content-Type': 'application/json',
        'Idempotency-Key': randomUUID(),
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path} returned ${response.status}: ${text}`);
    return text ? JSON.parse(text) : null;
  }

  const methods = ['get', 'post', 'put', 'patch', 'delete'];
  return Object.fromEntries(
    methods.map((method) => [method, (path, body) => sendRequest(method.toUpperCase(), path, body)]),
  );
}

const guestApi = createApi();

const generateEmail = () => `user.${randomUUID().slice(0, 8)}@example.org`;

async function getSentCode(recipient, api = guestApi) {
  const { code } = await api.get(`/dev/codes?recipient=${encodeURIComponent(recipient)}`);
  return code;
}

/** Signs in through the real code flow. Returns the account: `{ token, user, api }`. */
async function signIn(email) {
  let session;
  // A parallel worker that signs in to the same account replaces the code, so the flow is retried.
  await expect(async () => {
    await guestApi.post('/auth/request', { email });
    session = await guestApi.post('/auth/verify', { email, code: await getSentCode(email) });
  }).toPass({ timeout: SIGN_IN_TIMEOUT_MS });
  return { ...session, api: createApi({ token: session.token }) };
}

/** Signs up a new user and completes onboarding with `profile`. */
async function signUp(profile) {
  const account = await signIn(generateEmail());
  return { ...account, user: await account.api.patch('/me', profile) };
}

module.exports = { createApi, generateEmail, getSentCode, guestApi, signIn, signUp };
