const { buildSavedLine, completePaymentSetup, openCart } = require('../support/checkout');
const { getExactButton } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { createCustomer, createRider, createStore, signInAsStore } = require('../support/scenario');

const HOUR_MS = 60 * 60_000;

async function openShawarmaCart(page) {
  const { store } = await signInAsStore();
  await openCart(page, store, [await buildSavedLine(store, 'Chicken shawarma')]);
}

async function getActiveOrder(customer) {
  const listOrders = async () => (await customer.api.get('/orders?scope=active')).items;
  await expect.poll(listOrders).toHaveLength(1);
  return (await listOrders())[0];
}

test('acceptance 4: a 10% coupon on a subtotal of 100 with a fee of 10 gives a total of 100', async ({
  openApp,
}) => {
  const { api, store } = await createStore({ nameEn: 'Round Numbers' });
  await api.patch('/my-store', { deliveryFee: '10' });
  const section = await api.post('/my-store/sections', { nameEn: 'Pies' });
  await api.post('/my-store/items', { sectionId: section.id, nameEn: 'Cheese feteer', price: '100' });
  const page = await openApp({ account: await createCustomer() });
  await openCart(page, store, [await buildSavedLine(store, 'Cheese feteer')]);
  await expect(page.getByRole('group', { name: /^Total EGP\s110\.00/ })).toBeVisible();

  await page.getByRole('textbox', { name: 'Coupon code' }).fill('ahlan10');
  await getExactButton(page, 'Apply').click();

  await expect(page.getByRole('group', { name: /^Total EGP\s100\.00/ })).toBeVisible();
});

test('acceptance 5: the earliest slot is at least an hour ahead', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp({ account: customer });
  await openShawarmaCart(page);
  const openedAt = Date.now();

  await page.getByRole('radio', { name: /^Schedule/ }).click();
  await page.getByRole('dialog').getByRole('radiogroup').getByRole('radio').first().click();
  const [previewRequest] = await Promise.all([
    page.waitForRequest(
      (request) => request.url().endsWith('/cart/preview') && request.postDataJSON()?.scheduledFor,
    ),
    getExactButton(page, /^Confirm/).click(),
  ]);

  expect(Date.parse(previewRequest.postDataJSON().scheduledFor) - openedAt).toBeGreaterThanOrEqual(HOUR_MS);
});

test('a declined card keeps the cart, and another card places the order', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp({ account: customer });
  await openShawarmaCart(page);
  await getExactButton(page, /^Go to checkout/).click();
  await completePaymentSetup(page, page.getByRole('radio', { name: 'Card' }), '9995');
  await expect(page.getByRole('radio', { name: /9995/ })).toBeChecked();

  await getExactButton(page, /^Place order/).click();
  await expect(page.getByRole('alert')).toContainText('not enough funds');

  await getExactButton(page, 'Change card').click();
  await completePaymentSetup(page, getExactButton(page, 'Add a card'), '4242');
  await expect(page.getByRole('radio', { name: /^Card.*4242/ })).toBeChecked();
  await getExactButton(page, /^Place order/).click();

  await expect(page.getByRole('listitem', { name: 'Order placed' })).toBeVisible();
  expect(await getActiveOrder(customer)).toMatchObject({ payMethod: 'card', paymentStatus: 'authorized' });
  await getExactButton(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  await expect(getExactButton(page, /View cart/)).toBeHidden();
});

test('a retry after a lost response and a restart places one order', async ({ openApp }) => {
  const customer = await createCustomer();
  const page = await openApp({ account: customer });
  await openShawarmaCart(page);
  await getExactButton(page, /^Go to checkout/).click();
  await page.route('**/orders', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await getExactButton(page, /^Place order/).click();
  await expect(getExactButton(page, /^Try again/)).toBeVisible();

  await page.reload();
  await getExactButton(page, /View cart/).click();
  await getExactButton(page, /^Go to checkout/).click();
  await getExactButton(page, /^Try again/).click();

  await expect(page.getByRole('listitem', { name: 'Order placed' })).toBeVisible();
  expect((await customer.api.get('/orders?scope=active')).items).toHaveLength(1);
});

test('a parcel goes from the form to its recipient and is paid from a wallet', async ({ openApp }) => {
  const [customer, rider] = [await createCustomer(), await createRider()];
  await customer.api.post('/addresses', { label: 'Office', line: '9 Tahrir St', lat: 30.0385, lng: 31.2119 });
  const page = await openApp({ account: customer });
  const riderPage = await openApp({ account: rider, point: rider.point });

  await getExactButton(page, 'Parcel').click();
  await getExactButton(page, /^Drop-off/).click();
  await page.getByRole('radio', { name: /^Office/ }).click();
  await page.getByRole('radio', { name: /^Medium/ }).click();
  await page.getByRole('textbox', { name: 'What’s inside' }).fill('Birthday gift');
  await page.getByRole('textbox', { name: 'Recipient’s name' }).fill('Omar Said');
  await page.getByRole('textbox', { name: 'Recipient’s phone' }).fill('01223456789');
  await getExactButton(page, /^Continue · EGP/).click();
  await completePaymentSetup(page, page.getByRole('radio', { name: 'Wallet' }), '4567');
  await expect(page.getByRole('radio', { name: /4567/ })).toBeChecked();
  await getExactButton(page, /^Place order/).click();
  const order = await getActiveOrder(customer);

  for (const label of ['Accept', 'Picked up', 'Confirm pickup'])
    await getExactButton(riderPage, label).click();
  await expect(riderPage.getByText('Omar Said').first()).toBeVisible();
  for (const label of ['Delivered', 'Confirm delivery']) await getExactButton(riderPage, label).click();

  await getExactButton(page, /^Rate/).click();
  await expect(page.getByRole('radiogroup')).toHaveCount(1);
  await page.getByRole('radio').last().click();
  await getExactButton(page, 'Send review').click();
  await expect
    .poll(() => customer.api.get(`/orders/${order.id}`))
    .toMatchObject({ status: 'delivered', paymentStatus: 'captured', review: { deliveryStars: 5 } });
});
