// Builds the starting state of a test through the public API.
const testLogins = require('../../dev/test-logins.json');
const { guestApi, signIn, signUp } = require('./api');

const HOME_ADDRESS = {
  label: 'Home',
  line: '14 Brazil St, Zamalek',
  notes: 'Floor 3, Apt 7',
  lat: 30.0705,
  lng: 31.2165,
};
const RIDER_POINT = { lat: 30.0531, lng: 31.2269 };
const STORE_STAGES = ['accepted', 'preparing', 'ready'];
const OFFER_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 300;

const createdRiders = [];
const createdCustomers = [];

async function getCity(nameEn = 'Cairo') {
  const { items } = await guestApi.get('/cities');
  return items.find((city) => city.nameEn === nameEn);
}

/** Signs in as the test login of `role`: 'customer', 'store', 'rider' or 'admin'. These accounts have history. */
async function signInAsSeedUser(role) {
  const account = { ...(await signIn(testLogins[role])), city: await getCity() };
  if (role === 'customer') [account.address] = (await account.api.get('/addresses')).items;
  if (role === 'store') account.store = await account.api.get('/my-store');
  if (role === 'rider') createdRiders.push(Object.assign(account, { point: RIDER_POINT }));
  return account;
}

const signInAsAdmin = () => signInAsSeedUser('admin');

/** Signs in as the operator of a seeded store, by the name of its data file. Adds `store` to the account. */
async function signInAsStore(storeKey = 'bayt-al-sham') {
  const account = await signIn(`${storeKey}@stores.example.org`);
  return { ...account, store: await account.api.get('/my-store') };
}

/** Returns a new customer's account with `city` and `address`. */
async function createCustomer({ name = 'Mona Adel', cityName, address = HOME_ADDRESS } = {}) {
  const account = await signUp({ name, contactPhone: '+201001234567' });
  createdCustomers.push(account);
  return {
    ...account,
    city: await getCity(cityName),
    address: await account.api.post('/addresses', address),
  };
}

/** Returns a new rider's account with `point`. The rider is approved and available unless told otherwise. */
async function createRider({
  name = 'Karim Fathy',
  isApproved = true,
  isAvailable = isApproved,
  point = RIDER_POINT,
} = {}) {
  const city = await getCity();
  const account = await signUp({ name, role: 'rider', contactPhone: '+201112345678' });
  await account.api.put('/rider/application', {
    cityId: city.id,
    vehicleType: 'motorcycle',
    plateNumber: '4821',
  });
  if (isApproved) {
    const admin = await signInAsAdmin();
    await admin.api.patch(`/admin/riders/${account.user.id}/status`, { status: 'approved' });
    createdRiders.push(account);
  }
  if (isAvailable) {
    await account.api.put('/rider/availability', { isAvailable });
    await account.api.post('/rider/location', point);
  }
  return { ...account, user: await account.api.get('/me'), city, point };
}

/** Returns the account of a new, always open store with an empty catalog. It is approved unless told otherwise. */
async function createStore({ isApproved = true, ...fields } = {}) {
  const account = await signUp({ name: 'Hany Lotfy', role: 'store_operator' });
  const store = await account.api.put('/my-store/application', {
    type: 'restaurant',
    nameEn: 'Feteer Corner',
    nameAr: 'ركن الفطير',
    cuisines: ['egyptian', 'bakery'],
    phone: '+20223456789',
    addressLine: 'Road 9, Maadi',
    lat: 30.03,
    lng: 31.24,
    hours: [1, 2, 3, 4, 5, 6, 7].map((day) => ({ day, open: '00:00', close: '00:00' })),
    ...fields,
  });
  if (isApproved) {
    const admin = await signInAsAdmin();
    await admin.api.patch(`/admin/stores/${store.id}/status`, { status: 'approved' });
  }
  return { ...account, user: await account.api.get('/me'), store };
}

/** Returns an order line for the item named `nameEn`, with the first options of its required groups. */
async function buildOrderLine(store, nameEn, fields) {
  const { items } = await guestApi.get(`/stores/${store.id}/items?limit=200`);
  const item = nameEn ? items.find((candidate) => candidate.nameEn === nameEn) : items[0];
  const addons = item.addonGroups.flatMap((group) => group.options.slice(0, group.min).map(({ id }) => id));
  return { itemId: item.id, qty: 1, addons, note: '', ...fields };
}

/** Places a cash order at `store`, by default for two of its first item. `fields` add to the request. */
async function placeOrder(customer, store, fields = {}) {
  const cart = {
    storeId: store.id,
    addressId: customer.address.id,
    lines: [await buildOrderLine(store, null, { qty: 2 })],
    ...fields,
  };
  const { total } = await customer.api.post('/orders/quote', cart);
  return customer.api.post('/orders', { payMethod: 'cash', expectedTotal: total, ...cart });
}

/** Waits until `rider` is offered `order` and accepts it, declining any other offer. */
async function acceptOffer(rider, order) {
  const deadline = Date.now() + OFFER_TIMEOUT_MS;
  await rider.api.put('/rider/availability', { isAvailable: true });
  while (Date.now() < deadline) {
    await rider.api.post('/rider/location', rider.point);
    for (const offer of (await rider.api.get('/rider/offers')).items) {
      if (offer.orderId === order.id) return rider.api.post(`/rider/offers/${offer.id}/accept`);
      await rider.api.post(`/rider/offers/${offer.id}/decline`);
    }
    await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
  }
  throw new Error(`order ${order.number} was not offered within ${OFFER_TIMEOUT_MS} ms`);
}

/** Moves a placed order to `targetStatus`. `store` and `rider` are accounts; a parcel needs no `store`. */
async function advanceOrder(order, targetStatus, { store, rider }) {
  const stages = [...(order.kind === 'goods' ? STORE_STAGES : []), 'picked_up', 'delivered'];
  let currentOrder = store ? await store.api.get(`/orders/${order.id}`) : order;
  for (const status of stages.slice(
    stages.indexOf(currentOrder.status) + 1,
    stages.indexOf(targetStatus) + 1,
  )) {
    if (status === 'picked_up' && !currentOrder.riderId) await acceptOffer(rider, order);
    const { api } = STORE_STAGES.includes(status) ? store : rider;
    currentOrder = await api.patch(`/orders/${order.id}/status`, {
      status,
      cashCollected: status === 'delivered',
      pin: order.deliveryPin,
    });
  }
  return currentOrder;
}

/** Takes the test's riders offline and cancels its unfinished orders, so that neither reaches the next test. */
async function cleanUpScenario() {
  for (const rider of createdRiders.splice(0)) {
    // The test may have suspended the account or signed it out.
    await rider.api.put('/rider/availability', { isAvailable: false }).catch(() => {});
  }
  for (const customer of createdCustomers.splice(0)) {
    const { items: orders } = await customer.api.get('/orders?scope=active').catch(() => ({ items: [] }));
    for (const order of orders) {
      const admin = await signInAsAdmin();
      await admin.api.patch(`/orders/${order.id}/status`, { status: 'cancelled', reason: 'Test finished' });
    }
  }
}

module.exports = {
  acceptOffer,
  advanceOrder,
  buildOrderLine,
  cleanUpScenario,
  createCustomer,
  createRider,
  createStore,
  getCity,
  placeOrder,
  signInAsAdmin,
  signInAsSeedUser,
  signInAsStore,
};
