const { generateEmail } = require('../support/api');
const { getButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { getCity } = require('../support/scenario');
const { captureQueryStates, captureScreen } = require('../support/screenshots');
const { enterCode, requestEmailCode } = require('../support/signInSteps');

const ALEXANDRIA = { lat: 31.2001, lng: 29.9187 };

test('first run', async ({ openApp }) => {
  const page = await openApp();
  await expect(page.getByText('Kuwait City')).toBeVisible();
  await captureScreen(page, 'signIn/welcome');
  await captureQueryStates(page, 'signIn/welcome');

  await page.route('**/cities', (route) => route.fulfill({ json: { items: [], nextCursor: null } }));
  await page.evaluate(() => window.atabaPreview.queryClient.resetQueries());
  await expect(page.getByText('Opening soon')).toBeVisible();
  await captureScreen(page, 'signIn/welcome-no-cities');
});

test('first run outside every city', async ({ openApp }) => {
  const page = await openApp({ point: ALEXANDRIA });
  await expect(page.getByText('We don’t deliver to your area yet')).toBeVisible();
  await captureScreen(page, 'signIn/welcome-not-served');
});

test('sign-in and onboarding', async ({ openApp }) => {
  const page = await openApp({ city: await getCity() });
  await openTab(page, 'Account');
  await captureScreen(page, 'account/guest');
  await getButton(page, 'Sign in').click();
  await expect(page.getByLabel('Phone number')).toBeVisible();
  await captureScreen(page, 'signIn/phone');

  await getButton(page, 'Country code').click();
  await captureScreen(page, 'signIn/country-code');
  await page.getByRole('radio', { name: 'Kuwait' }).click();
  await page.getByLabel('Phone number').fill('1234');
  await getButton(page, 'Send code').click();
  await expect(page.getByText('That phone number doesn’t look right.')).toBeVisible();
  await captureScreen(page, 'signIn/phone-refused');

  await page.route('**/auth/request', (route) => route.abort(), { times: 1 });
  await page.getByLabel('Phone number').fill('5001 2345');
  await getButton(page, 'Send code').click();
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await captureScreen(page, 'signIn/unreachable');

  const code = await requestEmailCode(page, generateEmail());
  await enterCode(page, code.slice(0, 4));
  await captureScreen(page, 'signIn/code');

  await enterCode(page, code);
  await page.getByLabel('Your name').fill('Mona Adel');
  await captureScreen(page, 'signIn/onboarding');
});

test('wrong codes', async ({ openApp }) => {
  const page = await openApp();
  await getButton(page, 'Sign in').click();
  const wrongCode = (await requestEmailCode(page, generateEmail())) === '000000' ? '111111' : '000000';

  for (const remainingAttemptCount of [4, 3, 2, 1]) {
    await enterCode(page, wrongCode);
    await expect(page.getByText(`You have ${remainingAttemptCount}`)).toBeVisible();
  }
  await captureScreen(page, 'signIn/code-incorrect');

  await enterCode(page, wrongCode);
  await expect(page.getByText('Too many wrong codes')).toBeVisible();
  await captureScreen(page, 'signIn/locked');
});
