const { getFirstButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { openTracking } = require('../support/orders');
const {
  advanceOrder,
  createCustomer,
  createRider,
  createStore,
  getCity,
  placeOrder,
  signInAsAdmin,
  signInAsStore,
} = require('../support/scenario');
const { captureScreen } = require('../support/screenshots');
const { API_PORT, APP_ORIGIN } = require('../support/urls');

const LONG_STORE_NAMES = {
  nameEn: 'Abu Abdulrahman and Sons Traditional Kuwaiti Kitchen',
  nameAr: 'مطابخ أبو عبد الرحمن وأولاده للمأكولات الكويتية الشعبية',
};
const LONG_ITEM_NAMES = {
  nameEn: 'Whole slow-roasted lamb on saffron rice with nuts and raisins',
  nameAr: 'خروف كامل مشوي على نار هادئة مع أرز الزعفران والمكسرات والزبيب',
};

async function openWithoutMap(openApp, options) {
  const page = await openApp(options);
  await page.goto(`${APP_ORIGIN}/?apiPort=${API_PORT}&map=off`);
  return page;
}

test('long names, a three-digit currency and no photos', async ({ openApp }) => {
  const { center } = await getCity('Kuwait City');
  const operator = await createStore({ ...LONG_STORE_NAMES, ...center });
  const section = await operator.api.post('/my-store/sections', {
    nameEn: 'Feasts for weddings and family gatherings',
    nameAr: 'ولائم الأعراس والمناسبات والتجمعات العائلية',
  });
  await operator.api.post('/my-store/items', { sectionId: section.id, ...LONG_ITEM_NAMES, price: '128.750' });
  const customer = await createCustomer({
    name: 'عبد الرحمن بن عبد العزيز المطيري',
    cityName: 'Kuwait City',
    address: {
      label: 'ديوانية العائلة الكبيرة',
      line: 'قطعة 12 شارع الشيخ جابر المبارك الصباح، الشرق',
      ...center,
    },
  });
  const page = await openApp({ account: customer });
  await openTab(page, 'Search');
  await captureScreen(page, 'edgeCases/search');
  await getFirstButton(page, /^Abu Abdulrahman/).click();
  await getFirstButton(page, /^Whole slow-roasted/).click();
  await captureScreen(page, 'edgeCases/item-sheet');
  await getFirstButton(page, /^Add.* · KWD/).click();
  await captureScreen(page, 'edgeCases/restaurant');
  await getFirstButton(page, 'View cart').click();
  await captureScreen(page, 'edgeCases/cart');
  await getFirstButton(page, 'Go to checkout').click();
  await captureScreen(page, 'edgeCases/checkout');
  await getFirstButton(page, 'Place order').click();
  await expect(getFirstButton(page, 'Cancel order')).toBeVisible();
  await captureScreen(page, 'edgeCases/tracking');
  await page.reload();
  await expect(getFirstButton(page, 'Track order')).toBeVisible();
  await captureScreen(page, 'edgeCases/home');

  const operatorPage = await openApp({ account: operator });
  await expect(getFirstButton(operatorPage, 'Reject')).toBeVisible();
  await captureScreen(operatorPage, 'edgeCases/board');
  await openTab(operatorPage, 'Catalog');
  await captureScreen(operatorPage, 'edgeCases/catalog');
});

test('build without a map', async ({ openApp }) => {
  const [customer, store, rider] = [await createCustomer(), await signInAsStore(), await createRider()];
  await advanceOrder(await placeOrder(customer, store.store), 'picked_up', { store, rider });

  const riderPage = await openWithoutMap(openApp, { account: rider, point: rider.point });
  await openTab(riderPage, 'Active job');
  await expect(getFirstButton(riderPage, 'Delivered')).toBeVisible();
  await captureScreen(riderPage, 'edgeCases/no-map-job');
  await riderPage.close();

  const page = await openWithoutMap(openApp, { account: customer });
  await openTracking(page);
  await captureScreen(page, 'edgeCases/no-map-tracking');
  await getFirstButton(page, 'Back').click();
  await openTab(page, 'Account');
  await getFirstButton(page, 'Addresses').click();
  await getFirstButton(page, /^Home/).click();
  await captureScreen(page, 'edgeCases/no-map-address');
  await getFirstButton(page, 'Location').click();
  await captureScreen(page, 'edgeCases/no-map-pin');

  const adminPage = await openWithoutMap(openApp, { account: await signInAsAdmin() });
  await adminPage.getByText('Riders on the map').evaluate((heading) => heading.scrollIntoView());
  await captureScreen(adminPage, 'edgeCases/no-map-live');
});
