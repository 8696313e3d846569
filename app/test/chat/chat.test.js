import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';

import ChatButton from '../../src/components/chat/ChatButton';
import NotificationListener from '../../src/components/notifications/NotificationListener';
import { STORAGE_KEYS } from '../../src/constants/storageKeys';
import ChatScreen from '../../src/screens/shared/chat/ChatScreen';
import { ACKNOWLEDGEMENT_TIMEOUT_MS } from '../../src/services/socketRequests';
import { enqueueMessage, useChatOutboxStore } from '../../src/state/chatOutboxStore';
import { buildOrder, RIDER } from '../orders/fixtures';
import { buildUser } from '../support/fixtures';
import { buildPage, buildRefusal } from '../support/inMemoryServer';
import { enterText, pressButton } from '../support/interactions';
import { advanceTime, renderScreen, server, setOnline, socketServer } from '../support/render';

const THREAD_ROUTE = 'GET /orders/{order_id}/messages';
const ORDER = buildOrder({ status: 'picked_up', rider: RIDER });
const READ_AT = '2027-01-14T10:01:00Z';

let storedMessages;

function storeMessage(fields) {
  const sequenceNumber = storedMessages.length + 1;
  storedMessages.unshift({
    id: `message-${sequenceNumber}`,
    clientId: `client-${sequenceNumber}`,
    sequenceNumber,
    orderId: ORDER.id,
    senderId: 'user-1',
    text: 'Hello',
    sentAt: '2027-01-14T10:00:00Z',
    readAt: null,
    ...fields,
  });
  return { ...storedMessages[0] };
}

const buildThread = (fields) => ({
  ...buildPage(storedMessages),
  peerName: 'Karim',
  unreadCount: storedMessages.filter((message) => message.senderId === 'rider-1').length,
  isReadOnly: false,
  ...fields,
});

function renderWithListener(Component, role = 'customer') {
  const ScreenWithListener = (screenProps) => (
    <>
      <NotificationListener />
      <Component order={ORDER} {...screenProps} />
    </>
  );
  return renderScreen(ScreenWithListener, { params: { orderId: ORDER.id }, user: buildUser({ role }) });
}

async function sendText(text) {
  await enterText('Write a message', text);
  await pressButton('Send');
}

const listSentTexts = () => socketServer.listPayloads('chat.send').map((payload) => payload.text);
const receiveMessage = (text) =>
  socketServer.replayEvents(['chat.message', storeMessage({ senderId: 'rider-1', text })]);

beforeEach(() => {
  storedMessages = [];
  server.setRoutes({ 'GET /orders/{order_id}': ORDER, [THREAD_ROUTE]: () => buildThread() });
  socketServer.onEvent('chat.send', (payload) => ({ data: storeMessage(payload) }));
});

test('an acknowledged message shows as delivered', async () => {
  await renderWithListener(ChatScreen);

  await sendText('Floor 3');

  expect(await screen.findByRole('img', { name: 'Message delivered' })).toBeVisible();
});

test('a message sent offline shows as pending', async () => {
  await renderWithListener(ChatScreen);
  await setOnline(false);

  await sendText('Floor 3');

  expect(screen.getByText('Waiting to send')).toBeVisible();
});

test('pending messages are sent in order on reconnection', async () => {
  await renderWithListener(ChatScreen);
  await socketServer.setReachable(false);
  await sendText('First');
  await sendText('Second');

  await socketServer.setReachable(true);
  await advanceTime(0);

  expect(listSentTexts()).toEqual(['First', 'Second']);
});

test('an unacknowledged message is resent with its id and holds back later ones', async () => {
  socketServer.onEvent('chat.send', () => Promise.reject(new Error('operation has timed out')));
  await renderWithListener(ChatScreen);
  await sendText('First');
  await sendText('Second');

  await advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

  const [firstAttempt] = socketServer.listPayloads('chat.send');
  expect(socketServer.listPayloads('chat.send')).toEqual([firstAttempt, firstAttempt]);
});

test('a pending message survives a restart', async () => {
  enqueueMessage(ORDER.id, 'Floor 3');
  const savedOutbox = await AsyncStorage.getItem(STORAGE_KEYS.chatOutbox);
  useChatOutboxStore.setState({ messages: [] });
  await AsyncStorage.setItem(STORAGE_KEYS.chatOutbox, savedOutbox);
  await useChatOutboxStore.persist.rehydrate();

  await renderWithListener(ChatScreen);

  expect(listSentTexts()).toEqual(['Floor 3']);
});

test('a message that is both acknowledged and echoed shows once', async () => {
  await renderWithListener(ChatScreen);
  await sendText('Floor 3');

  await socketServer.replayEvents(['chat.message', storedMessages[0]]);

  expect(screen.getAllByText('Floor 3')).toHaveLength(1);
});

test('a refused message keeps its text and shows the reason', async () => {
  socketServer.onEvent('chat.send', () => ({ error: { code: 'chat_read_only' } }));
  await renderWithListener(ChatScreen);

  await sendText('Floor 3');

  expect(await screen.findByText('Not sent · This chat has closed.')).toBeVisible();
  expect(screen.getByText('Floor 3')).toBeVisible();
});

test('a message is sent again while the server is unavailable', async () => {
  socketServer.onEvent('chat.send', () => ({ error: { code: 'service_unavailable' } }));
  await renderWithListener(ChatScreen);
  await sendText('Floor 3');

  await advanceTime(ACKNOWLEDGEMENT_TIMEOUT_MS);

  expect(socketServer.listPayloads('chat.send')).toHaveLength(2);
});

test('a message received in the open thread is marked as read', async () => {
  await renderWithListener(ChatScreen);

  await receiveMessage('I’m outside');
  await advanceTime(0);

  expect(socketServer.listPayloads('chat.read')).toEqual([{ orderId: ORDER.id, sequenceNumber: 1 }]);
});

test('a read event marks the sent message', async () => {
  storeMessage();
  await renderWithListener(ChatScreen);
  storedMessages[0].readAt = READ_AT;

  await socketServer.replayEvents(['chat.read', { orderId: ORDER.id, sequenceNumber: 1, readAt: READ_AT }]);

  expect(await screen.findByRole('img', { name: 'Message read' })).toBeVisible();
});

test.each([
  ['customer', 'Leave it at the door'],
  ['rider', 'I’m outside'],
])('a %s sends a quick reply with one tap', async (role, reply) => {
  await renderWithListener(ChatScreen, role);

  await pressButton(reply);

  expect(listSentTexts()).toEqual([reply]);
});

test('a read-only thread has a notice in place of the composer', async () => {
  server.setRoutes({ [THREAD_ROUTE]: buildThread({ isReadOnly: true }) });

  await renderWithListener(ChatScreen);

  expect(screen.getByText(/This chat closed/)).toBeVisible();
  expect(screen.queryByLabelText('Write a message')).toBeNull();
});

test('a replaced rider loses the open thread', async () => {
  storeMessage();
  await renderWithListener(ChatScreen, 'rider');
  server.setRoutes({ [THREAD_ROUTE]: buildRefusal('not_found', {}, 404) });

  await socketServer.replayEvents(['order.status', { orderId: ORDER.id, actor: null }]);

  expect(await screen.findByText('This job is no longer assigned to you.')).toBeVisible();
});

test('the chat button counts unread messages', async () => {
  await renderWithListener(ChatButton);

  await receiveMessage('I’m outside');

  expect(await screen.findByRole('button', { name: 'Chat · 1 unread message' })).toBeVisible();
});
