const { guestApi } = require('../support/api');
const { getLastButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const {
  advanceOrder,
  createCustomer,
  createRider,
  getCity,
  placeOrder,
  signInAsAdmin,
  signInAsStore,
} = require('../support/scenario');

test('an admin creates and opens a city', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsAdmin() });
  const tariffs = {
    'Pay per job': '0.750',
    'Pay per km': '0.150',
    'Cash limit': '100',
    'Base price': '1',
    'Price per km': '0.200',
    'Medium adds': '0.250',
    'Large adds': '0.500',
  };

  await openTab(page, 'Cities');
  await getLastButton(page, 'Add a city').click();
  await page.getByLabel(/English/).fill('Muscat');
  await page.getByLabel(/Arabic/).fill('مسقط');
  await getLastButton(page, 'Country').click();
  await page.getByRole('radio', { name: 'Oman', exact: true }).click();
  await getLastButton(page, 'City center').click();
  await getLastButton(page, 'Confirm location').click();
  for (const [label, amount] of Object.entries(tariffs)) await page.getByLabel(label).fill(amount);
  await getLastButton(page, 'Create city').click();
  await page.getByRole('switch', { name: 'Muscat is open' }).click();

  await expect.poll(() => getCity('Muscat')).toBeDefined();
  expect(await guestApi.get('/cities/match?lat=23.6&lng=58.55')).toMatchObject({
    currency: 'OMR',
    timeZone: 'Asia/Muscat',
  });
});

test('an approval takes the waiting rider to their tabs', async ({ openApp }) => {
  const riderPage = await openApp({ account: await createRider({ name: 'Samir Awad', isApproved: false }) });
  const adminPage = await openApp({ account: await signInAsAdmin() });

  await openTab(adminPage, 'Approvals');
  await adminPage.getByRole('radio', { name: 'Riders' }).click();
  await getLastButton(adminPage.getByRole('group', { name: 'Samir Awad' }), 'Approve').click();

  await expect(riderPage.getByRole('tab', { name: 'Offers' })).toBeVisible();
});

test('a customer reports a problem and sees the refund and the reply', async ({ openApp }) => {
  const [customer, store, rider] = [await createCustomer(), await signInAsStore(), await createRider()];
  const order = await placeOrder(customer, store.store);
  await advanceOrder(order, 'delivered', { store, rider });
  const customerPage = await openApp({ account: customer });
  await openTab(customerPage, 'Orders');
  await getLastButton(customerPage, /^Bayt Al Sham/).click();
  await getLastButton(customerPage, 'Report a problem').click();
  await customerPage.getByRole('radio', { name: 'The order is very late' }).click();
  await getLastButton(customerPage, 'Send report').click();
  await expect(customerPage.getByText('In review')).toBeVisible();

  const adminPage = await openApp({ account: await signInAsAdmin() });
  await getLastButton(adminPage, `#${order.number}`).click();
  await getLastButton(adminPage, 'Refund').click();
  await getLastButton(adminPage, 'Delivery fee').click();
  await getLastButton(adminPage, /^Refund EGP/).click();
  await getLastButton(adminPage, 'Reply and resolve').click();
  await adminPage.getByRole('radio', { name: 'issued a refund' }).click();
  await getLastButton(adminPage, 'Send reply').click();

  await expect(customerPage.getByText('We’re sorry. We’ve issued a refund.')).toBeVisible();
  await expect(customerPage.getByRole('group', { name: 'Refunded' })).toContainText(order.deliveryFee);
});
