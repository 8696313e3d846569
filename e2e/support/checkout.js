const { STORAGE_KEYS } = require('../../app/src/constants/storageKeys');
const { buildCartLine } = require('../../app/src/utils/cart');
const { guestApi } = require('./api');
const { getExactButton } = require('./controls');

/** Returns a cart line for the item named `nameEn`, with the last option of each of its add-on groups. */
async function buildSavedLine(store, nameEn, fields) {
  const { items } = await guestApi.get(`/stores/${store.id}/items?limit=200`);
  const item = items.find((candidate) => candidate.nameEn === nameEn);
  return {
    ...buildCartLine({ item, options: item.addonGroups.map((group) => group.options.at(-1)) }),
    ...fields,
  };
}

/** Restarts the app with `lines` of `store` in its saved cart, and opens the cart. */
async function openCart(page, store, lines) {
  const savedCart = JSON.stringify({ state: { store, lines }, version: 1 });
  await page.evaluate(([key, value]) => localStorage.setItem(key, value), [STORAGE_KEYS.cart, savedCart]);
  await page.reload();
  await getExactButton(page, /View cart/).click();
}

/** Presses `trigger`, then picks the test card or wallet with `lastDigits` on the gateway's page. */
async function completePaymentSetup(page, trigger, lastDigits) {
  const [gatewayPage] = await Promise.all([page.waitForEvent('popup'), trigger.click()]);
  await gatewayPage.getByRole('button', { name: lastDigits }).click({ noWaitAfter: true });
}

module.exports = { buildSavedLine, completePaymentSetup, openCart };
