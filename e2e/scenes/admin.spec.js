const { getLastButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const {
  acceptOffer,
  advanceOrder,
  createCustomer,
  createRider,
  createStore,
  placeOrder,
  signInAsAdmin,
  signInAsStore,
} = require('../support/scenario');
const { captureOverlay, captureQueryStates, captureScreen } = require('../support/screenshots');

const waitForText = (page, text) => expect(page.getByText(text).last()).toBeVisible();
const scrollToText = (page, text) =>
  page
    .getByText(text, { exact: true })
    .last()
    .evaluate((element) => element.scrollIntoView({ block: 'start' }));
const subtractMinutes = (minutes) => new Date(Date.now() - minutes * 60_000).toISOString();

async function closeSheet(page) {
  const sheetCount = await page.getByRole('button', { name: 'Close', exact: true }).count();
  await getLastButton(page, /^Close$/).click();
  await expect(page.getByRole('button', { name: 'Close', exact: true })).toHaveCount(sheetCount - 1);
}

/** Changes a response, for a state that would take minutes of waiting or an empty database to reach. */
async function rewriteResponse(page, pathPattern, rewriteBody) {
  await page.route(
    (url) => pathPattern.test(url.pathname),
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: rewriteBody(await response.json()) });
    },
  );
  await page.evaluate(() => window.atabaPreview.queryClient.invalidateQueries());
}

async function openOrder(page, order) {
  await getLastButton(page, 'Find an order').click();
  await page.getByLabel('Order number or phone').fill(String(order.number));
  await getLastButton(page, new RegExp(`#${order.number}`)).click();
  await waitForText(page, 'History');
}

async function createOrder(status, fields) {
  const [customer, store, rider] = [await createCustomer(), await signInAsStore(), await createRider()];
  const order = await placeOrder(customer, store.store, fields);
  await advanceOrder(order, status, { store, rider });
  return { customer, store, rider, order };
}

test('live board', async ({ openApp }) => {
  const admin = await signInAsAdmin();
  const { customer, rider, order: assignedOrder } = await createOrder('ready');
  await acceptOffer(rider, assignedOrder);
  await createRider({ name: 'Omar Said', point: { lat: 30.062, lng: 31.214 } });
  await createRider({ name: 'Tarek Nabil', point: { lat: 30.046, lng: 31.247 } });
  const store = await signInAsStore('forno-nile');
  const orders = [await placeOrder(customer, store.store), await placeOrder(customer, store.store)];
  await advanceOrder(orders[0], 'ready', { store });
  const page = await openApp({ account: admin });
  await waitForText(page, 'Orders by hour');
  await captureScreen(page, 'admin/live-on-track');
  await captureQueryStates(page, 'admin/live');

  const flags = [
    { kind: 'no_rider', since: subtractMinutes(11) },
    { kind: 'unanswered', since: subtractMinutes(7) },
  ];
  const flaggedOrders = orders.map((order, index) => ({
    ...order,
    flags: [flags[index]],
    declinedOfferCount: 3,
    storePhone: store.store.phone,
  }));
  await rewriteResponse(page, /live-board$/, (board) => ({ ...board, flaggedOrders, flaggedOrderCount: 2 }));
  await waitForText(page, 'Not answered');
  await captureScreen(page, 'admin/live');
  await getLastButton(page, 'Assign a rider').click();
  await waitForText(page, /Offer to/);
  await captureScreen(page, 'admin/assign-rider');
  await rewriteResponse(page, /rider-candidates$/, (body) => ({ ...body, items: [] }));
  await captureScreen(page, 'admin/assign-rider-empty');
  await closeSheet(page);
  await scrollToText(page, 'Riders on the map');
  await captureScreen(page, 'admin/live-riders');
  await getLastButton(page, 'Enlarge the map').click();
  await captureScreen(page, 'admin/rider-map');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('order in progress, then cancelled', async ({ openApp }) => {
  const { rider, order } = await createOrder('ready', { requirePin: true });
  await acceptOffer(rider, order);
  const page = await openApp({ account: await signInAsAdmin() });
  await openOrder(page, order);
  await captureScreen(page, 'admin/order');
  await captureOverlay(page, 'admin/waive-code', getLastButton(page, 'Waive code'));
  await captureQueryStates(page, 'admin/order');
  await getLastButton(page, 'Cancel order').click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'admin/order-cancel');
  await getLastButton(page, 'Cancel order').click();
  await waitForText(page, 'Pay the store anyway');
  await captureScreen(page, 'admin/order-cancelled');
  await captureOverlay(page, 'admin/approve-pay', getLastButton(page, /^Approve/));
});

test('reported problem and refund', async ({ openApp }) => {
  const { customer, order } = await createOrder('delivered');
  const problem = { category: 'missing_items', description: 'There was only one shawarma in the bag.' };
  await customer.api.post(`/orders/${order.id}/problems`, problem);
  const page = await openApp({ account: await signInAsAdmin() });
  await openOrder(page, order);
  await captureScreen(page, 'admin/order-problem');
  await getLastButton(page, 'Refund').click();
  await page.getByRole('textbox', { name: 'Amount' }).fill('9999');
  await getLastButton(page, /^Refund EGP/).click();
  await captureScreen(page, 'admin/refund-invalid');
  await getLastButton(page, 'Delivery fee').click();
  await captureScreen(page, 'admin/refund');
  await getLastButton(page, /^Refund EGP/).click();
  await getLastButton(page, 'Reply and resolve').click();
  await page.getByRole('radio').first().click();
  await captureScreen(page, 'admin/problem-reply');
  await getLastButton(page, 'Send reply').click();
  await waitForText(page, 'Problem resolved');
  await scrollToText(page, 'History');
  await captureScreen(page, 'admin/order-history');
  await scrollToText(page, 'Receipt');
  await captureScreen(page, 'admin/order-receipt');
});

test('approvals', async ({ openApp }) => {
  await createStore({ isApproved: false });
  await createStore({
    isApproved: false,
    type: 'pharmacy',
    cuisines: [],
    nameEn: 'Al Amal Pharmacy',
    nameAr: 'صيدلية الأمل',
  });
  await createRider({ name: 'Youssef Hamdy', isApproved: false });
  const page = await openApp({ account: await signInAsAdmin() });
  await openTab(page, 'Approvals');
  await waitForText(page, 'Al Amal Pharmacy');
  await captureScreen(page, 'admin/approvals');
  await captureQueryStates(page, 'admin/approvals');
  await getLastButton(page, 'Feteer Corner').click();
  await captureScreen(page, 'admin/store-application');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'Riders' }).click();
  await getLastButton(page, 'Youssef Hamdy').click();
  await captureScreen(page, 'admin/rider-application');
  await getLastButton(page, 'Decline').click();
  await captureScreen(page, 'admin/decline');
});

