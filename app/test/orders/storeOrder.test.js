import { screen } from '@testing-library/react-native';

import StoreOrderScreen from '../../src/screens/store/orders/StoreOrderScreen';
import { buildFixture } from '../support/contract';
import { buildUser } from '../support/fixtures';
import { buildPage } from '../support/inMemoryServer';
import { pressButton, pressRadio } from '../support/interactions';
import { renderScreen, server } from '../support/render';
import { buildOrder, buildOrderLine } from './fixtures';

const STATUS_ROUTE = 'PATCH /orders/{order_id}/status';
const MISSING_ROUTE = 'POST /my-store/orders/{order_id}/lines/{line_id}/missing';
const OPERATOR = buildUser({ role: 'store_operator' });
const PREPARING_ORDER = buildOrder({
  id: 'order-2',
  number: 4822,
  status: 'preparing',
  allowedTransitions: ['ready', 'cancelled'],
  lines: [buildOrderLine(), buildOrderLine({ id: 'line-2', nameEn: 'Fattoush' })],
});

function renderOrder(fields) {
  server.setRoutes({ 'GET /orders/{order_id}': { ...PREPARING_ORDER, ...fields } });
  return renderScreen(StoreOrderScreen, { params: { orderId: 'order-2' }, user: OPERATOR });
}

beforeEach(() => server.setRoutes({ [STATUS_ROUTE]: PREPARING_ORDER, [MISSING_ROUTE]: PREPARING_ORDER }));

test('the store cancels an accepted order with a preset reason', async () => {
  await renderOrder();

  await pressButton('Cancel order');
  await pressRadio('The store is too busy');
  await pressButton('Yes, cancel it');

  expect(server.listRequestBodies(STATUS_ROUTE)).toEqual([{ status: 'cancelled', reason: 'too_busy' }]);
});

test('a missing item is removed and marked sold out', async () => {
  await renderOrder();

  await pressButton('Missing: Fattoush');
  await pressButton('Remove from the order');

  expect(server.listRequests(MISSING_ROUTE)).toMatchObject([
    {
      path: '/my-store/orders/order-2/lines/line-2/missing',
      body: { replacementItemId: null, markOutOfStock: true },
    },
  ]);
});

test('a replacement is picked from the catalog', async () => {
  const item = buildFixture('ItemResponse', {
    id: 'item-9',
    nameEn: 'Tabbouleh',
    inStock: true,
    currency: 'EGP',
  });
  server.setRoutes({ 'GET /stores/{store_id}/items': buildPage([item]) });
  await renderOrder();

  await pressButton('Missing: Fattoush');
  await pressButton('Suggest a replacement');
  await pressButton(/Tabbouleh/);

  expect(server.listRequestBodies(MISSING_ROUTE)).toMatchObject([{ replacementItemId: 'item-9' }]);
});

test('an order cannot be marked ready while the customer considers a replacement', async () => {
  await renderOrder({ replacements: [buildFixture('ReplacementResponse', { lineId: 'line-2' })] });

  expect(screen.getByRole('button', { name: 'Mark ready' })).toBeDisabled();
});

test('under the cancel policy a missing item can only cancel the order', async () => {
  await renderOrder({ missingItemPolicy: 'cancel_order' });

  await pressButton('Missing: Fattoush');

  expect(screen.getByRole('button', { name: 'Cancel the whole order' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Suggest a replacement' })).toBeNull();
});
