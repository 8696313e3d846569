import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 10_000;

/** Returns a disconnected socket that reconnects with backoff and sends the current token each time. */
export function createSocketClient({ apiUrl, getToken }) {
  return io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendCredentials) => sendCredentials({ token: getToken() }),
  });
}
