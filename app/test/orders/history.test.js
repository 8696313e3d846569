import { screen } from '@testing-library/react-native';

import OrderDetailsScreen from '../../src/screens/customer/orders/OrderDetailsScreen';
import OrdersScreen from '../../src/screens/customer/orders/OrdersScreen';
import { useCartStore } from '../../src/state/cartStore';
import { buildUser } from '../support/fixtures';
import { buildPage, NETWORK_ERROR } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { renderScreen, server } from '../support/render';
import { buildOrder, buildOrderLine, buildOwnReview, buildParcelOrder, DELIVERED_FIELDS } from './fixtures';

function renderOrders({ active = [], past = [] }) {
  server.setRoutes({ 'GET /orders': ({ params }) => buildPage({ active, past }[params.scope]) });
  return renderScreen(OrdersScreen, { user: buildUser() });
}

function renderDetails(order) {
  server.setRoutes({ 'GET /orders/{order_id}': order, 'GET /orders/{order_id}/problems': buildPage([]) });
  return renderScreen(OrderDetailsScreen, { params: { orderId: order.id }, user: buildUser() });
}

test('a guest is asked to sign in', async () => {
  await renderScreen(OrdersScreen);

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
});

test('a customer without orders sees the empty state', async () => {
  await renderOrders({});

  expect(screen.getByText('No orders yet')).toBeVisible();
});

test.each(['active', 'past'])('a failure of the %s list is not shown as no orders', async (failingScope) => {
  server.setRoutes({
    'GET /orders': ({ params }) => (params.scope === failingScope ? NETWORK_ERROR : buildPage([])),
  });

  await renderScreen(OrdersScreen, { user: buildUser() });

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeVisible();
});

test('an active order opens tracking', async () => {
  const { navigationActions } = await renderOrders({ active: [buildOrder()] });

  await pressButton(/Track order · Bayt Al Sham/);

  expect(navigationActions).toMatchObject([{ name: 'Tracking', params: { orderId: 'order-1' } }]);
});

test('an order in both lists is shown as finished', async () => {
  await renderOrders({ active: [buildOrder()], past: [buildOrder(DELIVERED_FIELDS)] });

  expect(screen.getAllByText('Bayt Al Sham')).toHaveLength(1);
  expect(screen.getByText('Delivered')).toBeVisible();
});

test('reorder opens the cart with the delivered lines at the prices that were paid', async () => {
  const addons = [{ id: 'large', nameEn: 'Large', nameAr: 'كبير', price: '20.00' }];
  const lines = [
    buildOrderLine({ addons, note: 'No pickles', unitPrice: '70.00' }),
    buildOrderLine({ id: 'line-2', itemId: 'item-2', isRemoved: true }),
  ];
  const { navigationActions } = await renderOrders({ past: [buildOrder({ ...DELIVERED_FIELDS, lines })] });

  await pressButton('Reorder');

  expect(useCartStore.getState().lines).toMatchObject([
    { itemId: 'item-1', qty: 2, addons: ['large'], note: 'No pickles', unitPrice: '70.00' },
  ]);
  expect(navigationActions).toMatchObject([{ name: 'Cart' }]);
});

test('reorder leaves a filled cart alone until the customer agrees', async () => {
  useCartStore.setState({ store: { id: 'store-2', nameEn: 'Green Basket' } });
  await renderOrders({ past: [buildOrder(DELIVERED_FIELDS)] });

  await pressButton('Reorder');

  expect(screen.getByText(/Green Basket/)).toBeVisible();
  expect(useCartStore.getState().store.id).toBe('store-2');
});

test('details list each deduction that applies', async () => {
  const deductions = { couponCode: 'AHLAN10', discount: '10.00', pointsUsed: 1240, pointsAmount: '12.40' };

  await renderDetails(buildOrder({ ...deductions, total: '87.60' }));

  expect(screen.getByLabelText(/Coupon AHLAN10 − EGP\s10.00/)).toBeVisible();
  expect(screen.getByLabelText(/1,240 points − EGP\s12.40/)).toBeVisible();
  expect(screen.queryByText('Cashback')).toBeNull();
});

test('details of a cancelled order say that nothing was charged', async () => {
  await renderDetails(buildOrder({ ...DELIVERED_FIELDS, status: 'cancelled', paymentStatus: 'refunded' }));

  expect(screen.getByText('Cash · Nothing was charged')).toBeVisible();
});

test('details of a parcel name its contents and recipient', async () => {
  await renderDetails(buildParcelOrder());

  expect(screen.getByText('Documents')).toBeVisible();
  expect(screen.getByText('To Omar')).toBeVisible();
});

test.each([
  ['2027-01-14T10:01:00Z', 1],
  ['2027-01-14T10:00:00Z', 0],
])('a review editable until %s has %i edit buttons', async (editableUntil, expectedCount) => {
  await renderDetails(buildOrder({ ...DELIVERED_FIELDS, review: buildOwnReview({ editableUntil }) }));

  expect(screen.queryAllByRole('button', { name: 'Edit review' })).toHaveLength(expectedCount);
});
