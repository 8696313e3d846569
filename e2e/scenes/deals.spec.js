const { guestApi } = require('../support/api');
const { getButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const {
  createCustomer,
  createStore,
  getCity,
  signInAsAdmin,
  signInAsSeedUser,
} = require('../support/scenario');
const { captureOverlay, captureQueryStates, captureScreen } = require('../support/screenshots');

const scrollTo = (locator) => locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));

async function findCityWithoutStores() {
  for (const city of (await guestApi.get('/cities')).items) {
    if ((await guestApi.get(`/stores?cityId=${city.id}`)).items.length === 0) return city;
  }
  throw new Error('every active city has stores');
}

test('customer deals', async ({ openApp }) => {
  const page = await openApp({ account: await createCustomer() });
  await openTab(page, 'Deals');
  await expect(page.getByText('AHLAN10')).toBeVisible();
  await captureScreen(page, 'deals/deals');
  await scrollTo(page.getByText('SUSHI15'));
  await captureScreen(page, 'deals/deals-stores');
  await captureQueryStates(page, 'deals/deals');
  await getButton(page, 'See all flash sales').click();
  await captureScreen(page, 'deals/flash-sales');
  await captureQueryStates(page, 'deals/flash-sales');
});

test('no deals', async ({ openApp }) => {
  const page = await openApp({ city: await findCityWithoutStores() });
  await openTab(page, 'Deals');
  await expect(page.getByText('No coupons right now')).toBeVisible();
  await captureScreen(page, 'deals/deals-empty');
});

test('wallet', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsSeedUser('customer') });
  await getButton(page, /^[\d,]+ points/).click();
  await expect(page.getByText('Points earned').first()).toBeVisible();
  await captureScreen(page, 'deals/wallet');
  await captureQueryStates(page, 'deals/wallet');
});

test('wallet in a city with another currency', async ({ openApp }) => {
  const account = await signInAsSeedUser('customer');
  const page = await openApp({ account, city: await getCity('Kuwait City'), address: null });
  await getButton(page, '0 points').click();
  await expect(page.getByText('For orders priced in EGP')).toBeVisible();
  await captureScreen(page, 'deals/wallet-other-currency');
});

test('wallet of a new customer', async ({ openApp }) => {
  const referrer = await createCustomer();
  const page = await openApp({ account: await createCustomer() });
  await getButton(page, '0 points').click();
  await expect(page.getByText('No rewards yet')).toBeVisible();
  await captureScreen(page, 'deals/wallet-empty');
  await getButton(page, 'Have an invite code?').click();
  await page.getByRole('textbox', { name: 'Invite code' }).fill('K7M2QX');
  await getButton(page, 'Add code').click();
  await expect(page.getByText('We don’t recognize that invite code.')).toBeVisible();
  await captureScreen(page, 'deals/invite-code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(referrer.user.referralCode);
  await getButton(page, 'Add code').click();
  await expect(page.getByText('is yours after your first delivery')).toBeVisible();
  await captureScreen(page, 'deals/wallet-pending-bonus');
});

test('store deals', async ({ openApp }) => {
  const page = await openApp({ account: await createStore() });
  await openTab(page, 'Deals');
  await expect(page.getByText('No deals running')).toBeVisible();
  await captureScreen(page, 'deals/store-deals-empty');

  await getButton(page, 'New deal').click();
  await page.getByRole('radio', { name: 'With a code' }).click();
  await page.getByLabel('Percent off').fill('150');
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'deals/coupon-editor-invalid');
  await page.getByRole('textbox', { name: 'Code' }).fill(`IFTAR${Date.now() % 10_000}`);
  await page.getByLabel('Percent off').fill('25');
  await page.getByLabel('Title in English').fill('Iftar for the family');
  await page.getByLabel('Title in Arabic').fill('إفطار يجمع العائلة');
  await page.getByRole('checkbox', { name: 'Ramadan' }).click();
  await page.getByLabel('Minimum order').fill('300');
  await page.getByLabel('Total uses').fill('200');
  await captureScreen(page, 'deals/coupon-editor-limits');
  await scrollTo(page.getByLabel('Title in English'));
  await captureScreen(page, 'deals/coupon-editor-title');
  await scrollTo(page.getByText('What customers see'));
  await captureScreen(page, 'deals/coupon-editor');

  await getButton(page, 'Publish').click();
  await expect(page.getByText('0 of 200 used')).toBeVisible();
  await captureScreen(page, 'deals/store-deals');
  await captureQueryStates(page, 'deals/store-deals');
  await getButton(page, 'Iftar for the family').click();
  await captureOverlay(page, 'deals/end-deal', getButton(page, 'End this deal'));
  await getButton(page, 'End this deal').click();
  await getButton(page, 'End now').click();
  await expect(page.getByText('No deals running')).toBeVisible();
});

test('admin coupons and rewards', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsAdmin() });
  await openTab(page, 'Deals');
  await expect(page.getByText('AHLAN10')).toBeVisible();
  await captureScreen(page, 'deals/admin-coupons');
  await captureQueryStates(page, 'deals/admin-coupons');
  await page.getByRole('radio', { name: 'Rewards' }).click();
  await expect(page.getByText('Value of a point')).toBeVisible();
  await captureScreen(page, 'deals/admin-rewards');
  await getButton(page, 'Edit reward rules').click();
  await captureScreen(page, 'deals/reward-rule-editor');
});

test('admin view of store deals', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsAdmin() });
  await openTab(page, 'Deals');
  await page.getByRole('radio', { name: 'By stores' }).click();
  await expect(page.getByText('SUSHI15')).toBeVisible();
  await captureScreen(page, 'deals/admin-store-deals');
  await getButton(page, 'SUSHI15').click();
  await captureScreen(page, 'deals/admin-store-deal');
  await captureOverlay(page, 'deals/revoke-deal', getButton(page, 'Stop this deal'));
});

test('admin flash sales', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsAdmin() });
  await openTab(page, 'Deals');
  await page.getByRole('radio', { name: 'Flash sales' }).click();
  await expect(page.getByText('Strawberries 500 g')).toBeVisible();
  await captureScreen(page, 'deals/admin-flash-sales');
  await getButton(page, 'New flash sale').click();
  await getButton(page, 'Publish').click();
  await captureScreen(page, 'deals/flash-sale-editor-errors');
  await getButton(page, /^Store/).click();
  await getButton(page, 'Bayt Al Sham').click();
  await getButton(page, /^Item/).click();
  await getButton(page, /^Chicken shawarma ·/).click();
  await page.getByLabel('Sale price').fill('65');
  await captureScreen(page, 'deals/flash-sale-editor');
});
