import { NavigationContainer } from '@react-navigation/native';
import { screen, userEvent } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import StoreNavigator from '../../src/navigation/StoreNavigator';
import OrderBoardScreen from '../../src/screens/store/orders/OrderBoardScreen';
import { buildFixture } from '../support/contract';
import { buildUser } from '../support/fixtures';
import { buildPage } from '../support/inMemoryServer';
import { pressButton, pressRadio } from '../support/interactions';
import { adapters, advanceTime, renderInShell, renderScreen, server, socketServer } from '../support/render';
import { buildOrder } from './fixtures';

const STATUS_ROUTE = 'PATCH /orders/{order_id}/status';

const OPERATOR = buildUser({ role: 'store_operator' });
const NEW_ORDER = buildOrder({ allowedTransitions: ['accepted', 'rejected', 'cancelled'] });
const PREPARING_ORDER = buildOrder({
  id: 'order-2',
  number: 4822,
  status: 'preparing',
  allowedTransitions: ['ready', 'cancelled'],
});

const setWindowWidth = (width) => Dimensions.set({ window: { width, height: 844, scale: 2, fontScale: 1 } });
const renderBoard = () => renderScreen(OrderBoardScreen, { user: OPERATOR });

const renderNavigator = () =>
  renderInShell(
    <NavigationContainer>
      <StoreNavigator />
    </NavigationContainer>,
    { user: OPERATOR },
  );

beforeEach(() => {
  setWindowWidth(390);
  server.setRoutes({
    'GET /orders': buildPage([NEW_ORDER, PREPARING_ORDER]),
    'GET /my-store': buildFixture('OwnStoreResponse'),
    'GET /my-store/sections': buildPage([buildFixture('OwnSectionResponse', { itemCount: 3 })]),
    'GET /my-store/orders/today': { orderCount: 42, itemsAmount: '9180.00', currency: 'EGP' },
    [STATUS_ROUTE]: PREPARING_ORDER,
  });
});

test('the header sums up the day', async () => {
  await renderBoard();

  expect(screen.getByText(/Today: 42 orders · EGP\s9,180/)).toBeVisible();
});

test('a new order counts down to its timeout', async () => {
  await renderBoard();

  await advanceTime(19_000);

  expect(screen.getByText('Answer in 9:41')).toBeVisible();
});

test('one press accepts an order', async () => {
  await renderBoard();

  await pressButton('Accept · 15 min');

  expect(server.listRequestBodies(STATUS_ROUTE)).toEqual([{ status: 'accepted' }]);
});

test('accepting the last new order opens the Preparing column', async () => {
  await renderBoard();

  await pressButton('Accept · 15 min');

  expect(screen.getByRole('radio', { name: /^Preparing/ })).toBeChecked();
});

test('accepting one of several new orders keeps their column open', async () => {
  server.setRoutes({ 'GET /orders': buildPage([NEW_ORDER, { ...NEW_ORDER, id: 'order-3' }]) });
  await renderBoard();

  await pressButton('Accept · 15 min');

  expect(screen.getByRole('radio', { name: /^New/ })).toBeChecked();
});

test('the board of a store without items leads to the catalog', async () => {
  server.setRoutes({ 'GET /orders': buildPage([]), 'GET /my-store/sections': buildPage([]) });
  const { navigationActions } = await renderBoard();

  await pressButton('Add your items');

  expect(navigationActions).toMatchObject([{ name: 'Catalog' }]);
});

test('the board of a switched-off store offers to resume orders', async () => {
  const store = buildFixture('OwnStoreResponse', { open: false, isAcceptingOrders: false });
  server.setRoutes({ 'GET /orders': buildPage([]), 'GET /my-store': store, 'PATCH /my-store': store });
  await renderBoard();

  await pressButton('Take orders again');

  expect(server.listRequestBodies('PATCH /my-store')).toEqual([{ isAcceptingOrders: true }]);
});

test('a rejection without a reason is not sent', async () => {
  await renderBoard();

  await pressButton('Reject');
  await pressButton('Reject order');

  expect(screen.getByText('Choose a reason to continue.')).toBeVisible();
  expect(server.listRequestBodies(STATUS_ROUTE)).toEqual([]);
});

test('a rejection carries the typed reason', async () => {
  await renderBoard();

  await pressButton('Reject');
  await pressRadio('Another reason');
  await userEvent.type(screen.getByDisplayValue(''), 'No gas');
  await pressButton('Reject order');

  expect(server.listRequestBodies(STATUS_ROUTE)).toEqual([{ status: 'rejected', reason: 'No gas' }]);
});

test('a phone shows the selected column only', async () => {
  await renderBoard();

  await pressRadio('Preparing 1');

  expect(screen.getByLabelText('Order 4822')).toBeVisible();
  expect(screen.queryByLabelText('Order 4821')).toBeNull();
});

test('a tablet shows all columns', async () => {
  setWindowWidth(1024);

  await renderBoard();

  expect(screen.getAllByLabelText(/^Order 482/)).toHaveLength(2);
});

test('a tablet lists scheduled orders under their own title', async () => {
  setWindowWidth(1024);
  const scheduledOrder = buildOrder({
    id: 'order-3',
    status: 'scheduled',
    scheduledFor: '2027-01-15T10:00:00Z',
  });
  server.setRoutes({ 'GET /orders': buildPage([NEW_ORDER, scheduledOrder]) });

  await renderBoard();

  expect(screen.getByRole('heading', { name: 'Scheduled' })).toBeVisible();
});

test('an unanswered order starts the sound', async () => {
  await renderNavigator();

  expect(adapters.alertSound.startLoop).toHaveBeenCalledTimes(1);
});

test('the banner leads from another column to the unanswered order', async () => {
  await renderNavigator();
  await pressRadio('Preparing 1');

  await pressButton(/^1 new order/);

  expect(screen.getByLabelText('Order 4821')).toBeVisible();
});

test('the banner is hidden while the unanswered orders are shown', async () => {
  await renderNavigator();

  expect(screen.getByLabelText('Order 4821')).toBeVisible();
  expect(screen.queryByText('1 new order')).toBeNull();
});

test('the sound stops when no order is unanswered', async () => {
  const stopSound = jest.fn();
  adapters.alertSound.startLoop.mockReturnValue(stopSound);
  await renderNavigator();
  server.setRoutes({ 'GET /orders': buildPage([PREPARING_ORDER]) });

  await socketServer.replayEvents(['order.status', { orderId: 'order-1', status: 'cancelled', version: 2 }]);
  await advanceTime(0);

  expect(stopSound).toHaveBeenCalledTimes(1);
});
