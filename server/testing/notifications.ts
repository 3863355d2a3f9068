import { io } from 'socket.io-client';
import { startDevServer } from '../../dev/server/startDevServer';
import { runInTransaction } from '../src/infrastructure/database';
import { createNotification } from '../src/modules/notifications/service';
import { readBody } from './http';
import { getTestContext, getTestServer } from './testServer';

export function buildNotification(user, overrides = {}) {
  return {
    userId: user.id,
    kind: 'review_published',
    params: { merchantName: 'Pepper House' },
    link: '/',
    ...overrides,
  };
}

export function sendNotification(user, overrides = {}) {
  const { pool, clock } = getTestContext();
  return runInTransaction(pool, (client) =>
    createNotification(client, buildNotification(user, overrides), clock.now()),
  );
}

/** Newest first. */
export async function fetchNotificationFeed(user) {
  return (await readBody(user.get('/notifications'))).items;
}

export async function fetchNotificationsOfKind(user, kind) {
  return (await fetchNotificationFeed(user)).filter((notification) => notification.kind === kind);
}

/** Another server on the test server's database. The caller stops it. */
export async function startSecondInstance() {
  const instance = await startDevServer({ databaseName: new URL(getTestServer().databaseUrl).pathname.slice(1) });
  instance.context.clock.setTime(getTestContext().clock.now().toISOString());
  return instance;
}

export function waitForSocketEvent(socket, eventName) {
  return new Promise((resolve) => socket.once(eventName, resolve));
}

export function openPushSocket(token, url = getTestServer().url) {
  return io(url, { transports: ['websocket'], auth: { token }, forceNew: true, reconnection: false });
}

/** A connected client that records each message and acknowledges each notification. */
export async function connectPushClient(user, url?) {
  const socket = openPushSocket(user.session.accessToken, url);
  const messages = [];
  socket.on('push', (message) => {
    messages.push(message);
    if (message.type === 'notification') {
      socket.emit('acknowledge', message.notification.id);
    }
  });
  await waitForSocketEvent(socket, 'connect');
  return { socket, messages };
}
