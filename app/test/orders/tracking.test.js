import { screen } from '@testing-library/react-native';

import { useOrderEvents } from '../../src/hooks/orders/useOrders';
import TrackingScreen from '../../src/screens/customer/orders/TrackingScreen';
import { buildFixture } from '../support/contract';
import { buildUser } from '../support/fixtures';
import { buildRefusal } from '../support/inMemoryServer';
import { pressButton } from '../support/interactions';
import { adapters, advanceTime, renderScreen, server, socketServer } from '../support/render';
import { buildEvent, buildOrder, buildParcelOrder, DELIVERED_FIELDS, RIDER } from './fixtures';

const ORDER_ROUTE = 'GET /orders/{order_id}';
const STATUS_ROUTE = 'PATCH /orders/{order_id}/status';
const ANSWER_ROUTE = 'POST /orders/{order_id}/lines/{line_id}/replacement';

const PICKED_UP_ORDER = buildOrder({
  status: 'picked_up',
  rider: RIDER,
  riderLocation: { lat: 30.0444, lng: 31.2357, heading: 0, at: '2027-01-14T10:00:00Z' },
  etaAt: '2027-01-14T10:06:00Z',
});

const buildLocationEvent = (fields) => [
  'rider.location',
  {
    orderId: 'order-1',
    lat: 30.0534,
    lng: 31.2357,
    heading: 0,
    at: '2027-01-14T10:00:10Z',
    etaAt: '2027-01-14T10:03:00Z',
    version: 1,
    ...fields,
  },
];

function LiveTrackingScreen(screenProps) {
  useOrderEvents();
  return <TrackingScreen {...screenProps} />;
}

function renderTracking(order, options) {
  server.setRoutes({ [ORDER_ROUTE]: order, 'GET /orders/{order_id}/messages': buildFixture('MessagePage') });
  return renderScreen(LiveTrackingScreen, { params: { orderId: order.id }, user: buildUser(), ...options });
}

test('a status event advances the timeline', async () => {
  await renderTracking(buildOrder());
  server.setRoutes({ [ORDER_ROUTE]: buildOrder({ status: 'accepted', version: 2 }) });

  await socketServer.replayEvents(['order.status', { orderId: 'order-1', status: 'accepted', version: 2 }]);

  expect(await screen.findByLabelText(/Accepted · now/)).toBeVisible();
});

test('a change during a lost connection appears on reconnection', async () => {
  await renderTracking(buildOrder());
  await socketServer.setReachable(false);
  server.setRoutes({ [ORDER_ROUTE]: buildOrder({ status: 'ready', version: 4 }) });

  await socketServer.setReachable(true);

  expect(await screen.findByLabelText(/Ready · now/)).toBeVisible();
});

test('a location event updates the ETA', async () => {
  await renderTracking(PICKED_UP_ORDER);

  await socketServer.replayEvents(buildLocationEvent());

  expect(screen.getByText('3 min')).toBeVisible();
});

test.each([
  ['is older than the known location', { at: '2027-01-14T09:59:00Z' }],
  ['belongs to another order', { orderId: 'order-2' }],
])('a location event that %s is ignored', async (_, fields) => {
  await renderTracking(PICKED_UP_ORDER);

  await socketServer.replayEvents(buildLocationEvent(fields));

  expect(screen.getByText('6 min')).toBeVisible();
});

test('the location shows its age after 60 s without an update', async () => {
  await renderTracking(PICKED_UP_ORDER);

  await advanceTime(55_000);
  expect(screen.queryByText(/last updated/)).toBeNull();

  await advanceTime(5000);
  expect(screen.getByText(/last updated 1 min ago/)).toBeVisible();
});

test('a build without a map shows the remaining distance', async () => {
  adapters.MapView = null;
  await renderTracking(PICKED_UP_ORDER);

  await socketServer.replayEvents(buildLocationEvent());

  expect(screen.getByText('1 km to go')).toBeVisible();
});

test('the rider is shown with name and rating in Arabic', async () => {
  await renderTracking(PICKED_UP_ORDER, { language: 'ar' });

  expect(screen.getByText('Karim في الطريق إليك')).toBeVisible();
  expect(screen.getByText('4.9')).toBeVisible();
});

test('the delivery PIN is read out digit by digit', async () => {
  await renderTracking(buildOrder({ deliveryPin: '7305' }));

  expect(screen.getByLabelText('Give this code at the door 7 3 0 5')).toBeVisible();
});

test('a scheduled order shows its slot in the city’s time zone', async () => {
  await renderTracking(buildOrder({ status: 'scheduled', scheduledFor: '2027-01-15T17:30:00Z' }));

  expect(screen.getByRole('heading', { name: /Tomorrow, 7:30/ })).toBeVisible();
});

test('a parcel has no store stages', async () => {
  await renderTracking(buildParcelOrder({ status: 'accepted', rider: RIDER }));

  expect(screen.getByLabelText(/Rider assigned · now/)).toBeVisible();
  expect(screen.queryByText('Being prepared')).toBeNull();
});

test.each([
  ['too_busy', 'The store is too busy'],
  ['Oven: broken. {{sorry}}', 'Oven: broken. {{sorry}}'],
])('the rejection reason %p is shown as %p', async (reason, expectedText) => {
  const events = [buildEvent('placed'), buildEvent('rejected', { reason })];

  await renderTracking(buildOrder({ ...DELIVERED_FIELDS, status: 'rejected', events }));

  expect(screen.getByText(expectedText)).toBeVisible();
});

test('cancellation is sent after confirmation', async () => {
  await renderTracking(buildOrder({ allowedTransitions: ['cancelled'] }));
  server.setRoutes({ [STATUS_ROUTE]: buildOrder({ ...DELIVERED_FIELDS, status: 'cancelled' }) });

  await pressButton('Cancel order');
  await pressButton('Yes, cancel it');

  expect(server.listRequestBodies(STATUS_ROUTE)).toEqual([{ status: 'cancelled' }]);
});

test('a cancellation that came too late shows the current status', async () => {
  await renderTracking(buildOrder({ allowedTransitions: ['cancelled'] }));
  server.setRoutes({
    [STATUS_ROUTE]: buildRefusal('invalid_transition'),
    [ORDER_ROUTE]: buildOrder({ status: 'accepted' }),
  });

  await pressButton('Cancel order');
  await pressButton('Yes, cancel it');

  expect(await screen.findByLabelText(/Accepted · now/)).toBeVisible();
});

test.each([
  ['Replace it', true],
  ['Remove it', false],
])('%p answers a replacement with isAccepted=%p', async (name, isAccepted) => {
  const replacement = buildFixture('ReplacementResponse', {
    lineId: 'line-1',
    nameEn: 'Beef shawarma',
    lineTotal: '90.00',
    expiresAt: '2027-01-14T10:05:00Z',
  });
  await renderTracking(buildOrder({ status: 'preparing', replacements: [replacement] }));
  server.setRoutes({ [ANSWER_ROUTE]: buildOrder({ status: 'preparing' }) });

  await pressButton(name);

  expect(server.listRequestBodies(ANSWER_ROUTE)).toEqual([{ isAccepted }]);
});

test('a delivered order leads to its rating', async () => {
  const { navigationActions } = await renderTracking(buildOrder(DELIVERED_FIELDS));

  await pressButton('Rate your order');

  expect(navigationActions).toMatchObject([{ name: 'RateOrder', params: { orderId: 'order-1' } }]);
});
