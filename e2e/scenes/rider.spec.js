const { expect, test } = require('../support/fixtures');
const { placeParcel } = require('../support/parcels');
const {
  acceptOffer,
  advanceOrder,
  buildOrderLine,
  createCustomer,
  createRider,
  placeOrder,
  signInAsAdmin,
  signInAsSeedUser,
  signInAsStore,
} = require('../support/scenario');
const { captureQueryStates, captureScreen } = require('../support/screenshots');

const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const openTab = (page, name) => page.getByRole('tab', { name }).click();

async function createOrder(status, fields) {
  const [customer, store] = [await createCustomer(), await signInAsStore()];
  const { items } = await customer.api.get(`/stores/${store.store.id}/items?limit=3`);
  const lines = await Promise.all(
    items.map((item, index) => buildOrderLine(store.store, item.nameEn, { qty: index ? 1 : 2 })),
  );
  const order = await placeOrder(customer, store.store, { lines, ...fields });
  await advanceOrder(order, status, { store });
  return { customer, store, order };
}

test('rider availability', async ({ openApp }) => {
  const rider = await createRider({ isAvailable: false });
  const page = await openApp({ account: rider });
  await expect(page.getByText('Ready to ride?')).toBeVisible();
  await captureScreen(page, 'rider/off-duty');
  await pressButton(page, 'Go online');
  await captureScreen(page, 'rider/location-explanation');
  await pressButton(page, 'Close');
  await openTab(page, 'Active job');
  await captureScreen(page, 'rider/job-empty');
  await openTab(page, 'Earnings');
  await expect(page.getByText('No jobs in this period')).toBeVisible();
  await captureScreen(page, 'rider/earnings-empty');

  await rider.api.put('/rider/availability', { isAvailable: true });
  await page.reload();
  await expect(page.getByRole('button', { name: 'Turn on' })).toBeVisible();
  await captureScreen(page, 'rider/location-revoked');
  await captureQueryStates(page, 'rider/offers');
});

test('rider goods job', async ({ openApp }) => {
  const rider = await createRider();
  const page = await openApp({ account: rider, point: rider.point });
  await expect(page.getByText('Looking for jobs near you')).toBeVisible();
  await captureScreen(page, 'rider/offers-empty');

  const { order } = await createOrder('ready', { requirePin: true });
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'rider/offer');
  await pressButton(page, 'Accept');
  await expect(page.getByText('Go to the store')).toBeVisible();
  await captureScreen(page, 'rider/job-to-store');
  await pressButton(page, 'Picked up');
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'rider/pickup-checklist');
  await pressButton(page, 'Confirm pickup');
  await expect(page.getByText('Go to the customer')).toBeVisible();
  await captureScreen(page, 'rider/job-to-customer');
  await captureQueryStates(page, 'rider/job');

  await pressButton(page, 'Delivered');
  await page
    .getByRole('textbox', { name: 'Delivery code' })
    .fill(order.deliveryPin === '0000' ? '1111' : '0000');
  await pressButton(page, 'Cash collected');
  await expect(page.getByText('4 tries left')).toBeVisible();
  await captureScreen(page, 'rider/delivery');
  await page.getByRole('textbox', { name: 'Delivery code' }).fill(order.deliveryPin);
  await pressButton(page, 'Cash collected');
  await expect(page.getByText('Delivery complete')).toBeVisible();
  await captureScreen(page, 'rider/job-delivered');
});

test('rider parcel job', async ({ openApp }) => {
  const rider = await createRider();
  const page = await openApp({ account: rider, point: rider.point });
  await openTab(page, 'Earnings');
  const order = await placeParcel(await createCustomer());
  await pressButton(page, 'View');
  await captureScreen(page, 'rider/parcel-offer');
  await pressButton(page, 'Accept');
  await expect(page.getByText('Go to the sender')).toBeVisible();
  await captureScreen(page, 'rider/parcel-job');
  await pressButton(page, 'Parcel');
  await captureScreen(page, 'rider/parcel-contents');
  await pressButton(page, 'Close');
  await pressButton(page, 'Leave job');
  await captureScreen(page, 'rider/leave-job');
  await pressButton(page, 'Keep the job');

  const admin = await signInAsAdmin();
  await admin.api.patch(`/orders/${order.id}/status`, { status: 'cancelled', reason: 'Sender is away' });
  await expect(page.getByText('This job was cancelled')).toBeVisible();
  await captureScreen(page, 'rider/job-cancelled');
});

test('rider earnings', async ({ openApp }) => {
  const rider = await signInAsSeedUser('rider');
  const page = await openApp({ account: rider, point: rider.point });
  const firstJob = page.getByRole('button', { name: /\d km/ }).first();
  await openTab(page, 'Earnings');
  await expect(firstJob).toBeVisible();
  await captureScreen(page, 'rider/earnings');
  await firstJob.click();
  await expect(page.getByText('Your pay')).toBeVisible();
  await captureScreen(page, 'rider/job-details');
  await captureQueryStates(page, 'rider/job-details');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'Day' }).click();
  await expect(page.getByRole('progressbar')).toBeHidden();
  await captureScreen(page, 'rider/earnings-day');
  await captureQueryStates(page, 'rider/earnings');
});

test('chat', async ({ openApp }) => {
  const rider = await createRider();
  const { customer, order } = await createOrder('ready');
  await acceptOffer(rider, order);
  const riderPage = await openApp({ account: rider, point: rider.point });
  const page = await openApp({ account: customer });
  await openTab(page, 'Orders');
  await openTab(riderPage, 'Active job');
  await pressButton(riderPage, 'Chat');
  await expect(riderPage.getByText('No messages')).toBeVisible();
  await captureScreen(riderPage, 'chat/empty');

  await pressButton(riderPage, 'I’m on my way');
  await pressButton(page, 'View');
  await page
    .getByRole('textbox', { name: 'Write a message' })
    .fill('Thanks! The entrance is next to the pharmacy.');
  await pressButton(page, 'Send');
  await pressButton(riderPage, 'Which floor?');
  await expect(page.getByText('Which floor?')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Message read' })).toBeVisible();
  await captureQueryStates(page, 'chat/thread');
  await expect(page.getByText('Which floor?')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Write a message' }).fill('الدور الثالث، شقة 7');
  await pressButton(page, 'Send');
  await captureScreen(page, 'chat/thread');

  await pressButton(riderPage, 'Back');
  await page.context().setOffline(false);
  await expect(riderPage.getByText('Message from the customer')).toBeVisible();
  await captureScreen(riderPage, 'chat/banner');
});
