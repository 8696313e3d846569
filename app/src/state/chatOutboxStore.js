import { randomUUID } from 'expo-crypto';

import { STORAGE_KEYS } from '../constants/storageKeys';
import { getServerTime } from '../services/serverClock';
import { createPersistedStore } from './persistedStore';

/** The messages that the server has not acknowledged, oldest first. A refused one has an `errorCode`. */
export const useChatOutboxStore = createPersistedStore(() => ({ messages: [] }), {
  name: STORAGE_KEYS.chatOutbox,
  version: 1,
});

export function enqueueMessage(orderId, text) {
  const message = { clientId: randomUUID(), orderId, text, sentAt: new Date(getServerTime()).toISOString() };
  useChatOutboxStore.setState(({ messages }) => ({ messages: [...messages, message] }));
}

export function dequeueMessage(clientId) {
  useChatOutboxStore.setState(({ messages }) => ({
    messages: messages.filter((message) => message.clientId !== clientId),
  }));
}

/** An `errorCode` of null makes the message pending again. */
export function setMessageError(clientId, errorCode) {
  useChatOutboxStore.setState(({ messages }) => ({
    messages: messages.map((message) =>
      message.clientId === clientId ? { ...message, errorCode } : message,
    ),
  }));
}
