const { STORAGE_KEYS } = require('../../app/src/constants/storageKeys');
const { openStore } = require('../support/browsing');
const { getFirstButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { scrollLargeCatalog } = require('../support/largeCatalog');
const { createCustomer, getCity, placeOrder, signInAsStore } = require('../support/scenario');
const { API_PORT } = require('../support/urls');

const OFFLINE_TEXT = 'You’re offline. Showing what we saved.';
const ERROR_COLOR = 'rgb(185, 28, 28)';

const isApiRequest = (url) => url.port === String(API_PORT);
const getVisibleText = (page, text) => page.getByText(text).filter({ visible: true });

/** Restarts the app with no network. Its own files still load, as they would from a phone's storage. */
async function restartOffline(page) {
  await page.route(isApiRequest, (route) => route.abort());
  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await page.context().setOffline(true);
  await page.unroute(isApiRequest);
}

test('acceptance 2: an unselected required add-on group blocks adding and is highlighted', async ({
  openApp,
}) => {
  const page = await openApp({ account: await createCustomer() });
  await openStore(page, 'Bayt Al Sham');
  await getFirstButton(page, /^Chicken shawarma/).click();

  await getFirstButton(page, 'Add to cart').click();

  const sizeGroup = page.getByRole('group', { name: 'Size' });
  await expect(sizeGroup.getByRole('alert')).toContainText('Choose one to continue');
  await expect(sizeGroup).toHaveCSS('border-top-color', ERROR_COLOR);
  await expect(page.getByText('View cart')).toHaveCount(0);
});

test('acceptance 3: an item from another store replaces the cart after confirmation', async ({ openApp }) => {
  const page = await openApp({ city: await getCity() });
  await openStore(page, 'Bayt Al Sham');
  await getFirstButton(page, 'Add Falafel plate').click();
  await getFirstButton(page, 'Back').click();
  await openStore(page, 'Green Basket');

  await getFirstButton(page, 'Add Strawberries').click();
  await expect(page.getByText('Your cart has items from Bayt Al Sham.')).toBeVisible();
  await getFirstButton(page, 'Replace cart').click();

  await getFirstButton(page, /View cart/).click();
  await expect(page.getByRole('heading', { name: 'Cart' })).toBeVisible();
  await expect(getVisibleText(page, 'Strawberries 500 g')).toHaveCount(1);
  await expect(getVisibleText(page, 'Falafel plate')).toHaveCount(0);
});

test('a misspelled Arabic search opens the item in its store', async ({ openApp }) => {
  const page = await openApp({ city: await getCity() });
  await getFirstButton(page, 'Search stores, dishes and products').click();

  await page.getByRole('textbox').fill('شورما دجاج');
  await getFirstButton(page, /^Chicken shawarma.*Bayt Al Sham/).click();

  await expect(getFirstButton(page, 'Add to cart · EGP 95')).toBeVisible();
});

test('a cold start with no network shows saved stores, menus and orders, then recovers', async ({
  openApp,
}) => {
  const customer = await createCustomer();
  const order = await placeOrder(customer, (await signInAsStore('bayt-al-sham')).store);
  const page = await openApp({ account: customer });
  await getFirstButton(page, /^Forno Nile/).click();
  await page.waitForFunction(
    ([key, texts]) => texts.every((text) => localStorage.getItem(key)?.includes(text)),
    [STORAGE_KEYS.queryCache, [order.id, 'hoursOverrides', 'Margherita']],
  );

  await restartOffline(page);

  await expect(getVisibleText(page, OFFLINE_TEXT)).toBeVisible();
  await openTab(page, 'Orders');
  await expect(getFirstButton(page, /Bayt Al Sham/)).toBeVisible();
  await openTab(page, 'Home');
  await getFirstButton(page, /^Forno Nile/).click();
  await expect(getFirstButton(page, /^Margherita/)).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText(OFFLINE_TEXT)).toHaveCount(0);
});

test('scrolling a 25,000-item catalog keeps a bounded number of tiles mounted', async ({ openApp }) => {
  const page = await openApp({ city: await getCity() });

  const mountedTileCount = await scrollLargeCatalog(page, 800);

  expect(mountedTileCount).toBeLessThan(150);
});
