import { screen } from '@testing-library/react-native';

import AdminOrderScreen from '../../src/screens/admin/operations/AdminOrderScreen';
import { buildEvent, buildOrder, buildParcelOrder, DELIVERED_FIELDS } from '../orders/fixtures';
import { buildFixture } from '../support/contract';
import { NETWORK_ERROR } from '../support/inMemoryServer';
import { enterText, pressButton, pressRadio } from '../support/interactions';
import { server } from '../support/render';
import { buildOrderDetails, buildProblem, renderAdminScreen } from './fixtures';

const REFUND_ROUTE = 'POST /admin/orders/{order_id}/refunds';

function renderOrder(fields, routes) {
  server.setRoutes({ 'GET /admin/orders/{order_id}': buildOrderDetails(fields), ...routes });
  return renderAdminScreen(AdminOrderScreen, { params: { orderId: 'order-1' } });
}

async function openRefundSheet(order = buildOrder(DELIVERED_FIELDS)) {
  await renderOrder(
    { order, allowedActions: ['refund'], refundableAmount: '110.00' },
    { [REFUND_ROUTE]: null },
  );
  await pressButton('Refund');
}

test('the history merges events, offers and admin actions by time', async () => {
  const events = [buildEvent('placed'), buildEvent('ready', { createdAt: '2027-01-14T10:05:00Z' })];
  await renderOrder({
    order: buildOrder({ status: 'picked_up', events }),
    offers: [buildFixture('OfferHistoryEntry', { riderName: 'Karim', createdAt: '2027-01-14T10:03:00Z' })],
    auditEntries: [
      buildFixture('AuditEntryResponse', { action: 'pin_waived', createdAt: '2027-01-14T10:01:00Z' }),
    ],
  });

  const titles = await screen.findAllByText(/^(Order placed|Ready|Offered to Karim|Delivery code waived)$/);

  expect(titles.flatMap((title) => title.children)).toEqual([
    'Order placed',
    'Delivery code waived',
    'Offered to Karim',
    'Ready',
  ]);
});

test('only the allowed actions are offered', async () => {
  await renderOrder({ allowedActions: ['cancel'] });

  expect(await screen.findByRole('button', { name: 'Cancel order' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Refund' })).toBeNull();
});

test('cancelling sends the chosen reason', async () => {
  const route = 'PATCH /orders/{order_id}/status';
  await renderOrder({ allowedActions: ['cancel'] }, { [route]: buildOrder({ status: 'cancelled' }) });

  await pressButton('Cancel order');
  await pressRadio('It was ordered twice');
  await pressButton('Cancel order');

  expect(server.listRequestBodies(route)).toEqual([{ status: 'cancelled', reason: 'duplicate_order' }]);
});

test.each([
  ['unassign_rider', 'Unassign rider', 'DELETE /admin/orders/{order_id}/rider'],
  ['waive_pin', 'Waive code', 'DELETE /admin/orders/{order_id}/pin'],
  ['retry_payment', 'Retry payment', 'POST /admin/orders/{order_id}/payment-retries'],
])('%s is sent only after confirmation', async (action, label, route) => {
  await renderOrder({ allowedActions: [action] }, { [route]: null });

  await pressButton(label);
  expect(server.listRequests(route)).toHaveLength(0);

  await pressButton(label);
  expect(server.listRequests(route)).toHaveLength(1);
});

test('pay for a cancelled order is approved per party', async () => {
  const route = 'POST /admin/orders/{order_id}/cancellation-pay';
  await renderOrder(
    { cancellationPays: [{ party: 'rider', amount: '30.00', isApproved: false }] },
    { [route]: null },
  );

  await pressButton('Approve · Pay the rider anyway');
  await pressButton('Approve');

  expect(server.listRequestBodies(route)).toEqual([{ party: 'rider' }]);
});

test('a reported problem is resolved with a reply', async () => {
  const route = 'POST /admin/problems/{problem_id}/resolution';
  await renderOrder({ problems: [buildProblem()] }, { [route]: buildProblem() });

  await pressButton('Reply and resolve');
  await pressRadio(/by phone/);
  await pressButton('Send reply');

  expect(server.listRequestBodies(route)).toEqual([{ resolution: 'settled_by_phone' }]);
});

test('one line can be refunded at the cost of the store', async () => {
  await openRefundSheet();

  await pressButton('Chicken shawarma');
  await pressRadio('The store');
  await pressButton(/^Refund EGP/);

  expect(server.listRequestBodies(REFUND_ROUTE)).toMatchObject([{ amount: '100.00', bearer: 'store' }]);
});

test('a refund above the refundable amount is not sent', async () => {
  await openRefundSheet();

  await enterText('Amount', '١٢٠');
  await pressButton(/^Refund EGP/);

  expect(await screen.findByText('Enter 110 or less')).toBeOnTheScreen();
  expect(server.listRequestBodies(REFUND_ROUTE)).toEqual([]);
});

test('the refund button shows the amount in the digits of the currency', async () => {
  await openRefundSheet(buildOrder({ ...DELIVERED_FIELDS, currency: 'KWD' }));

  await enterText('Amount', '١٫٥');

  expect(screen.getByRole('button', { name: /^Refund KWD\s1\.500$/ })).toBeOnTheScreen();
});

test('a refund that is retried after a network error keeps its idempotency key', async () => {
  await openRefundSheet();
  server.setRoutes({ [REFUND_ROUTE]: NETWORK_ERROR });
  await pressButton('Everything');

  await pressButton(/^Refund EGP/);
  await pressButton(/^Refund EGP/);

  const [firstBody, secondBody] = server.listRequestBodies(REFUND_ROUTE);
  expect(secondBody.idempotencyKey).toBe(firstBody.idempotencyKey);
});

test('a parcel refund cannot be charged to a store', async () => {
  await openRefundSheet(buildParcelOrder(DELIVERED_FIELDS));

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});
