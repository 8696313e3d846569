import { screen } from '@testing-library/react-native';

import SignInScreen from '../../src/screens/shared/account/SignInScreen';
import { buildUser } from '../support/fixtures';
import { buildRefusal, NETWORK_ERROR } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { renderScreen, server } from '../support/render';
import { applyAccountUpdate } from './fixtures';

beforeEach(async () => {
  server.setRoutes({ 'PATCH /me': applyAccountUpdate, 'PUT /me/referrer': null });
  await renderScreen(SignInScreen, { user: buildUser({ name: '' }) });
});

test('a name is required', async () => {
  await pressButton('Continue');

  expect(await screen.findByText('Fill in this field')).toBeOnTheScreen();
});

test('the name and the chosen role are saved', async () => {
  await enterText('Your name', 'Karim');
  await pressRadio('Deliver');

  await pressButton('Continue');

  expect(server.listRequestBodies('PATCH /me')).toEqual([{ name: 'Karim', role: 'rider', contactPhone: '' }]);
});

test('an unknown invite code keeps onboarding open', async () => {
  server.setRoutes({ 'PUT /me/referrer': buildRefusal('referral_code_not_found') });
  await enterText('Your name', 'Mona');
  await enterText('Invite code (optional)', 'K7M2QX');

  await pressButton('Continue');

  expect(await screen.findByText('We don’t recognize that invite code.')).toBeOnTheScreen();
  expect(server.listRequests('PATCH /me')).toEqual([]);
});

test('an invite code is applied once even if saving the name is retried', async () => {
  server.setRoutes({ 'PATCH /me': NETWORK_ERROR });
  await enterText('Your name', 'Mona');
  await enterText('Invite code (optional)', 'K7M2QX');
  await pressButton('Continue');

  await pressButton('Continue');

  expect(server.listRequestBodies('PUT /me/referrer')).toEqual([{ code: 'K7M2QX' }]);
});

test('a failed request is still reported after a language switch', async () => {
  server.setRoutes({ 'PATCH /me': NETWORK_ERROR });
  await enterText('Your name', 'Mona');
  await pressButton('Continue');

  await pressButton('العربية');

  expect(screen.getByText(/تعذّر الاتصال بعتبة/)).toBeOnTheScreen();
});

test('leaving asks to sign out', async () => {
  await pressButton('Back');

  expect(screen.getByText('Sign out of Ataba?')).toBeOnTheScreen();
});
