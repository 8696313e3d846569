import { io } from 'socket.io-client';

const MAX_RECONNECTION_DELAY_MS = 10_000;
const REFUSAL_RETRY_INTERVAL_MS = 15_000;

/** Returns a disconnected socket that reconnects with backoff and sends the current token each time. */
export function createSocketClient({ apiUrl, getToken }) {
  return io(apiUrl, {
    autoConnect: false,
    transports: ['websocket'],
    reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
    auth: (sendCredentials) => sendCredentials({ token: getToken() }),
  });
}

/** Connects `socket` and keeps it connected. Returns a function that disconnects it. */
export function maintainConnection(socket) {
  socket.connect();
  // Socket.IO reconnects by itself, except after the server refused or closed the connection.
  const timer = setInterval(() => {
    if (!socket.active) socket.connect();
  }, REFUSAL_RETRY_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    socket.disconnect();
  };
}
