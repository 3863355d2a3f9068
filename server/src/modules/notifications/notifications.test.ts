import { accountEndpoints } from '@tandian/contracts';
import { describe, expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { guest, readBody } from '../../../testing/http';
import {
  buildNotification,
  connectPushClient,
  fetchNotificationFeed,
  openPushSocket,
  sendNotification,
  waitForSocketEvent,
} from '../../../testing/notifications';
import { getTestContext, queryDatabase } from '../../../testing/testServer';
import { runInTransaction } from '../../infrastructure/database';
import { createNotification } from './service';

const POLL_OPTIONS = { timeout: 10_000 };

/** A notification created during the replay can arrive twice, which the app's gateway deduplicates. */
function pollLinks({ messages }) {
  return expect.poll(() => [...new Set(messages.map((message) => message.notification.link))], POLL_OPTIONS);
}

function waitUntilAcknowledged() {
  return expect
    .poll(() => queryDatabase(`SELECT FROM notifications WHERE delivered_session_ids = '{}'`), POLL_OPTIONS)
    .toEqual([]);
}

async function fetchUnreadCount(user) {
  return (await readBody(user.get('/notifications/unread-count'))).unreadCount;
}

describe('delivery', () => {
  it('sends nothing for a transaction that rolls back', async () => {
    const user = await createUser();
    const pushClient = await connectPushClient(user);
    const { pool, clock } = getTestContext();

    const transaction = runInTransaction(pool, async (client) => {
      await createNotification(client, buildNotification(user, { link: '/rolled-back' }), clock.now());
      throw new Error('rollback');
    });
    await expect(transaction).rejects.toThrow('rollback');
    await sendNotification(user, { link: '/committed' });

    await pollLinks(pushClient).toEqual(['/committed']);
  });

  it('sends a user no notification of another user', async () => {
    const user = await createUser();
    const pushClient = await connectPushClient(user);

    await sendNotification(await createUser(), { link: '/other' });
    await sendNotification(user, { link: '/own' });

    await pollLinks(pushClient).toEqual(['/own']);
  });

  it('replays a missed notification on one reconnection only', async () => {
    const user = await createUser();
    await sendNotification(user, { link: '/first' });
    const { socket } = await connectPushClient(user);
    await waitUntilAcknowledged();
    socket.disconnect();

    await sendNotification(user, { link: '/second' });

    await pollLinks(await connectPushClient(user)).toEqual(['/second']);
  });

  it('replays only the latest 20 notifications', async () => {
    const user = await createUser();
    const links = Array.from({ length: 21 }, (_value, index) => `/${index}`);
    for (const link of links) {
      getTestContext().clock.advanceSeconds(1);
      await sendNotification(user, { link });
    }

    await pollLinks(await connectPushClient(user)).toEqual(links.slice(1));
  });

  it('replays to a second phone what the first has acknowledged', async () => {
    const user = await createUser();
    const secondSessionUser = await createUser({ phone: user.phone });
    await sendNotification(user, { link: '/first' });
    await connectPushClient(user);
    await waitUntilAcknowledged();

    await pollLinks(await connectPushClient(secondSessionUser)).toEqual(['/first']);
  });

  it('resumes delivery after the listener connection is terminated', async () => {
    const user = await createUser();
    const { socket } = await connectPushClient(user);
    const disconnection = waitForSocketEvent(socket, 'disconnect');

    await queryDatabase(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
      WHERE datname = current_database() AND query = 'LISTEN push'`);
    await sendNotification(user, { link: '/missed' });
    await disconnection;
    const pushClient = await connectPushClient(user);
    await waitUntilAcknowledged();
    await sendNotification(user, { link: '/live' });

    await pollLinks(pushClient).toContain('/live');
  });

  it.each([
    ['review_published', true],
    ['refund_succeeded', false],
  ])('with the content group muted, sends %s with isMuted %s', async (kind, isMuted) => {
    const user = await createUser();
    await user.patch('/me/notification-settings', { group: 'content', isMuted: true });
    const { messages } = await connectPushClient(user);

    await sendNotification(user, { kind });

    await expect.poll(() => messages[0], POLL_OPTIONS).toMatchObject({ isMuted });
  });
});

describe('connection', () => {
  it.each(['unknown', undefined, 7])('refuses the token %s', async (token) => {
    expect(await waitForSocketEvent(openPushSocket(token), 'connect_error')).toMatchObject({
      message: 'unauthenticated',
    });
  });

  it('closes on sign-out', async () => {
    const user = await createUser();
    const { socket } = await connectPushClient(user);

    await readBody(guest.post(accountEndpoints.signOut.path, { refreshToken: user.session.refreshToken }));

    await expect.poll(() => socket.connected, POLL_OPTIONS).toBe(false);
  });
});

describe('unread count', () => {
  async function createUserWithTwoNotifications() {
    const user = await createUser();
    await sendNotification(user);
    await sendNotification(user);
    const [notification] = await fetchNotificationFeed(user);
    return { user, readPath: `/notifications/${notification.id}/read` };
  }

  it('falls by one when a notification is read', async () => {
    const { user, readPath } = await createUserWithTwoNotifications();
    await user.post(readPath);

    expect(await fetchUnreadCount(user)).toBe(1);
  });

  it('is zero after all are marked read', async () => {
    const { user } = await createUserWithTwoNotifications();
    await user.post('/notifications/read');

    expect(await fetchUnreadCount(user)).toBe(0);
  });

  it('is not changed by another user', async () => {
    const { user, readPath } = await createUserWithTwoNotifications();
    await (await createUser()).post(readPath);

    expect(await fetchUnreadCount(user)).toBe(2);
  });
});
