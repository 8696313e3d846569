import { act, screen } from '@testing-library/react-native';

import { useSettingsSync } from '../../src/hooks/account/useSettingsSync';
import SettingsScreen from '../../src/screens/shared/account/SettingsScreen';
import { useSessionStore } from '../../src/state/sessionStore';
import { useSettingsStore } from '../../src/state/settingsStore';
import { buildUser } from '../support/fixtures';
import { NETWORK_ERROR } from '../support/inMemoryServer';
import { pressButton, pressControl, pressRadio } from '../support/interactions';
import { renderScreen, server, setOnline } from '../support/render';
import { applyAccountUpdate } from './fixtures';

function SynchronizedSettingsScreen(props) {
  useSettingsSync();
  return <SettingsScreen {...props} />;
}

const renderSettings = (user) => renderScreen(SynchronizedSettingsScreen, { user });
const signIn = (user) => act(async () => useSessionStore.setState({ user, token: 'session-token' }));

beforeEach(() => server.setRoutes({ 'PATCH /me': applyAccountUpdate }));

describe('language and theme', () => {
  test('Arabic applies immediately, right to left', async () => {
    await renderSettings(null);

    await pressRadio('العربية');

    expect(await screen.findByText('الإعدادات')).toHaveStyle({ writingDirection: 'rtl' });
  });

  test('a choice is saved in the account', async () => {
    await renderSettings(buildUser());

    await pressRadio('Dark');

    expect(server.listRequestBodies('PATCH /me')).toEqual([{ theme: 'dark' }]);
  });

  test('a choice made offline is saved after reconnecting', async () => {
    await renderSettings(buildUser());
    await setOnline(false);
    await pressRadio('Dark');

    await setOnline(true);

    expect(server.listRequestBodies('PATCH /me')).toEqual([{ theme: 'dark' }]);
  });

  test('signing in applies the settings of the account', async () => {
    await renderSettings(null);

    await signIn(buildUser({ language: 'ar', theme: 'dark' }));

    expect(useSettingsStore.getState()).toMatchObject({ language: 'ar', theme: 'dark' });
  });

  test('a choice made as a guest replaces that of the account', async () => {
    await renderSettings(null);
    await pressRadio('Light');

    await signIn(buildUser({ theme: 'dark' }));

    expect(screen.getByRole('radio', { name: 'Light' })).toBeChecked();
    expect(server.listRequestBodies('PATCH /me')).toEqual([{ theme: 'light' }]);
  });
});

describe('notifications', () => {
  test('a toggle is saved in the account', async () => {
    await renderSettings(buildUser({ notifyChat: true }));

    await pressControl('switch', 'Chat messages');

    expect(server.listRequestBodies('PATCH /me')).toEqual([{ notifyChat: false }]);
  });

  test('a toggle reverts when saving fails', async () => {
    server.setRoutes({ 'PATCH /me': NETWORK_ERROR });
    await renderSettings(buildUser({ notifyChat: true }));

    await pressControl('switch', 'Chat messages');

    expect(await screen.findByText(/We can’t reach Ataba/)).toBeOnTheScreen();
    expect(screen.getByRole('switch', { name: 'Chat messages' })).toBeChecked();
  });

  test.each([
    ['customer', 2],
    ['rider', 3],
    ['store_operator', 1],
    ['admin', 0],
  ])('the %s role has %i toggles', async (role, expectedCount) => {
    await renderSettings(buildUser({ role }));

    expect(screen.queryAllByRole('switch')).toHaveLength(expectedCount);
  });
});

test.each([
  ['store_operator', 'approved'],
  ['rider', 'declined'],
])('a %s who is %s reaches the profile from Settings', async (role, approvalStatus) => {
  const { navigationActions } = await renderSettings(buildUser({ role, approvalStatus }));

  await pressButton(/Edit profile/);

  expect(navigationActions).toMatchObject([{ name: 'Profile' }]);
});
