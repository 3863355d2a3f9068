import { type ClientPushEvents, idSchema, type ServerPushEvents } from '@tandian/contracts';
import { type DefaultEventsMap, Server } from 'socket.io';
import { ApiError } from '../../infrastructure/apiError';
import type { PushGateway, PushRecipient } from './pushGateway';

/** A phone sends only its token and notification ids. */
const MAX_CLIENT_MESSAGE_BYTES = 4096;

/** Each socket joins two rooms, named by its user id and its session id. */
export function createSocketPushGateway(): PushGateway {
  const io = new Server<ClientPushEvents, ServerPushEvents, DefaultEventsMap, PushRecipient>({
    // Without HTTP long-polling, a load balancer needs no sticky sessions.
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  const { sockets, adapter } = io.of('/');

  return {
    start(httpServer, handlers) {
      io.use(async (socket, next) => {
        const token: unknown = socket.handshake.auth.token;
        try {
          socket.data = await handlers.authenticateToken(typeof token === 'string' ? token : '');
          next();
        } catch (error) {
          next(new Error(error instanceof ApiError ? error.code : 'service_unavailable'));
        }
      });
      io.on('connection', (socket) => {
        void socket.join([socket.data.userId, socket.data.sessionId]);
        socket.on('acknowledge', (notificationId) => {
          if (idSchema.safeParse(notificationId).success) {
            handlers.onAcknowledge(socket.data, notificationId);
          }
        });
        handlers.onConnect(socket.data);
      });
      io.attach(httpServer);
    },
    sendToUser(userId, message) {
      io.to(userId).emit('push', message);
    },
    sendToSession(sessionId, message) {
      io.to(sessionId).emit('push', message);
    },
    // Closing the transport makes the client reconnect; socket.disconnect() would not.
    disconnectSession(sessionId) {
      adapter.rooms.get(sessionId)?.forEach((socketId) => sockets.get(socketId)?.conn.close());
    },
    disconnectAll() {
      sockets.forEach((socket) => socket.conn.close());
    },
    stop: () => io.close(),
  };
}
