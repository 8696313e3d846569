import { cleanup, screen } from '@testing-library/react-native';

import CheckoutScreen from '../../src/screens/customer/checkout/CheckoutScreen';
import { useCartStore } from '../../src/state/cartStore';
import { useCheckoutStore } from '../../src/state/checkoutStore';
import { useDestinationStore } from '../../src/state/destinationStore';
import { buildOrder } from '../orders/fixtures';
import { buildConfig, buildUser } from '../support/fixtures';
import { buildPage, buildRefusal, NETWORK_ERROR } from '../support/inMemoryServer';
import { pressButton, pressControl, pressRadio } from '../support/interactions';
import { renderScreen, server, setOnline } from '../support/render';
import { buildQuote, CARD, fillCart, HOME } from './fixtures';

const renderCheckout = () => renderScreen(CheckoutScreen, { user: buildUser() });
const listOrderRequests = () => server.listRequests('POST /orders');
const listIdempotencyKeys = () => listOrderRequests().map(({ headers }) => headers['Idempotency-Key']);

async function placeOrder(reply = buildOrder(), buttonName = /^Place order · EGP/) {
  server.setRoutes({ 'POST /orders': reply });
  await pressButton(buttonName);
}

beforeEach(() => {
  fillCart();
  useDestinationStore.getState().selectAddress(HOME);
  server.setRoutes({
    'POST /orders/quote': buildQuote(),
    'GET /payment-methods': buildPage([CARD]),
    'GET /addresses': buildPage([HOME]),
  });
});

test('a placed order empties the cart', async () => {
  await renderCheckout();

  await placeOrder();

  expect(useCartStore.getState().lines).toEqual([]);
});

test('a placed order opens tracking', async () => {
  const order = buildOrder();
  const { navigationActions } = await renderCheckout();

  await placeOrder(order);

  expect(navigationActions[0].routes.at(-1)).toEqual({ name: 'Tracking', params: { orderId: order.id } });
});

test('the order carries the quoted total and the customer’s choices', async () => {
  await renderCheckout();
  await pressRadio(/4242/);
  await pressControl('switch', 'Delivery code');
  await pressButton(/^If an item is missing/);
  await pressRadio(/^Cancel the order/);

  await placeOrder();

  expect(listOrderRequests()[0].body).toMatchObject({
    expectedTotal: '110.00',
    payMethod: 'card',
    paymentMethodId: CARD.id,
    requirePin: true,
    missingItemPolicy: 'cancel_order',
  });
});

test('a second press sends nothing while the first is unanswered', async () => {
  await renderCheckout();

  await placeOrder(() => new Promise(() => {}));
  await placeOrder();

  expect(listOrderRequests()).toHaveLength(1);
});

test('a declined payment shows its reason and keeps the cart', async () => {
  await renderCheckout();

  await placeOrder(buildRefusal('payment_declined', { reason: 'insufficient_funds' }, 402));

  expect(screen.getByText(/not enough funds/)).toBeOnTheScreen();
  expect(useCartStore.getState().lines).toHaveLength(1);
});

test('an attempt after a refusal has a new idempotency key', async () => {
  await renderCheckout();

  await placeOrder(buildRefusal('payment_timeout'));
  await placeOrder();

  expect(new Set(listIdempotencyKeys()).size).toBe(2);
});

test('an unanswered attempt is repeated unchanged, even when the new quote is refused', async () => {
  await renderCheckout();
  await placeOrder(NETWORK_ERROR);
  await cleanup();
  server.setRoutes({ 'POST /orders/quote': buildRefusal('coupon_already_used') });
  await renderCheckout();

  await placeOrder(buildOrder(), /^Try again · EGP/);

  const [firstRequest, secondRequest] = listOrderRequests();
  expect(secondRequest.body).toEqual(firstRequest.body);
  expect(new Set(listIdempotencyKeys()).size).toBe(1);
});

test('a changed price is shown before the order is placed again', async () => {
  await renderCheckout();
  await screen.findByText('Total');
  server.setRoutes({ 'POST /orders/quote': buildQuote({ total: '130.00' }) });

  await placeOrder(buildRefusal('price_changed'));

  expect(screen.getByText(/The total has changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Place order · EGP\s130\.00/ })).toBeEnabled();
});

test('without an address the customer chooses one first', async () => {
  useDestinationStore.setState({ address: null });
  await renderCheckout();

  await pressButton('Choose an address');
  await pressRadio(/Home/);

  expect(await screen.findByRole('button', { name: /^Place order · EGP/ })).toBeEnabled();
});

test.each([
  ['store_closed', 'Choose a time'],
  ['outside_delivery_area', 'Choose an address'],
  ['item_unavailable', 'Review your cart'],
])('a quote refused with %s offers "%s"', async (code, expectedLabel) => {
  server.setRoutes({ 'POST /orders/quote': buildRefusal(code) });

  await renderCheckout();

  expect(await screen.findByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('only cash is offered without a gateway', async () => {
  useCheckoutStore.setState({ paymentMethodId: CARD.id });
  server.setRoutes({ 'GET /config': buildConfig({ payMethods: ['cash'] }) });

  await renderCheckout();
  await screen.findByText('Total');

  expect(screen.getByRole('radio')).toHaveAccessibleName('Cash');
  expect(screen.getByRole('radio')).toBeChecked();
});

test('saved methods that failed to load can be loaded again', async () => {
  server.setRoutes({ 'GET /payment-methods': buildRefusal('rate_limited', {}, 429) });
  await renderCheckout();
  server.setRoutes({ 'GET /payment-methods': buildPage([CARD]) });

  await pressButton('Load my cards and wallets');

  expect(await screen.findByRole('radio', { name: /4242/ })).toBeOnTheScreen();
});

test('ordering is blocked while offline', async () => {
  await renderCheckout();

  await setOnline(false);

  expect(screen.getByRole('button', { name: /^Place order/ })).toBeDisabled();
});

test('a customer who asked for deletion is led to the request instead of ordering', async () => {
  const { navigationActions } = await renderScreen(CheckoutScreen, {
    user: buildUser({ isDeletionPending: true }),
  });

  await pressButton('View deletion request');

  expect(navigationActions).toMatchObject([{ name: 'DataDeletion' }]);
});
