export const ACKNOWLEDGEMENT_TIMEOUT_MS = 8000;

/** Emits an event and resolves to its acknowledgement, `{ data }` or `{ error }`, or to `{}` if there is none. */
export async function emitEvent(socket, eventName, payload) {
  // Socket.IO would buffer the event and send it on a later connection, which may be another user's.
  if (!socket.connected) return {};
  try {
    return await socket.timeout(ACKNOWLEDGEMENT_TIMEOUT_MS).emitWithAck(eventName, payload);
  } catch {
    return {};
  }
}
