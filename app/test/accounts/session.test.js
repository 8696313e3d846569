import { act, screen } from '@testing-library/react-native';

import { STORAGE_KEYS } from '../../src/constants/storageKeys';
import SettingsScreen from '../../src/screens/shared/account/SettingsScreen';
import { useCartStore } from '../../src/state/cartStore';
import { showToast } from '../../src/state/overlayStore';
import { useSessionStore } from '../../src/state/sessionStore';
import { buildUser } from '../support/fixtures';
import { buildRefusal, NETWORK_ERROR } from '../support/inMemoryServer';
import { pressButton, pressControl } from '../support/interactions';
import { adapters, advanceTime, renderScreen, server, setOnline, socketServer } from '../support/render';

const REVOCATION_ROUTE = 'DELETE /auth/session';

const renderSettings = () => renderScreen(SettingsScreen, { user: buildUser() });
const listRevocationHeaders = () =>
  server.listRequests(REVOCATION_ROUTE).map(({ headers }) => headers.Authorization);

async function confirmSignOut() {
  await pressButton('Sign out');
  await pressButton('Sign out');
}

beforeEach(() => server.setRoutes({ [REVOCATION_ROUTE]: null }));

describe('sign-out', () => {
  test('revokes the session once', async () => {
    await renderSettings();

    await confirmSignOut();
    await advanceTime(60_000);

    expect(listRevocationHeaders()).toEqual(['Bearer session-token']);
  });

  test('clears the device even when the server is unreachable', async () => {
    server.setRoutes({ [REVOCATION_ROUTE]: NETWORK_ERROR });
    useCartStore.setState({ couponCode: 'AHLAN10' });
    await renderSettings();

    await confirmSignOut();

    expect(useSessionStore.getState().token).toBeNull();
    expect(useCartStore.getState().couponCode).toBeNull();
  });

  test('while offline revokes the session after reconnecting', async () => {
    await renderSettings();
    await setOnline(false);
    await confirmSignOut();

    await setOnline(true);
    await advanceTime(0);

    expect(listRevocationHeaders()).toEqual(['Bearer session-token']);
  });

  test('retries a failed revocation until it succeeds', async () => {
    server.setRoutes({ [REVOCATION_ROUTE]: NETWORK_ERROR });
    await renderSettings();
    await confirmSignOut();

    server.setRoutes({ [REVOCATION_ROUTE]: null });
    await advanceTime(90_000);

    expect(listRevocationHeaders()).toHaveLength(2);
  });

  test('hides a banner that shows the user’s data', async () => {
    await renderSettings();
    await act(async () => showToast({ tone: 'primary', message: 'Which floor?' }));

    await confirmSignOut();

    expect(screen.queryByText('Which floor?')).toBeNull();
  });

  test('is not undone by a late profile response', async () => {
    const response = Promise.withResolvers();
    server.setRoutes({ 'PATCH /me': () => response.promise });
    await renderSettings();
    await pressControl('switch', 'Chat messages');
    await confirmSignOut();

    response.resolve(buildUser());
    await advanceTime(0);

    expect(useSessionStore.getState().user).toBeNull();
  });
});

describe('a session that was not revoked before the app closed', () => {
  beforeEach(() => adapters.secureStorage.setItem(STORAGE_KEYS.unrevokedTokens, '["old-token"]'));

  test('is revoked at the next launch', async () => {
    await renderSettings();

    expect(listRevocationHeaders()).toEqual(['Bearer old-token']);
  });

  test('is discarded if it has expired', async () => {
    server.setRoutes({ [REVOCATION_ROUTE]: buildRefusal('unauthorized', {}, 401) });

    await renderSettings();

    expect(await adapters.secureStorage.getItem(STORAGE_KEYS.unrevokedTokens)).toBe('[]');
  });
});

test('a session that the server ends is explained', async () => {
  await renderSettings();
  server.setRoutes({ 'GET /me': buildRefusal('unauthorized', {}, 401) });

  await socketServer.replayEvents(['account.changed', {}]);

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});
