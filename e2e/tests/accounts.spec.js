const { generateEmail, getSentCode } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const { createCustomer, getCity, signInAsAdmin } = require('../support/scenario');
const { enterCode, requestEmailCode } = require('../support/signInSteps');

const clickButton = (page, name) => page.getByRole('button', { name }).first().click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();
const getTabOffset = async (page, name) => (await page.getByRole('tab', { name }).boundingBox()).x;

test('acceptance 1: with location denied, picking a city loads its stores', async ({ openApp }) => {
  const page = await openApp();

  await clickButton(page, 'Kuwait City');

  await expect(page.getByText('Dar Al Machboos').first()).toBeVisible();
});

test('acceptance 1: picking a city without stores shows the empty state', async ({ openApp }) => {
  const page = await openApp();

  await clickButton(page, 'Mansoura');

  await expect(page.getByText('No stores open near this address yet.')).toBeVisible();
});

test('a granted location opens its city without a question', async ({ openApp }) => {
  const page = await openApp({ point: (await getCity()).center });

  await expect(page.getByRole('button', { name: /Deliver to · Cairo · Near you/ })).toBeVisible();
});

test('acceptance 11: switching to Arabic translates the text and mirrors the layout', async ({ openApp }) => {
  const page = await openApp({ city: await getCity() });
  await openTab(page, 'Account');
  await clickButton(page, 'Settings');

  await page.getByRole('radio', { name: 'العربية' }).click();

  await clickButton(page, 'رجوع');
  await openTab(page, 'الرئيسية');
  await expect(page.getByText('بيت الشام').first()).toBeVisible();
  expect(await page.locator('#root').innerText()).not.toMatch(/[A-Za-z]/);
  expect(await getTabOffset(page, 'الرئيسية')).toBeGreaterThan(await getTabOffset(page, 'حسابي'));
});

test('a guest who signs up by phone returns to the cart', async ({ openApp }) => {
  const nationalNumber = `100${String(Date.now()).slice(-7)}`;
  const page = await openApp({ city: await getCity() });
  await clickButton(page, /^Green Basket/);
  await clickButton(page, 'Add Tomatoes');
  await clickButton(page, /View cart/);
  // Three units reach the store's minimum order.
  await clickButton(page, 'One more Tomatoes');
  await clickButton(page, 'One more Tomatoes');
  await clickButton(page, /^Sign in to order/);

  await page.getByLabel('Phone number').fill(`0${nationalNumber}`);
  await clickButton(page, 'Send code');
  await expect(page.getByText('Enter your code')).toBeVisible();
  await enterCode(page, await getSentCode(`+20${nationalNumber}`));
  await page.getByLabel('Your name').fill('Salma');
  await clickButton(page, 'Continue');

  await expect(page.getByRole('button', { name: /^Go to checkout/ })).toBeVisible();
});

test('signing in on a new device restores the saved address', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp();
  await clickButton(page, 'Sign in');

  await enterCode(page, await requestEmailCode(page, customer.user.email));

  await expect(page.getByRole('button', { name: /^Deliver to/ })).toContainText(customer.address.label);
});

test('signing out revokes the session and returns to browsing as a guest', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp({ account: customer });
  await openTab(page, 'Account');
  await clickButton(page, 'Settings');
  await clickButton(page, 'Sign out');

  await clickButton(page.getByRole('alertdialog'), 'Sign out');

  await expect(page.getByRole('button', { name: /^Deliver to/ })).toContainText('City center');
  await expect(customer.api.get('/me')).rejects.toThrow('401');
});

test('a new rider waits for approval and then reaches the offers', async ({ openApp }) => {
  const admin = await signInAsAdmin();
  const page = await openApp();
  await clickButton(page, 'Sign in');
  const sessionResponse = page.waitForResponse('**/auth/verify');
  await enterCode(page, await requestEmailCode(page, generateEmail()));
  const { user } = await (await sessionResponse).json();
  await page.getByRole('radio', { name: 'Deliver' }).click();
  await page.getByLabel('Your name').fill('Karim');
  await clickButton(page, 'Continue');
  await clickButton(page, 'Start application');
  await page.getByRole('radio', { name: 'Bicycle' }).click();
  await clickButton(page, 'Send application');
  await expect(page.getByText('We’re reviewing your application')).toBeVisible();

  await admin.api.patch(`/admin/riders/${user.id}/status`, { status: 'approved' });

  await expect(page.getByRole('tab', { name: 'Offers' })).toBeVisible();
});
