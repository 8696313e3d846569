import { useEffect, useEffectEvent } from 'react';

import { useServices } from '../../context/ServicesContext';

/** Calls `handler` for each `eventName` while mounted. 'connect' fires on every reconnection too. */
export function useSocketEvent(eventName, handler) {
  const { socket } = useServices();
  const handleEvent = useEffectEvent(handler);

  useEffect(() => {
    const listener = (payload) => handleEvent(payload);
    socket.on(eventName, listener);
    return () => {
      socket.off(eventName, listener);
    };
  }, [socket, eventName]);
}
