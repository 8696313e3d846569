const { generateEmail, getSentCode } = require('../support/api');
const { openStore } = require('../support/browsing');
const { getFirstButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { createCustomer, getCity, signInAsAdmin } = require('../support/scenario');
const { enterCode, requestEmailCode } = require('../support/signInSteps');

const getTabOffset = async (page, name) => (await page.getByRole('tab', { name }).boundingBox()).x;

test('acceptance 1: with location denied, picking a city loads its stores', async ({ openApp }) => {
  const page = await openApp();

  await getFirstButton(page, 'Kuwait City').click();

  await expect(page.getByText('Dar Al Machboos').first()).toBeVisible();
});

test('acceptance 1: picking a city without stores shows the empty state', async ({ openApp }) => {
  const page = await openApp();

  await getFirstButton(page, 'Mansoura').click();

  await expect(page.getByText('No stores open near this address yet.')).toBeVisible();
});

test('a granted location opens its city without a question', async ({ openApp }) => {
  const page = await openApp({ point: (await getCity()).center });

  await expect(page.getByRole('button', { name: /Deliver to · Cairo · Near you/ })).toBeVisible();
});

test('acceptance 11: switching to Arabic translates the text and mirrors the layout', async ({ openApp }) => {
  const page = await openApp({ city: await getCity() });
  await openTab(page, 'Account');
  await getFirstButton(page, 'Settings').click();

  await page.getByRole('radio', { name: 'العربية' }).click();

  await getFirstButton(page, 'رجوع').click();
  await openTab(page, 'الرئيسية');
  await expect(page.getByText('بيت الشام').first()).toBeVisible();
  expect(await page.locator('#root').innerText()).not.toMatch(/[A-Za-z]/);
  expect(await getTabOffset(page, 'الرئيسية')).toBeGreaterThan(await getTabOffset(page, 'حسابي'));
});

test('a guest who signs up by phone returns to the cart', async ({ openApp }) => {
  const nationalNumber = `100${String(Date.now()).slice(-7)}`;
  const page = await openApp({ city: await getCity() });
  await openStore(page, 'Green Basket');
  await getFirstButton(page, 'Add Tomatoes').click();
  await getFirstButton(page, /View cart/).click();
  // Three units reach the store's minimum order.
  await getFirstButton(page, 'One more Tomatoes').click();
  await getFirstButton(page, 'One more Tomatoes').click();
  await getFirstButton(page, /^Sign in to order/).click();

  await page.getByLabel('Phone number').fill(`0${nationalNumber}`);
  await getFirstButton(page, 'Send code').click();
  await expect(page.getByText('Enter your code')).toBeVisible();
  await enterCode(page, await getSentCode(`+20${nationalNumber}`));
  await page.getByLabel('Your name').fill('Salma');
  await getFirstButton(page, 'Continue').click();

  await expect(page.getByRole('button', { name: /^Go to checkout/ })).toBeVisible();
});

test('signing in on a new device restores the saved address', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp();
  await getFirstButton(page, 'Sign in').click();

  await enterCode(page, await requestEmailCode(page, customer.user.email));

  await expect(page.getByRole('button', { name: /^Deliver to/ })).toContainText(customer.address.label);
});

test('signing out revokes the session and returns to browsing as a guest', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp({ account: customer });
  await openTab(page, 'Account');
  await getFirstButton(page, 'Settings').click();
  await getFirstButton(page, 'Sign out').click();

  await getFirstButton(page.getByRole('alertdialog'), 'Sign out').click();

  await expect(page.getByRole('button', { name: /^Deliver to/ })).toContainText('City center');
  await expect(() => expect(customer.api.get('/me')).rejects.toThrow('401')).toPass({ timeout: 20_000 });
});

test('a new rider waits for approval and then reaches the offers', async ({ openApp }) => {
  const admin = await signInAsAdmin();
  const page = await openApp();
  await getFirstButton(page, 'Sign in').click();
  const sessionResponse = page.waitForResponse('**/auth/verify');
  await enterCode(page, await requestEmailCode(page, generateEmail()));
  const { user } = await (await sessionResponse).json();
  await page.getByRole('radio', { name: 'Deliver' }).click();
  await page.getByLabel('Your name').fill('Karim');
  await getFirstButton(page, 'Continue').click();
  await getFirstButton(page, 'Start application').click();
  await page.getByRole('radio', { name: 'Bicycle' }).click();
  await getFirstButton(page, 'Send application').click();
  await expect(page.getByText('We’re reviewing your application')).toBeVisible();

  await admin.api.patch(`/admin/riders/${user.id}/status`, { status: 'approved' });

  await expect(page.getByRole('tab', { name: 'Offers' })).toBeVisible();
});
