import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { STORAGE_KEYS } from '../../src/constants/storageKeys';
import SignInScreen from '../../src/screens/shared/account/SignInScreen';
import { buildConfig, buildUser } from '../support/fixtures';
import { buildRefusal, NETWORK_ERROR } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { adapters, advanceTime, renderScreen, server } from '../support/render';

const SESSION = { token: 'new-token', user: buildUser() };

const emitKeyboardEvent = (eventName) =>
  act(async () => DeviceEventEmitter.emit(eventName, { endCoordinates: { screenY: 500, height: 300 } }));

async function submitPhone(text = '1001234567') {
  await enterText('Phone number', text);
  await pressButton('Send code');
}

async function renderCodeStep() {
  const result = await renderScreen(SignInScreen);
  await submitPhone();
  return result;
}

beforeEach(() => {
  server.setRoutes({
    'POST /auth/request': { recipient: '+201001234567', resendAfterSeconds: 30 },
    'POST /auth/verify': SESSION,
  });
});

describe('identity step', () => {
  afterEach(() => emitKeyboardEvent('keyboardDidHide'));

  test('Arabic-Indic digits are sent with the calling code of the city', async () => {
    await renderScreen(SignInScreen);

    await submitPhone('١٠٠١٢٣٤٥٦٧');

    expect(server.listRequestBodies('POST /auth/request')).toEqual([
      { phone: '+201001234567', language: 'en' },
    ]);
  });

  test('choosing a country replaces the calling code', async () => {
    await renderScreen(SignInScreen);
    await enterText('Phone number', '50012345');
    await pressButton(/Country code/);
    await pressRadio(/Kuwait/);

    await pressButton('Send code');

    expect(server.listRequestBodies('POST /auth/request')[0].phone).toBe('+96550012345');
  });

  test.each([
    ['الاردن', /الأردن/],
    ['عمان', /عُمان/],
    ['السعوديه', /السعودية/],
    ['٩٦٥', /الكويت/],
  ])('a country search for %s finds %s', async (text, expectedName) => {
    await renderScreen(SignInScreen, { language: 'ar' });
    await pressButton(/رمز الدولة/);

    await enterText('بحث', text);

    expect(screen.getByRole('radio', { name: expectedName })).toBeOnTheScreen();
  });

  test('an installation without a phone sender offers only e-mail', async () => {
    server.setRoutes({ 'GET /config': buildConfig({ signInChannels: ['email'] }) });

    await renderScreen(SignInScreen);

    expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
    expect(screen.queryByRole('radio', { name: 'Phone' })).toBeNull();
  });

  test('the brand hero is hidden while the keyboard is open', async () => {
    await renderScreen(SignInScreen);
    const tagline = screen.getByText('Your city, at your doorstep');

    await emitKeyboardEvent('keyboardDidShow');

    expect(tagline).not.toBeOnTheScreen();
  });

  test('a refused number shows the reason', async () => {
    server.setRoutes({ 'POST /auth/request': buildRefusal('invalid_phone', {}, 422) });
    await renderScreen(SignInScreen);

    await submitPhone('12');

    expect(await screen.findByText('That phone number doesn’t look right.')).toBeOnTheScreen();
  });

  test('an unreachable server offers a retry and keeps the number', async () => {
    server.setRoutes({ 'POST /auth/request': NETWORK_ERROR });
    await renderScreen(SignInScreen);

    await submitPhone('1001234567');

    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('1001234567');
  });

  test('a slow request is reported after five seconds', async () => {
    server.setRoutes({ 'POST /auth/request': () => new Promise(() => {}) });
    await renderScreen(SignInScreen);
    await submitPhone();

    await advanceTime(5000);

    expect(screen.getByText(/taking longer than usual/)).toBeOnTheScreen();
  });

  test('a code that was sent moments ago can still be entered', async () => {
    server.setRoutes({
      'POST /auth/request': buildRefusal('resend_too_soon', { retryAfterSeconds: 12 }, 429),
    });
    await renderScreen(SignInScreen);

    await submitPhone();

    expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  });
});

describe('code step', () => {
  test('the sixth digit signs in and saves the token in secure storage', async () => {
    await renderCodeStep();

    await enterText('6-digit code', '123456');

    expect(await adapters.secureStorage.getItem(STORAGE_KEYS.token)).toBe('new-token');
  });

  test('a pasted code is normalized', async () => {
    await renderCodeStep();

    await enterText('6-digit code', '١٢٣ ٤٥٦');

    expect(server.listRequestBodies('POST /auth/verify')).toEqual([
      { phone: '+201001234567', code: '123456' },
    ]);
  });

  test('an existing user returns to the previous screen', async () => {
    const { navigationActions } = await renderCodeStep();

    await enterText('6-digit code', '123456');

    expect(navigationActions).toEqual([{ type: 'GO_BACK' }]);
  });

  test('a new user continues to onboarding', async () => {
    server.setRoutes({ 'POST /auth/verify': { ...SESSION, user: buildUser({ name: '' }) } });
    await renderCodeStep();

    await enterText('6-digit code', '123456');

    expect(await screen.findByText('Nice to meet you')).toBeOnTheScreen();
  });

  test('a wrong code shows the remaining attempts', async () => {
    server.setRoutes({ 'POST /auth/verify': buildRefusal('code_incorrect', { remainingAttemptCount: 3 }) });
    await renderCodeStep();

    await enterText('6-digit code', '000000');

    expect(await screen.findByText(/You have 3 tries left/)).toBeOnTheScreen();
  });

  test('a lockout counts down to a new code', async () => {
    server.setRoutes({
      'POST /auth/verify': buildRefusal('sign_in_locked', { retryAfterSeconds: 900 }, 429),
    });
    await renderCodeStep();

    await enterText('6-digit code', '000000');

    expect(await screen.findByRole('button', { name: 'New code in 15:00' })).toBeDisabled();
  });

  test('the same code is sent again after a network error', async () => {
    server.setRoutes({ 'POST /auth/verify': NETWORK_ERROR });
    await renderCodeStep();
    await enterText('6-digit code', '123456');

    await pressButton('Try again');

    expect(server.listRequestBodies('POST /auth/verify').map(({ code }) => code)).toEqual([
      '123456',
      '123456',
    ]);
  });

  test('a new code can be requested after thirty seconds', async () => {
    await renderCodeStep();
    await advanceTime(30_000);

    await pressButton('Send a new code');

    expect(server.listRequests('POST /auth/request')).toHaveLength(2);
  });

  test('going back keeps the number', async () => {
    await renderCodeStep();

    await pressButton('Back');

    expect(screen.getByLabelText('Phone number')).toHaveDisplayValue('1001234567');
  });
});
