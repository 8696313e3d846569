const { generateEmail, signIn } = require('../support/api');
const { openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const {
  advanceOrder,
  createCustomer,
  createRider,
  createStore,
  getCity,
  placeOrder,
  signInAsStore,
} = require('../support/scenario');

test('acceptance 12: both ledgers show the referral bonus after the first delivery', async ({ openApp }) => {
  const referrer = await createCustomer();
  const newcomer = { ...(await signIn(generateEmail())), city: referrer.city };
  const newcomerPage = await openApp({ account: newcomer });
  await newcomerPage.getByLabel('Your name').fill('Salma Nabil');
  await newcomerPage.getByLabel('Invite code').fill(referrer.user.referralCode);
  await newcomerPage.getByRole('button', { name: 'Continue' }).click();
  await expect(newcomerPage.getByRole('tab', { name: 'Home' })).toBeVisible();

  const store = await signInAsStore();
  const address = await newcomer.api.post('/addresses', referrer.address);
  const order = await placeOrder({ ...newcomer, address }, store.store);
  await advanceOrder(order, 'delivered', { store, rider: await createRider() });

  for (const page of [newcomerPage, await openApp({ account: referrer })]) {
    await page.getByRole('button', { name: /^[\d,]+ points/ }).click();
    await expect(page.getByText('Referral bonus')).toBeVisible();
    await expect(page.getByText('+ EGP 50.00')).toBeVisible();
  }
});

test('a customer copies the code of a coupon that a store has just published', async ({ openApp }) => {
  const code = `EID${Date.now()}`;
  const storePage = await openApp({ account: await createStore() });
  await openTab(storePage, 'Deals');
  await storePage.getByRole('button', { name: 'New deal' }).click();
  await storePage.getByRole('radio', { name: 'With a code' }).click();
  await storePage.getByRole('textbox', { name: 'Code' }).fill(code.toLowerCase());
  await storePage.getByLabel('Title in English').fill('Eid sweets');
  await storePage.getByRole('button', { name: 'Publish' }).click();
  await expect(storePage.getByRole('button', { name: 'Eid sweets' })).toBeVisible();

  const customerPage = await openApp({ city: await getCity() });
  await openTab(customerPage, 'Deals');
  await customerPage.getByRole('button', { name: `Copy code ${code}` }).click();

  await expect.poll(() => customerPage.evaluate(() => navigator.clipboard.readText())).toBe(code);
});
