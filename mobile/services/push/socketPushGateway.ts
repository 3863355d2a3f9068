import type { ClientPushEvents, PushMessage, ServerPushEvents } from '@tandian/contracts';
import { io, type Socket } from 'socket.io-client';
import type { PushGateway, PushStatus } from './pushGateway';

const REFUSED_RETRY_DELAY_MS = 10_000;

function createEmitter<Value>() {
  const handlers = new Set<(value: Value) => void>();
  return {
    emit: (value: Value) => handlers.forEach((handler) => handler(value)),
    subscribe(handler: (value: Value) => void) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
  };
}

export function createSocketPushGateway(apiUrl: string): PushGateway {
  const socket: Socket<ServerPushEvents, ClientPushEvents> = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    forceNew: true,
  });
  const messages = createEmitter<PushMessage>();
  const statuses = createEmitter<PushStatus>();
  const receivedIds = new Set<string>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  socket.on('connect', () => statuses.emit('connected'));
  socket.on('disconnect', () => statuses.emit('disconnected'));
  socket.on('connect_error', (error) => {
    // Socket.IO retries after a network failure, but not after a refusal by the server.
    if (!socket.active) {
      retryTimer = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
    }
    statuses.emit(error.message === 'unauthenticated' ? 'unauthenticated' : 'disconnected');
  });
  socket.on('push', (message) => {
    if (message.type === 'notification') {
      const { id } = message.notification;
      socket.emit('acknowledge', id);
      // The server replays a notification whose acknowledgement it has not stored.
      if (receivedIds.has(id)) {
        return;
      }
      receivedIds.add(id);
    }
    messages.emit(message);
  });

  function closeSocket() {
    clearTimeout(retryTimer);
    socket.disconnect();
  }

  return {
    register(token) {
      closeSocket();
      socket.auth = { token };
      socket.connect();
    },
    unregister: closeSocket,
    onMessage: messages.subscribe,
    onStatusChange: statuses.subscribe,
  };
}
