const { guestApi } = require('../support/api');
const { expect, test } = require('../support/fixtures');
const {
  advanceOrder,
  createCustomer,
  createRider,
  placeOrder,
  signInAsAdmin,
  signInAsStore,
} = require('../support/scenario');

const pressButton = (page, name) => page.getByRole('button', { name }).last().click();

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

  await page.getByRole('tab', { name: 'Cities' }).click();
  await pressButton(page, 'Add a city');
  await page.getByLabel(/English/).fill('Muscat');
  await page.getByLabel(/Arabic/).fill('مسقط');
  await pressButton(page, 'Country');
  await page.getByRole('radio', { name: 'Oman', exact: true }).click();
  await pressButton(page, 'City center');
  await pressButton(page, 'Confirm location');
  for (const [label, amount] of Object.entries(tariffs)) await page.getByLabel(label).fill(amount);
  await pressButton(page, 'Create city');
  await page.getByRole('switch', { name: 'Muscat is open' }).click();

  await expect(page.getByText('Muscat is now open')).toBeVisible();
  expect(await guestApi.get('/cities/match?lat=23.6&lng=58.55')).toMatchObject({
    currency: 'OMR',
    timeZone: 'Asia/Muscat',
  });
});

test('an approval takes the waiting rider to their tabs', async ({ openApp }) => {
  const riderPage = await openApp({ account: await createRider({ name: 'Samir Awad', isApproved: false }) });
  const adminPage = await openApp({ account: await signInAsAdmin() });

  await adminPage.getByRole('tab', { name: 'Approvals' }).click();
  await adminPage.getByRole('radio', { name: 'Riders' }).click();
  await pressButton(adminPage.getByRole('group', { name: 'Samir Awad' }), 'Approve');

  await expect(riderPage.getByRole('tab', { name: 'Offers' })).toBeVisible();
});

test('a customer reports a problem and sees the refund and the reply', async ({ openApp }) => {
  const [customer, store, rider] = [await createCustomer(), await signInAsStore(), await createRider()];
  const order = await placeOrder(customer, store.store);
  await advanceOrder(order, 'delivered', { store, rider });
  const customerPage = await openApp({ account: customer });
  await customerPage.getByRole('tab', { name: 'Orders' }).click();
  await pressButton(customerPage, /^Bayt Al Sham/);
  await pressButton(customerPage, 'Report a problem');
  await customerPage.getByRole('radio', { name: 'The order is very late' }).click();
  await pressButton(customerPage, 'Send report');
  await expect(customerPage.getByText('In review')).toBeVisible();

  const adminPage = await openApp({ account: await signInAsAdmin() });
  await pressButton(adminPage, `#${order.number}`);
  await pressButton(adminPage, 'Refund');
  await pressButton(adminPage, 'Delivery fee');
  await pressButton(adminPage, /^Refund EGP/);
  await pressButton(adminPage, 'Reply and resolve');
  await adminPage.getByRole('radio', { name: 'issued a refund' }).click();
  await pressButton(adminPage, 'Send reply');

  await expect(customerPage.getByText('We’re sorry. We’ve issued a refund.')).toBeVisible();
  await expect(customerPage.getByRole('group', { name: 'Refunded' })).toContainText(order.deliveryFee);
});