test('cities', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsAdmin() });
  await openTab(page, 'Cities');
  await waitForText(page, 'Kuwait City');
  await captureScreen(page, 'admin/cities');
  await captureOverlay(page, 'admin/close-city', page.getByRole('switch', { name: 'Cairo is open' }));
  await captureQueryStates(page, 'admin/cities');
  await getLastButton(page, /^Cairo/).click();
  await waitForText(page, 'Name and country');
  await captureScreen(page, 'admin/city-editor');
  await scrollToText(page, 'Time zone');
  await captureScreen(page, 'admin/city-editor-area');
  await scrollToText(page, 'Parcel prices');
  await captureScreen(page, 'admin/city-editor-tariffs');
  await captureQueryStates(page, 'admin/city-editor');
  await getLastButton(page, 'Back').click();
  await getLastButton(page, 'Add a city').click();
  await getLastButton(page, 'Create city').click();
  await captureScreen(page, 'admin/city-editor-errors');
});

const LISTS = [
  { name: 'orders', linkName: /^Orders$/, loadedText: /#\d+/, emptyText: 'No orders here' },
  { name: 'stores', linkName: /^Stores$/, loadedText: /^Active$/, emptyText: 'No stores in this city yet' },
  { name: 'riders', linkName: /^Riders$/, loadedText: /^Active$/, emptyText: 'No riders in this city yet' },
  { name: 'reviews', linkName: /^Reviews/, loadedText: /^Hide$/, emptyText: 'No reviews yet' },
  { name: 'audit-entries', linkName: /^Audit log/, loadedText: /By /, emptyText: 'Nothing logged yet' },
];

for (const { name, linkName, loadedText, emptyText } of LISTS) {
  test(`list of ${name}`, async ({ openApp }) => {
    const { customer, order } = await createOrder('delivered');
    const stars = { storeStars: 2, qualityStars: 2, deliveryStars: 5 };
    await customer.api.post('/reviews', {
      orderId: order.id,
      ...stars,
      text: 'Quick rider, but the food was cold.',
    });
    const page = await openApp({ account: await signInAsAdmin() });
    await openTab(page, 'More');
    await getLastButton(page, linkName).click();
    await waitForText(page, loadedText);
    await captureScreen(page, `admin/${name}`);
    await captureQueryStates(page, `admin/${name}`);
    await rewriteResponse(page, new RegExp(`^/admin/${name}$`), () => ({ items: [], nextCursor: null }));
    await waitForText(page, emptyText);
    await captureScreen(page, `admin/${name}-empty`);
  });
}

test('more, store details and suspension', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsAdmin() });
  await openTab(page, 'More');
  await captureScreen(page, 'admin/more');
  await getLastButton(page, /^Stores$/).click();
  await getLastButton(page, 'Bayt Al Sham').click();
  await captureScreen(page, 'admin/store-details');
  await getLastButton(page, /^Suspend$/).click();
  await captureScreen(page, 'admin/suspend');
});

test('new installation', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsAdmin() });
  await waitForText(page, 'Orders by hour');
  await rewriteResponse(page, /^\/admin\/(cities|stores)$/, () => ({ items: [], nextCursor: null }));
  await captureScreen(page, 'admin/live-no-city');
  await openTab(page, 'Approvals');
  await waitForText(page, 'All caught up');
  await captureScreen(page, 'admin/approvals-empty');
});

test('problem report', async ({ openApp }) => {
  const { customer, order } = await createOrder('delivered');
  const page = await openApp({ account: customer });
  await openTab(page, 'Orders');
  await getLastButton(page, /^Bayt Al Sham/).click();
  await getLastButton(page, 'Report a problem').click();
  await page.getByRole('radio', { name: 'Items are missing' }).click();
  await captureScreen(page, 'admin/problem-report');
  await getLastButton(page, 'Send report').click();
  await waitForText(page, 'In review');
  const [problem] = (await customer.api.get(`/orders/${order.id}/problems`)).items;
  const admin = await signInAsAdmin();
  await admin.api.post(`/admin/problems/${problem.id}/resolution`, { resolution: 'refunded' });
  await page.getByText('Reply from Ataba').scrollIntoViewIfNeeded();
  await captureScreen(page, 'admin/problem-outcome');
});
