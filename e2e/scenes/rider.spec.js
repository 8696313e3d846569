const { getExactButton, openTab } = require('../support/controls');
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

const getWrongPin = (order) => (order.deliveryPin === '0000' ? '1111' : '0000');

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
  await getExactButton(page, 'Go online').click();
  await captureScreen(page, 'rider/location-explanation');
  await getExactButton(page, 'Close').click();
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
  const rider = await signInAsSeedUser('rider');
  await rider.api.put('/rider/availability', { isAvailable: true });
  const page = await openApp({ account: rider, point: rider.point });
  await expect(page.getByText('Looking for jobs near you')).toBeVisible();
  await captureScreen(page, 'rider/offers-empty');

  const { order } = await createOrder('ready', { requirePin: true });
  await expect(page.getByRole('timer')).toBeVisible();
  await captureScreen(page, 'rider/offer');
  await getExactButton(page, 'Accept').click();
  await expect(page.getByText('Go to the store')).toBeVisible();
  await captureScreen(page, 'rider/job-to-store');
  await getExactButton(page, 'Picked up').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'rider/pickup-checklist');
  await getExactButton(page, 'Confirm pickup').click();
  await expect(page.getByText('Go to the customer')).toBeVisible();
  await captureScreen(page, 'rider/job-to-customer');
  await captureQueryStates(page, 'rider/job');

  await getExactButton(page, 'Delivered').click();
  await page.getByRole('textbox', { name: 'Delivery code' }).fill(getWrongPin(order));
  await getExactButton(page, 'Cash collected').click();
  await expect(page.getByText('4 tries left')).toBeVisible();
  await captureScreen(page, 'rider/delivery');
  await page.getByRole('textbox', { name: 'Delivery code' }).fill(order.deliveryPin);
  await getExactButton(page, 'Cash collected').click();
  await expect(page.getByText('Delivery complete')).toBeVisible();
  await captureScreen(page, 'rider/job-delivered');
});

test('rider parcel job', async ({ openApp }) => {
  const rider = await createRider();
  const page = await openApp({ account: rider, point: rider.point });
  await openTab(page, 'Earnings');
  const order = await placeParcel(await createCustomer());
  await getExactButton(page, 'View').click();
  await captureScreen(page, 'rider/parcel-offer');
  await getExactButton(page, 'Accept').click();
  await expect(page.getByText('Go to the sender')).toBeVisible();
  await captureScreen(page, 'rider/parcel-job');
  await getExactButton(page, 'Parcel').click();
  await captureScreen(page, 'rider/job-summary');
  await getExactButton(page, 'Close').click();
  await getExactButton(page, 'Leave job').click();
  await captureScreen(page, 'rider/leave-job');
  await getExactButton(page, 'Keep the job').click();

  const admin = await signInAsAdmin();
  await admin.api.patch(`/orders/${order.id}/status`, { status: 'cancelled', reason: 'Sender is away' });
  await expect(page.getByText('This job was cancelled')).toBeVisible();
  await captureScreen(page, 'rider/job-cancelled');
});

test('rider with a locked delivery code', async ({ openApp }) => {
  const rider = await createRider();
  const { store, order } = await createOrder('ready', { requirePin: true });
  await advanceOrder(order, 'picked_up', { store, rider });
  const { remainingPinAttempts } = await rider.api.get(`/orders/${order.id}`);
  const delivery = { status: 'delivered', cashCollected: true, pin: getWrongPin(order) };
  for (let attempt = 0; attempt < remainingPinAttempts; attempt += 1) {
    await expect(rider.api.patch(`/orders/${order.id}/status`, delivery)).rejects.toThrow(/pin_/);
  }
  const page = await openApp({ account: rider, point: rider.point });
  await openTab(page, 'Active job');
  await getExactButton(page, 'Delivered').click();
  await captureScreen(page, 'rider/delivery-locked');
  await getExactButton(page, 'Report a problem').click();
  await getExactButton(page, 'Send report').click();
  await captureScreen(page, 'rider/problem-invalid');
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
  await getExactButton(page, 'Back').click();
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
  await getExactButton(riderPage, 'Chat').click();
  await expect(riderPage.getByText('No messages')).toBeVisible();
  await captureScreen(riderPage, 'chat/empty');

  await getExactButton(riderPage, 'I’m on my way').click();
  await getExactButton(page, 'View').click();
  await page
    .getByRole('textbox', { name: 'Write a message' })
    .fill('Thanks! The entrance is next to the pharmacy.');
  await getExactButton(page, 'Send').click();
  await getExactButton(riderPage, 'Which floor?').click();
  await expect(page.getByText('Which floor?')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Message read' })).toBeVisible();
  await captureQueryStates(page, 'chat/thread');
  await expect(page.getByText('Which floor?')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('textbox', { name: 'Write a message' }).fill('الدور الثالث، شقة 7');
  await getExactButton(page, 'Send').click();
  await captureScreen(page, 'chat/thread');

  await getExactButton(riderPage, 'Back').click();
  await page.context().setOffline(false);
  await expect(riderPage.getByText('Message from the customer')).toBeVisible();
  await captureScreen(riderPage, 'chat/banner');
});
