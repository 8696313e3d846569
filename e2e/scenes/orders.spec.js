const { guestApi } = require('../support/api');
const { getExactButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { openTracking } = require('../support/orders');
const { placeParcel } = require('../support/parcels');
const {
  advanceOrder,
  buildOrderLine,
  createCustomer,
  createRider,
  createStore,
  getCity,
  placeOrder,
  signInAsStore,
} = require('../support/scenario');
const { captureOverlay, captureQueryStates, captureScreen } = require('../support/screenshots');

const TABLET_VIEWPORT = { width: 1080, height: 810 };

async function placeMealOrder(customer, store, fields) {
  const lines = [
    await buildOrderLine(store, 'Chicken shawarma', { qty: 2 }),
    await buildOrderLine(store, 'Falafel plate', { note: 'No tahini, sesame allergy' }),
  ];
  return placeOrder(customer, store, { lines, ...fields });
}

async function placeScheduledOrder(customer, store) {
  const { items: slots } = await guestApi.get(`/stores/${store.id}/slots`);
  return placeMealOrder(customer, store, { scheduledFor: slots[40].startsAt });
}

test('orders: empty', async ({ openApp }) => {
  const guestPage = await openApp({ city: await getCity() });
  await openTab(guestPage, 'Orders');
  await captureScreen(guestPage, 'orders/guest');

  const page = await openApp({ account: await createCustomer() });
  await openTab(page, 'Orders');
  await expect(page.getByText('No orders yet')).toBeVisible();
  await captureScreen(page, 'orders/empty');
});

test('orders: from placement to review', async ({ openApp }) => {
  const [customer, store, rider] = [await createCustomer(), await signInAsStore(), await createRider()];
  const order = await placeMealOrder(customer, store.store, { requirePin: true, couponCode: 'AHLAN10' });
  const page = await openApp({ account: customer });
  await openTracking(page);
  await captureScreen(page, 'orders/tracking-placed');
  await captureOverlay(page, 'orders/cancel', getExactButton(page, 'Cancel order'));

  await advanceOrder(order, 'picked_up', { store, rider });
  await rider.api.post('/rider/location', { lat: 30.0635, lng: 31.2215, heading: 330 });
  await expect(page.getByRole('img', { name: 'Your rider' })).toBeVisible();
  await captureScreen(page, 'orders/tracking');
  await captureQueryStates(page, 'orders/tracking');

  await advanceOrder(order, 'delivered', { store, rider });
  await expect(getExactButton(page, 'Rate your order')).toBeVisible();
  await captureScreen(page, 'orders/tracking-delivered');
  await getExactButton(page, 'Rate your order').click();
  await captureQueryStates(page, 'orders/rate');
  await page.getByRole('radio', { name: '4 out of 5' }).first().click();
  await page.getByRole('radio', { name: '5 out of 5' }).nth(1).click();
  await getExactButton(page, 'Send review').click();
  await captureScreen(page, 'orders/rate');
  await page.getByRole('radio', { name: '5 out of 5' }).last().click();
  await page.getByRole('textbox').fill('Arrived hot, and the garlic cream is the best in town.');
  await getExactButton(page, 'Send review').click();

  await getExactButton(page, `Order ${order.number}`).click();
  await expect(getExactButton(page, 'Edit review')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'orders/details');
  await getExactButton(page, 'Report a problem').scrollIntoViewIfNeeded();
  await captureScreen(page, 'orders/details-end');
  await captureQueryStates(page, 'orders/details');
  await getExactButton(page, 'View store').click();
  await getExactButton(page, /reviews/).click();
  await expect(page.getByText('Quality 5/5').first()).toBeVisible();
  await captureScreen(page, 'orders/reviews');
  await captureQueryStates(page, 'orders/reviews');
});

test('orders: list, parcel, scheduled and rejected', async ({ openApp }) => {
  const [customer, store, rider] = [await createCustomer(), await signInAsStore(), await createRider()];
  await advanceOrder(await placeMealOrder(customer, store.store), 'delivered', { store, rider });
  const order = await placeMealOrder(customer, store.store);
  await placeScheduledOrder(customer, store.store);
  await advanceOrder(await placeParcel(customer), 'picked_up', { rider });
  const page = await openApp({ account: customer });
  await openTab(page, 'Orders');
  await expect(getExactButton(page, 'Reorder')).toBeVisible();
  await captureScreen(page, 'orders/list');
  await captureQueryStates(page, 'orders/list');

  await getExactButton(page, /Scheduled/).click();
  await captureScreen(page, 'orders/tracking-scheduled');
  await getExactButton(page, 'Back').click();

  await getExactButton(page, /Waiting for the store/).click();
  await store.api.patch(`/orders/${order.id}/status`, { status: 'rejected', reason: 'too_busy' });
  await expect(page.getByText('The store is too busy')).toBeVisible();
  await captureScreen(page, 'orders/tracking-rejected');
  await getExactButton(page, 'Back').click();

  await getExactButton(page, /delivering your parcel/).click();
  await page.clock.setFixedTime(Date.now() + 120_000);
  await expect(page.getByText(/Location last updated/)).toBeVisible();
  await captureScreen(page, 'orders/tracking-parcel-stale');
});

test('board: empty', async ({ openApp }) => {
  const account = await createStore();
  const page = await openApp({ account });
  await expect(getExactButton(page, 'Add your items')).toBeVisible();
  await captureScreen(page, 'board/no-items');

  const section = await account.api.post('/my-store/sections', { nameEn: 'Savory' });
  await account.api.post('/my-store/items', { sectionId: section.id, nameEn: 'Cheese feteer', price: '85' });
  await page.reload();
  await expect(page.getByText('No new orders')).toBeVisible();
  await captureScreen(page, 'board/empty');
  await page.getByRole('switch', { name: 'Taking orders' }).click();
  await getExactButton(page, /^30 min/).click();
  await expect(page.getByText('Orders are paused')).toBeVisible();
  await captureScreen(page, 'board/paused');

  await openTab(page, 'Sales');
  await getExactButton(page, /^Reviews/).click();
  await expect(page.getByRole('heading', { name: 'No reviews yet' })).toBeVisible();
  await captureScreen(page, 'orders/reviews-empty');
});

test('board: orders and a missing item', async ({ openApp }) => {
  const [customer, store] = [await createCustomer(), await signInAsStore()];
  await advanceOrder(await placeMealOrder(customer, store.store), 'preparing', { store });
  await advanceOrder(await placeOrder(customer, store.store), 'ready', { store });
  await placeMealOrder(customer, store.store);
  await placeOrder(customer, store.store);
  await placeScheduledOrder(customer, store.store);
  const page = await openApp({ account: store });
  await expect(page.getByRole('radio', { name: 'New 2' })).toBeVisible();
  await captureScreen(page, 'board/new');
  await captureQueryStates(page, 'board/new');
  await getExactButton(page, 'Reject').first().click();
  await page.getByRole('radio', { name: 'Another reason' }).click();
  await captureScreen(page, 'board/reject');
  await getExactButton(page, 'Close').click();
  await page.getByRole('radio', { name: 'Scheduled' }).click();
  await captureScreen(page, 'board/scheduled');

  await page.getByRole('radio', { name: 'Preparing' }).click();
  await getExactButton(page, 'Edit').click();
  await captureScreen(page, 'board/order');
  await captureQueryStates(page, 'board/order');
  await getExactButton(page, 'Missing: Falafel plate').click();
  await captureScreen(page, 'board/missing-item');
  await page.getByRole('checkbox', { name: 'Mark it sold out' }).click();
  await getExactButton(page, 'Suggest a replacement').click();
  await page.getByRole('dialog').last().locator('input').fill('Fattoush');
  await getExactButton(page, /^Fattoush/).click();
  await expect(page.getByText(/You suggested Fattoush/).last()).toBeVisible();

  const customerPage = await openApp({ account: customer });
  await openTracking(customerPage);
  await expect(getExactButton(customerPage, 'Replace it')).toBeVisible();
  await captureScreen(customerPage, 'orders/tracking-replacement');

  const tabletPage = await openApp({ account: store, viewport: TABLET_VIEWPORT });
  await expect(getExactButton(tabletPage, 'Mark ready')).toBeVisible();
  await captureScreen(tabletPage, 'board/tablet');
  await openTab(tabletPage, 'Sales');
  await captureScreen(tabletPage, 'board/tablet-sales');
});
