import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { maintainConnection } from '../../services/socketClient';
import { useSessionStore } from '../../state/sessionStore';
import { useIsOnline } from '../core/useIsOnline';
import { useSocketEvent } from './useSocketEvent';

/** Keeps the socket connected while a user is signed in and the device is online. */
export function useSocketConnection() {
  const { socket } = useServices();
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    return maintainConnection(socket);
  }, [socket, token, isOnline]);

  // After this event the server sends nothing until the socket authenticates again.
  useSocketEvent('account.changed', () => socket.disconnect().connect());
}
