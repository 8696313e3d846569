import { screen, userEvent } from '@testing-library/react-native';

import AccountScreen from '../../src/screens/shared/account/AccountScreen';
import CuisinePreferencesScreen from '../../src/screens/shared/account/CuisinePreferencesScreen';
import ProfileScreen from '../../src/screens/shared/account/ProfileScreen';
import { buildFixture } from '../support/contract';
import { buildConfig, buildUser } from '../support/fixtures';
import { enterText, pressButton, pressControl } from '../support/interactions';
import { renderScreen, server } from '../support/render';
import { applyAccountUpdate } from './fixtures';

beforeEach(() => server.setRoutes({ 'PATCH /me': applyAccountUpdate }));

test('a guest is offered sign-in', async () => {
  const { navigationActions } = await renderScreen(AccountScreen);

  await pressButton('Sign in');

  expect(navigationActions).toMatchObject([{ name: 'SignIn' }]);
});

test.each([
  [/Edit profile/, 'Profile'],
  [/^Wallet/, 'Wallet'],
  [/Favorites/, 'Favorites'],
  [/Addresses/, 'Addresses'],
  [/Payment methods/, 'PaymentMethods'],
  [/Settings/, 'Settings'],
])('%s opens %s', async (label, expectedRouteName) => {
  const { navigationActions } = await renderScreen(AccountScreen, { user: buildUser() });

  await pressButton(label);

  expect(navigationActions).toMatchObject([{ name: expectedRouteName }]);
});

test('a cash-only installation has no payment methods', async () => {
  server.setRoutes({ 'GET /config': buildConfig({ payMethods: ['cash'] }) });

  await renderScreen(AccountScreen, { user: buildUser() });

  expect(screen.queryByText('Payment methods')).toBeNull();
});

test('a rider sees the approved vehicle', async () => {
  server.setRoutes({
    'GET /rider/application': buildFixture('RiderApplicationResponse', { plateNumber: 'KMS 4821' }),
  });

  await renderScreen(AccountScreen, { user: buildUser({ role: 'rider' }) });

  expect(await screen.findByText('KMS 4821')).toBeOnTheScreen();
});

test('the profile saves the name and the contact number', async () => {
  await renderScreen(ProfileScreen, { user: buildUser({ contactPhone: '+96550012345' }) });
  await enterText('Your name', 'Mona Adel');
  await enterText('Contact number (optional)', '50099999');

  await pressButton('Save');

  expect(server.listRequestBodies('PATCH /me')).toEqual([
    { name: 'Mona Adel', contactPhone: '+96550099999' },
  ]);
});

test('a cleared contact number is sent without a calling code', async () => {
  await renderScreen(ProfileScreen, { user: buildUser({ contactPhone: '+96550012345' }) });
  await userEvent.clear(screen.getByLabelText('Contact number (optional)'));

  await pressButton('Save');

  expect(server.listRequestBodies('PATCH /me')[0].contactPhone).toBe('');
});

test('cuisine preferences are saved as toggled', async () => {
  await renderScreen(CuisinePreferencesScreen, {
    user: buildUser({ preferredCuisines: ['pizza', 'sushi'] }),
  });
  await pressControl('checkbox', 'Pizza');
  await pressControl('checkbox', 'Flowers');

  await pressButton(/^Save/);

  expect(server.listRequestBodies('PATCH /me')).toEqual([{ preferredCuisines: ['sushi', 'flowers'] }]);
});
