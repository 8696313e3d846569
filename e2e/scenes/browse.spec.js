const { getSearchField, openStore } = require('../support/browsing');
const { getFirstButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const {
  createCustomer,
  createStore,
  getCity,
  signInAsAdmin,
  signInAsSeedUser,
} = require('../support/scenario');
const { captureOverlay, captureQueryStates, captureScreen } = require('../support/screenshots');

async function scrollDown(page, distance) {
  await page.mouse.move(200, 600);
  await page.mouse.wheel(0, distance);
}

test('home', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsSeedUser('customer') });
  await expect(page.getByText('Near you', { exact: true })).toBeVisible();
  await captureScreen(page, 'browse/home');
  await captureQueryStates(page, 'browse/home');
  await expect(page.getByText('Near you', { exact: true })).toBeVisible();
  await scrollDown(page, 480);
  await captureScreen(page, 'browse/home-scrolled');

  await getFirstButton(page, /^See all$/).click();
  await captureScreen(page, 'browse/recommended');
  await captureQueryStates(page, 'browse/recommended');
});

test('home without stores', async ({ openApp }) => {
  const page = await openApp({ city: await getCity('Mansoura') });
  await expect(page.getByText('No stores open near this address yet.')).toBeVisible();
  await captureScreen(page, 'browse/home-empty');
});

test('search', async ({ openApp }) => {
  const page = await openApp({ account: await createCustomer() });
  await getFirstButton(page, /^Food$/).click();
  await getFirstButton(page, 'Filters').click();
  await page.getByRole('radio', { name: '4.0+' }).click();
  await captureScreen(page, 'browse/search-filters');
  await getFirstButton(page, 'Show results').click();
  await captureScreen(page, 'browse/search');
  await captureQueryStates(page, 'browse/search');

  await getFirstButton(page, 'Nearest').click();
  await captureScreen(page, 'browse/search-sort');
  await page.getByRole('radio', { name: 'Top rated' }).click();

  await getFirstButton(page, 'Cuisine').click();
  await captureScreen(page, 'browse/search-cuisines');
  await getFirstButton(page, 'Close').click();

  await getFirstButton(page, 'Remove filter: 4.0+').click();
  await getSearchField(page).fill('shawerma');
  await expect(page.getByText('Dishes and products', { exact: true })).toBeVisible();
  await getSearchField(page).press('Enter');
  await captureScreen(page, 'browse/search-results');

  await getSearchField(page).fill('xylophone');
  await expect(page.getByText('No results for')).toBeVisible();
  await captureScreen(page, 'browse/search-empty');

  await getSearchField(page).fill('');
  await captureScreen(page, 'browse/search-recent');
});

test('restaurant', async ({ openApp }) => {
  const page = await openApp({ account: await createCustomer() });
  await openStore(page, 'Bayt Al Sham');
  await getFirstButton(page, 'Add Chicken shawarma').click();
  await page.getByRole('checkbox').first().click();
  await captureScreen(page, 'browse/item-sheet');
  await getFirstButton(page, 'Add to cart').click();
  await captureScreen(page, 'browse/item-sheet-incomplete');
  await page.getByRole('radio', { name: 'Large' }).click();
  await getFirstButton(page, 'Add to cart').click();
  await captureScreen(page, 'browse/restaurant');
  await captureQueryStates(page, 'browse/restaurant');

  await getFirstButton(page, /Minimum/).click();
  await captureScreen(page, 'browse/store-information');
  await getFirstButton(page, 'Close').click();

  await page.getByRole('radio', { name: 'Plates' }).click();
  await captureScreen(page, 'browse/restaurant-scrolled');

  await getFirstButton(page, 'Search the menu').click();
  await page.getByRole('textbox', { name: 'Search the menu' }).fill('shawarma');
  await expect(getFirstButton(page, /^Falafel plate/)).toBeHidden();
  await captureScreen(page, 'browse/menu-search');
  await captureQueryStates(page, 'browse/menu-search');
});

test('grocery', async ({ openApp }) => {
  const page = await openApp({ account: await createCustomer() });
  await getFirstButton(page, /Strawberries/).click();
  await expect(getFirstButton(page, 'Add to cart')).toBeVisible();
  await captureScreen(page, 'browse/item-sheet-sale');
  await getFirstButton(page, 'Add to cart').click();
  await captureScreen(page, 'browse/grocery');
  await captureQueryStates(page, 'browse/grocery');

  await page.getByRole('textbox').fill('xylophone');
  await expect(page.getByText('No results for')).toBeVisible();
  await captureScreen(page, 'browse/grocery-no-results');

  await getFirstButton(page, 'Back').click();
  await openStore(page, 'Koi Kitchen');
  await captureScreen(page, 'browse/restaurant-coupon');
  await captureOverlay(page, 'browse/code-copied', getFirstButton(page, /^Copy code/));
  await getFirstButton(page, /^Salmon nigiri/).click();
  await captureOverlay(page, 'browse/replace-cart', getFirstButton(page, 'Add to cart'));
});

test('closed store', async ({ openApp }) => {
  const dayAfterTomorrow = ((new Date().getUTCDay() + 1) % 7) + 1;
  const { api, store } = await createStore({
    nameEn: 'Feteer Night',
    hours: [{ day: dayAfterTomorrow, open: '18:00', close: '23:00' }],
  });
  const page = await openApp({ city: await getCity() });
  await openTab(page, 'Search');
  await getSearchField(page).fill(store.nameEn);
  await expect(page.getByRole('heading', { name: 'Stores' })).toBeVisible();
  await captureScreen(page, 'browse/search-closed-store');
  await getFirstButton(page, /^Feteer Night/).click();
  await expect(page.getByText('This store is still adding its items.')).toBeVisible();
  await captureScreen(page, 'browse/restaurant-closed');

  const section = await api.post('/my-store/sections', { nameEn: 'Pies', nameAr: 'فطائر' });
  await api.post('/my-store/items', {
    sectionId: section.id,
    nameEn: 'Cheese feteer',
    nameAr: 'فطيرة جبن',
    price: '95',
  });
  await page.evaluate(() => window.atabaPreview.queryClient.invalidateQueries());
  await getFirstButton(page, 'Order ahead').click();
  await page.getByRole('radio', { name: /^8:00\sPM/ }).click();
  await getFirstButton(page, /^Confirm/).click();
  await captureScreen(page, 'browse/restaurant-scheduled');

  const admin = await signInAsAdmin();
  await admin.api.patch(`/admin/stores/${store.id}/status`, {
    status: 'suspended',
    reason: 'Scene finished',
  });
  await page.evaluate(() => window.atabaPreview.queryClient.invalidateQueries());
  await captureScreen(page, 'browse/store-unavailable');
});

test('favorites', async ({ openApp }) => {
  const page = await openApp({ account: await createCustomer() });
  await openTab(page, 'Account');
  await getFirstButton(page, /^Favorite/).click();
  await expect(page.getByText('No favorites yet')).toBeVisible();
  await captureScreen(page, 'browse/favorites-empty');

  await getFirstButton(page, 'Browse stores').click();
  await getFirstButton(page, /to favorites$/).click();
  await expect(getFirstButton(page, /from favorites$/)).toBeVisible();
  await getFirstButton(page, /to favorites$/).click();
  await openTab(page, 'Account');
  await getFirstButton(page, /^Favorite/).click();
  await captureScreen(page, 'browse/favorites');
  await captureQueryStates(page, 'browse/favorites');
});
