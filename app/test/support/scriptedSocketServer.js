import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';
import { io } from 'socket.io-client';

/** Stands in for the Socket.IO server: replays scripted events and acknowledges what the app sends. */
export function createScriptedSocketServer() {
  const emitter = new EventEmitter();
  const acknowledgers = new Map();
  const receivedEvents = [];
  let isReachable = true;

  function setConnected(isConnected) {
    if (socket.connected === isConnected) return;
    socket.connected = isConnected;
    emitter.emit(isConnected ? 'connect' : 'disconnect');
  }

  function setActive(isActive) {
    socket.active = isActive;
    setConnected(isActive && isReachable);
    return socket;
  }

  const socket = {
    connected: false,
    active: false,
    on: (eventName, listener) => emitter.on(eventName, listener),
    off: (eventName, listener) => emitter.off(eventName, listener),
    connect: () => setActive(true),
    disconnect: () => setActive(false),
    timeout: () => socket,
    async emitWithAck(eventName, payload) {
      if (!socket.connected) throw new Error('socket has been disconnected');
      receivedEvents.push({ eventName, payload });
      return acknowledgers.get(eventName)?.(payload) ?? { data: null };
    },
  };
  io.mockReturnValue(socket);

  return {
    /** `buildAcknowledgement(payload)` returns `{ data }` or `{ error }`, or throws to simulate a lost one. */
    onEvent: (eventName, buildAcknowledgement) => acknowledgers.set(eventName, buildAcknowledgement),
    listPayloads: (eventName) =>
      receivedEvents.filter((event) => event.eventName === eventName).map((event) => event.payload),
    replayEvents: (...events) =>
      act(async () => events.forEach(([eventName, payload]) => emitter.emit(eventName, payload))),
    setReachable: (reachable) =>
      act(async () => {
        isReachable = reachable;
        setConnected(socket.active && isReachable);
      }),
  };
}
