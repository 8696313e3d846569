import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { ACKNOWLEDGEMENT_TIMEOUT_MS, emitEvent } from '../../services/socketRequests';
import { dequeueMessage, setMessageError, useChatOutboxStore } from '../../state/chatOutboxStore';
import { cacheMessage } from './useChatThread';

/** Sends pending messages one at a time, which keeps their order, and resends until each is acknowledged. */
export function useOutboxDelivery() {
  const { socket } = useServices();
  const queryClient = useQueryClient();
  const nextMessage = useChatOutboxStore((state) => state.messages.find((message) => !message.errorCode));

  useEffect(() => {
    if (!nextMessage) return undefined;
    const { orderId, clientId, text } = nextMessage;

    async function sendMessage() {
      const { data: storedMessage, error } = await emitEvent(socket, 'chat.send', {
        orderId,
        clientId,
        text,
      });
      if (storedMessage) {
        await cacheMessage(queryClient, storedMessage);
        dequeueMessage(clientId);
      } else if (error && error.code !== 'service_unavailable') {
        setMessageError(clientId, error.code);
      }
    }

    sendMessage();
    socket.on('connect', sendMessage);
    const timer = setInterval(sendMessage, ACKNOWLEDGEMENT_TIMEOUT_MS);
    return () => {
      socket.off('connect', sendMessage);
      clearInterval(timer);
    };
  }, [socket, queryClient, nextMessage]);
}
