import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '../../context/ServicesContext';
import { REFETCH_INTERVAL_MS } from '../../services/queryClient';
import { PERSISTED_QUERY } from '../../services/queryPersistence';
import { emitEvent } from '../../services/socketRequests';
import { insertMessage } from '../../utils/chat/thread';
import { flattenPages } from '../../utils/queries';
import { usePagedQuery } from '../core/usePagedQuery';
import { useSocketEvent } from '../socket/useSocketEvent';

const chatKeys = { all: ['chat'], thread: (orderId) => ['chat', orderId] };

const selectThread = (pagedData) => ({ ...pagedData.pages[0], items: flattenPages(pagedData) });
const subscribeToAppFocus = (listener) => focusManager.subscribe(listener);

/** @returns {import('@tanstack/react-query').UseInfiniteQueryResult<import('../../services/generated/api').MessagePage>} */
export function useChatThread(orderId) {
  return usePagedQuery({
    queryKey: chatKeys.thread(orderId),
    path: `/orders/${orderId}/messages`,
    select: selectThread,
    refetchInterval: REFETCH_INTERVAL_MS,
    ...PERSISTED_QUERY,
  });
}

/** Adds a stored `message` to its cached thread, then reloads the thread for its unread count. */
export async function cacheMessage(queryClient, message) {
  const queryKey = chatKeys.thread(message.orderId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, (threadData) => threadData && insertMessage(threadData, message));
  queryClient.invalidateQueries({ queryKey });
}

/** Keeps every cached thread current. Mount it once. */
export function useChatEvents() {
  const queryClient = useQueryClient();
  const reloadThread = ({ orderId }) => queryClient.invalidateQueries({ queryKey: chatKeys.thread(orderId) });

  useSocketEvent('chat.message', (message) => cacheMessage(queryClient, message));
  useSocketEvent('chat.read', reloadThread);
  // The order's rider may have changed.
  useSocketEvent('order.status', reloadThread);
  useSocketEvent('connect', () => queryClient.invalidateQueries({ queryKey: chatKeys.all }));
}

/** Marks the thread's messages as read while its screen is visible. Each refetch repeats a lost receipt. */
export function useReadReceipts(orderId, { data: thread, dataUpdatedAt }) {
  const { socket } = useServices();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(subscribeToAppFocus, () => focusManager.isFocused());
  const sequenceNumber = thread?.unreadCount > 0 ? thread.items[0].sequenceNumber : null;

  useEffect(() => {
    if (isScreenFocused && isAppFocused && sequenceNumber !== null) {
      emitEvent(socket, 'chat.read', { orderId, sequenceNumber });
    }
  }, [socket, orderId, sequenceNumber, dataUpdatedAt, isScreenFocused, isAppFocused]);
}
