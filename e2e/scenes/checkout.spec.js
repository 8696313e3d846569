const { signUp } = require('../support/api');
const { buildSavedLine, completePaymentSetup, openCart } = require('../support/checkout');
const { getExactButton, openTab } = require('../support/controls');
const { expect, test } = require('../support/fixtures');
const { createCustomer, getCity, signInAsSeedUser, signInAsStore } = require('../support/scenario');
const { captureOverlay, captureQueryStates, captureScreen } = require('../support/screenshots');

async function scrollToEnd(page) {
  await page.mouse.move(200, 400);
  await page.mouse.wheel(0, 2000);
}

async function openDinnerCart(page) {
  const { store } = await signInAsStore();
  await openCart(page, store, [
    await buildSavedLine(store, 'Chicken shawarma', { qty: 2, note: 'No pickles' }),
    await buildSavedLine(store, 'Falafel plate'),
  ]);
  await expect(page.getByRole('group', { name: /^Total/ })).toBeVisible();
}

test('cart', async ({ openApp }) => {
  const page = await openApp({ account: await signInAsSeedUser('customer') });
  await openDinnerCart(page);
  await captureScreen(page, 'checkout/cart');

  await page.getByRole('textbox', { name: 'Coupon code' }).fill('summer90');
  await getExactButton(page, 'Apply').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'checkout/coupon-refused');

  await page.getByRole('textbox', { name: 'Coupon code' }).fill('winter40');
  await getExactButton(page, 'Apply').click();
  await page.getByRole('switch', { name: 'Use my points' }).click();
  await expect(page.getByRole('group', { name: /points/ })).toBeVisible();
  await page.getByRole('radio', { name: /^Schedule/ }).click();
  await page.getByRole('radio', { name: /Tomorrow/ }).click();
  await page.getByRole('radio', { name: /^7:30\sAM/ }).click();
  await captureScreen(page, 'checkout/slots');
  await captureQueryStates(page, 'checkout/slots');
  await getExactButton(page, /^Confirm/).click();
  await scrollToEnd(page);
  await captureScreen(page, 'checkout/cart-scrolled');
  await captureQueryStates(page, 'checkout/cart');

  await captureOverlay(page, 'checkout/clear-cart', getExactButton(page, 'Clear cart'));
  await getExactButton(page, 'Clear cart').click();
  await getExactButton(page, 'Clear').click();
  await captureScreen(page, 'checkout/cart-empty');
});

test('cart problems', async ({ openApp }) => {
  const { store } = await signInAsStore('green-basket');
  const page = await openApp({ city: await getCity() });
  const flashLine = await buildSavedLine(store, 'Strawberries 500 g');
  // An item of another store is unavailable in this one.
  const unavailableLine = await buildSavedLine((await signInAsStore()).store, 'Falafel plate');
  await openCart(page, store, [{ ...flashLine, unitPrice: '30.00' }, unavailableLine]);
  await expect(page.getByText('Out of stock')).toBeVisible();
  await captureScreen(page, 'checkout/cart-flagged');

  await getExactButton(page, 'Remove Falafel plate').click();
  await expect(getExactButton(page, 'Add items')).toBeVisible();
  await expect(page.getByRole('status')).toBeHidden();
  await captureScreen(page, 'checkout/cart-below-minimum');
});

test('checkout', async ({ openApp }) => {
  const page = await openApp({ account: await createCustomer() });
  await openDinnerCart(page);
  await getExactButton(page, /^Go to checkout/).click();
  await completePaymentSetup(page, page.getByRole('radio', { name: 'Card' }), '9995');
  await expect(getExactButton(page, 'Change card')).toBeVisible();
  await captureScreen(page, 'checkout/checkout');
  await captureQueryStates(page, 'checkout/checkout');

  await getExactButton(page, /^Place order/).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await scrollToEnd(page);
  await captureScreen(page, 'checkout/checkout-declined');

  await getExactButton(page, /^If an item is missing/).click();
  await captureScreen(page, 'checkout/missing-item-policy');
  await page.getByRole('radio', { name: /^Remove it/ }).click();
  await getExactButton(page, 'Change card').click();
  await captureScreen(page, 'checkout/saved-cards');
});

test('checkout without an address', async ({ openApp }) => {
  const { store } = await signInAsStore('dar-al-machboos');
  const page = await openApp({ account: await signUp({ name: 'Dana' }), city: await getCity('Kuwait City') });
  await openCart(page, store, [await buildSavedLine(store, 'Chicken machboos', { qty: 3 })]);
  await expect(page.getByRole('group', { name: /^Total KWD/ })).toBeVisible();
  await captureScreen(page, 'checkout/cart-three-digit-currency');
  await getExactButton(page, /^Go to checkout/).click();
  await captureScreen(page, 'checkout/checkout-no-address');
});

test('payment methods', async ({ openApp }) => {
  const page = await openApp({ account: await createCustomer() });
  await openTab(page, 'Account');
  await getExactButton(page, /^Payment methods/).click();
  await expect(page.getByText('No saved cards yet')).toBeVisible();
  await captureScreen(page, 'checkout/payment-methods-empty');

  await page.route('**/payment-setups', (route) => route.abort());
  await captureOverlay(page, 'checkout/payment-setup-failed', getExactButton(page, 'Add a card'));
  await page.unroute('**/payment-setups');

  await completePaymentSetup(page, getExactButton(page, 'Link a wallet'), '4567');
  await completePaymentSetup(page, getExactButton(page, 'Add a card'), '4242');
  await expect(page.getByText('•••• 4242')).toBeVisible();
  await captureScreen(page, 'checkout/payment-methods');
  await captureQueryStates(page, 'checkout/payment-methods');
});

test('parcel', async ({ openApp }) => {
  const customer = await createCustomer();
  await customer.api.post('/addresses', { label: 'Office', line: '9 Tahrir St', lat: 30.0385, lng: 31.2119 });
  const page = await openApp({ account: customer });
  await getExactButton(page, 'Parcel').click();
  await captureScreen(page, 'checkout/parcel');
  await getExactButton(page, /^Continue/).click();
  await captureScreen(page, 'checkout/parcel-errors');

  await getExactButton(page, /^Drop-off/).click();
  await page.getByRole('radio', { name: /^Office/ }).click();
  await page.getByRole('textbox', { name: 'What’s inside' }).fill('House keys');
  await page.getByRole('textbox', { name: 'Recipient’s name' }).fill('Omar Said');
  await page.getByRole('textbox', { name: 'Recipient’s phone' }).fill('01223456789');
  await getExactButton(page, /^Continue · EGP/).click();
  await expect(getExactButton(page, /^Place order · EGP/)).toBeEnabled();
  await captureScreen(page, 'checkout/parcel-checkout');
});
