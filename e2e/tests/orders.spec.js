const { openStore } = require('../support/browsing');
const { getExactButton, getFirstButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { openTracking } = require('../support/orders');
const { saveCard } = require('../support/payments');
const {
  advanceOrder,
  buildOrderLine,
  createCustomer,
  createRider,
  placeOrder,
  signInAsStore,
} = require('../support/scenario');

const LOCATION_UPDATE_TIMEOUT_MS = 15_000;

const getCurrentStep = (page, label) => page.getByRole('listitem', { name: `${label} · now` });
const getBoardCard = (page, order) => page.getByRole('group', { name: `Order ${order.number}` });

async function createParties() {
  return { customer: await createCustomer(), store: await signInAsStore(), rider: await createRider() };
}

async function selectStars(page, question, stars) {
  await page
    .getByRole('radiogroup', { name: question })
    .getByRole('radio', { name: `${stars} out of 5` })
    .click();
}

test('customer, store and rider take one order to the door', async ({ openApp }) => {
  const { customer, store, rider } = await createParties();
  const customerPage = await openApp({ account: customer });
  const storePage = await openApp({ account: store });
  const riderPage = await openApp({ account: rider, point: rider.point });

  await openStore(customerPage, 'Bayt Al Sham');
  await getFirstButton(customerPage, /^Chicken shawarma/).click();
  await customerPage.getByRole('radio', { name: 'Large' }).click();
  await getExactButton(customerPage, /^Add to cart/).click();
  await getExactButton(customerPage, /View cart/).click();
  await getExactButton(customerPage, /^Go to checkout/).click();
  await getExactButton(customerPage, /^Place order/).click();
  await expect(getCurrentStep(customerPage, 'Order placed')).toBeVisible();

  const [order] = (await customer.api.get('/orders?scope=active')).items;
  await getExactButton(getBoardCard(storePage, order), /^Accept/).click();
  await storePage.getByRole('radio', { name: 'Preparing' }).click();
  await getExactButton(getBoardCard(storePage, order), 'Start preparing').click();
  await getExactButton(getBoardCard(storePage, order), 'Mark ready').click();

  await getExactButton(riderPage, 'Accept').click();
  await getExactButton(riderPage, 'Picked up').click();
  await getExactButton(riderPage, 'Confirm pickup').click();
  await expect(customerPage.getByRole('img', { name: 'Your rider' })).toBeVisible();
  await getExactButton(riderPage, 'Delivered').click();
  await getExactButton(riderPage, /^Cash collected/).click();

  await expect(customerPage.getByRole('heading', { name: 'Delivered' })).toBeVisible();
  expect((await customer.api.get(`/orders/${order.id}`)).paymentStatus).toBe('cash_collected');
});

test('acceptance 6: the timeline of a card order follows the store without a refresh', async ({
  openApp,
}) => {
  const [customer, store] = [await createCustomer(), await signInAsStore()];
  await saveCard(customer);
  const order = await placeOrder(customer, store.store, { payMethod: 'card' });
  const customerPage = await openApp({ account: customer });
  await openTracking(customerPage);
  const storePage = await openApp({ account: store });

  await getExactButton(getBoardCard(storePage, order), /^Accept/).click();
  await expect(getCurrentStep(customerPage, 'Accepted')).toBeVisible();

  await storePage.getByRole('radio', { name: 'Preparing' }).click();
  await getExactButton(getBoardCard(storePage, order), 'Start preparing').click();
  await expect(getCurrentStep(customerPage, 'Being prepared')).toBeVisible();

  await getExactButton(getBoardCard(storePage, order), 'Mark ready').click();
  await expect(getCurrentStep(customerPage, 'Ready')).toBeVisible();
});

test('acceptance 7: the marker and the ETA follow the rider within 15 s', async ({ openApp }) => {
  const { customer, store, rider } = await createParties();
  await advanceOrder(await placeOrder(customer, store.store), 'picked_up', { store, rider });
  await rider.api.post('/rider/location', rider.point);
  const riderPage = await openApp({ account: rider, point: rider.point });
  await expect(riderPage.getByRole('tab', { name: 'Active job' })).toBeVisible();
  const page = await openApp({ account: customer });
  await openTracking(page);
  await expect(page.getByRole('heading', { name: '7 min' })).toBeVisible();
  const marker = page.getByRole('img', { name: 'Your rider' });
  const initialPosition = await marker.boundingBox();

  await riderPage.context().setGeolocation({ latitude: 30.0655, longitude: 31.2195 });

  await expect(page.getByRole('heading', { name: '2 min' })).toBeVisible({
    timeout: LOCATION_UPDATE_TIMEOUT_MS,
  });
  await expect.poll(async () => (await marker.boundingBox()).y).toBeLessThan(initialPosition.y);
});

test('acceptance 9: a review appears on the store, and a second one is refused', async ({ openApp }) => {
  const { customer, store, rider } = await createParties();
  const order = await advanceOrder(await placeOrder(customer, store.store), 'delivered', { store, rider });
  const reviewText = `Order ${order.number} arrived hot`;
  const [page, secondPage] = [await openApp({ account: customer }), await openApp({ account: customer })];
  for (const devicePage of [page, secondPage]) {
    await openTab(devicePage, 'Orders');
    await getExactButton(devicePage, 'Rate').click();
    await selectStars(devicePage, 'How was the store?', 4);
    await selectStars(devicePage, 'How was the food?', 5);
    await selectStars(devicePage, 'How was the delivery?', 3);
    await devicePage.getByRole('textbox').fill(reviewText);
  }

  await getExactButton(page, 'Send review').click();
  await getExactButton(page, /^Bayt Al Sham Delivered/).click();
  await getExactButton(page, 'View store').click();
  await getExactButton(page, /reviews/).click();
  await expect(page.getByText(reviewText).filter({ visible: true })).toBeVisible();

  await getExactButton(secondPage, 'Send review').click();
  await expect(secondPage.getByText('You’ve already rated this order.')).toBeVisible();
});

test('acceptance 10: reorder fills the cart and flags the sold-out line', async ({ openApp }) => {
  const { customer, store, rider } = await createParties();
  const lines = [
    await buildOrderLine(store.store, 'Chicken shawarma', { qty: 2 }),
    await buildOrderLine(store.store, 'Fattoush'),
  ];
  await advanceOrder(await placeOrder(customer, store.store, { lines }), 'delivered', { store, rider });
  const setInStock = (inStock) => store.api.put(`/my-store/items/${lines[1].itemId}/stock`, { inStock });
  const page = await openApp({ account: customer });
  const getVisibleText = (text) => page.getByText(text, { exact: true }).filter({ visible: true });
  await openTab(page, 'Orders');

  await setInStock(false);
  try {
    await getExactButton(page, 'Reorder').click();

    await expect(getVisibleText('Chicken shawarma')).toBeVisible();
    await expect(getVisibleText('Fattoush')).toBeVisible();
    await expect(getVisibleText('Out of stock')).toHaveCount(1);
    await expect(getExactButton(page, /^Go to checkout/)).toBeDisabled();
  } finally {
    await setInStock(true);
  }
});
