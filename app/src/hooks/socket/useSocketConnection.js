import { useEffect } from 'react';

import { useServices } from '../../context/ServicesContext';
import { useSessionStore } from '../../state/sessionStore';
import { useIsOnline } from '../core/useIsOnline';
import { useSocketEvent } from './useSocketEvent';

const REFUSAL_RETRY_INTERVAL_MS = 15_000;

/** Keeps the socket connected while a user is signed in and the device is online. */
export function useSocketConnection() {
  const { socket } = useServices();
  const token = useSessionStore((state) => state.token);
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!token || !isOnline) return undefined;
    socket.connect();
    // Socket.IO reconnects by itself, except after the server refused or closed the connection.
    const timer = setInterval(() => {
      if (!socket.active) socket.connect();
    }, REFUSAL_RETRY_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      socket.disconnect();
    };
  }, [socket, token, isOnline]);

  // After this event the server sends nothing until the socket authenticates again.
  useSocketEvent('account.changed', () => socket.disconnect().connect());
}
