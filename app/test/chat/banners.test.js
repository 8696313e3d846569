import { screen, userEvent } from '@testing-library/react-native';

import NotificationListener from '../../src/components/notifications/NotificationListener';
import Sheet from '../../src/components/overlays/Sheet';
import { buildUser } from '../support/fixtures';
import { renderScreen, socketServer } from '../support/render';

const buildOrderEvent = (fields) => [
  'order.status',
  { orderId: 'order-1', number: 4821, kind: 'goods', status: 'cancelled', actor: 'admin', ...fields },
];
const buildChatEvent = (fields) => [
  'chat.message',
  { orderId: 'order-1', senderId: 'rider-1', text: 'Hello', ...fields },
];

const renderListener = (userFields, language) =>
  renderScreen(NotificationListener, {
    user: buildUser({ notifyOrders: true, notifyChat: true, ...userFields }),
    language,
  });

test.each([
  ['customer', 'Tracking', buildOrderEvent()],
  ['store_operator', 'StoreOrder', buildOrderEvent()],
  ['customer', 'Tracking', ['order.notice', { orderId: 'order-1', notice: 'replacement_proposed' }]],
  ['customer', 'Chat', buildChatEvent()],
  ['rider', 'JobDetails', ['problem.resolved', { orderId: 'order-1' }]],
])('a banner leads a %s to %s', async (role, expectedRouteName, event) => {
  const { navigationActions } = await renderListener({ role });
  await socketServer.replayEvents(event);

  await userEvent.press(screen.getByRole('button', { name: 'View' }));

  expect(navigationActions).toMatchObject([{ name: expectedRouteName, params: { orderId: 'order-1' } }]);
});

test('a banner is in the current language', async () => {
  await renderListener({}, 'ar');

  await socketServer.replayEvents(buildOrderEvent({ status: 'picked_up', actor: 'rider' }));

  expect(screen.getByText('طلبك في الطريق إليك.')).toBeVisible();
});

test.each([
  ['the order toggle is off', { notifyOrders: false }, buildOrderEvent()],
  ['the chat toggle is off', { notifyChat: false }, buildChatEvent()],
  ['the user changed the order', {}, buildOrderEvent({ actor: 'customer' })],
  ['the status did not change', {}, buildOrderEvent({ actor: null })],
  ['the user sent the message', {}, buildChatEvent({ senderId: 'user-1' })],
])('there is no banner when %s', async (_, userFields, event) => {
  await renderListener(userFields);

  await socketServer.replayEvents(event);

  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
});

test('a banner over an open sheet has no action', async () => {
  const ScreenWithSheet = () => (
    <Sheet title="Filters">
      <NotificationListener />
    </Sheet>
  );
  await renderScreen(ScreenWithSheet, { user: buildUser({ notifyChat: true }) });

  await socketServer.replayEvents(buildChatEvent());

  expect(screen.getByText('Hello')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'View' })).toBeNull();
});
