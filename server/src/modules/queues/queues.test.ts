import { describe, expect, it, onTestFinished } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { guest, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { createStaff } from '../../../testing/merchants';
import {
  connectPushClient,
  fetchNotificationFeed,
  fetchNotificationsOfKind,
  startSecondInstance,
} from '../../../testing/notifications';
import {
  addWalkIn,
  callNextTicket,
  createQueueMerchant,
  fetchLatestTicket,
  joinQueue,
  postQueueCall,
  postQueueTicket,
  postTicketAction,
  setQueueOpen,
} from '../../../testing/queues';
import { advanceClock, getTestContext, setClock } from '../../../testing/testServer';
import { runInTransaction } from '../../infrastructure/database';
import { cancelLiveTickets } from './service';

const POLL_OPTIONS = { timeout: 10_000 };

async function createHeldTicket(aheadCount = 0) {
  const merchant = await createQueueMerchant(aheadCount);
  const user = await createUser();
  return { merchant, user, ticket: await joinQueue(user, merchant) };
}

describe('joining', () => {
  it.each([
    [2, 'S001'],
    [3, 'M001'],
    [4, 'M001'],
    [5, 'L001'],
  ])('gives a party of %i the number %s', async (partySize, number) => {
    expect(await joinQueue(await createUser(), await createQueueMerchant(), partySize)).toMatchObject({ number });
  });

  it('gives 50 concurrent joins 50 distinct numbers', async () => {
    const merchant = await createQueueMerchant();
    const users = await runConcurrently(50, () => createUser());

    const tickets = await Promise.all(users.map((user) => joinQueue(user, merchant)));

    expect(new Set(tickets.map((ticket) => ticket.number)).size).toBe(50);
  });

  it('counts only the same table type as ahead', async () => {
    const merchant = await createQueueMerchant(2);
    await addWalkIn(merchant, 4);

    expect(await joinQueue(await createUser(), merchant, 3)).toMatchObject({ aheadCount: 1 });
  });

  it('shows a guest the length of each line', async () => {
    const merchant = await createQueueMerchant(2);

    expect((await readBody(guest.get(`/merchants/${merchant.id}/queue`))).lines).toMatchObject([
      { tableType: 'S', waitingCount: 2, nextNumber: 'S001' },
      { tableType: 'M', waitingCount: 0 },
      { tableType: 'L', waitingCount: 0 },
    ]);
  });

  it('refuses a second live ticket', async () => {
    const { merchant, user } = await createHeldTicket();

    expect(await readErrorCode(postQueueTicket(user, merchant, 6))).toBe('ticket_already_held');
  });

  it('refuses a ticket while the queue is closed', async () => {
    const merchant = await createQueueMerchant();
    await setQueueOpen(merchant, false);

    expect(await readErrorCode(postQueueTicket(await createUser(), merchant))).toBe('queue_closed');
  });
});

describe('sessions', () => {
  it('restarts the numbers when an empty queue reopens', async () => {
    const { merchant, ticket } = await createHeldTicket();
    await postTicketAction(merchant, ticket, 'seat');
    await setQueueOpen(merchant, false);
    await setQueueOpen(merchant, true);

    expect(await addWalkIn(merchant)).toMatchObject({ number: 'S001' });
  });

  it('continues the numbers when a queue with live tickets reopens', async () => {
    const merchant = await createQueueMerchant(1);
    await setQueueOpen(merchant, false);
    await setQueueOpen(merchant, true);

    expect(await addWalkIn(merchant)).toMatchObject({ number: 'S002' });
  });

  it('does not count the previous day’s tickets as ahead', async () => {
    const merchant = await createQueueMerchant(1);
    await advanceClock({ days: 1 });

    expect(await addWalkIn(merchant)).toMatchObject({ number: 'S002', aheadCount: 0 });
  });
});

describe('calling', () => {
  it('gives two concurrent callers different tickets', async () => {
    const merchant = await createQueueMerchant(2);
    const staff = await createStaff(merchant);

    const tickets = await Promise.all([callNextTicket(merchant), callNextTicket(merchant, staff)]);

    expect(tickets.map((ticket) => ticket.number).sort()).toEqual(['S001', 'S002']);
  });

  it('refuses a call in an empty line', async () => {
    expect(await readErrorCode(postQueueCall(await createQueueMerchant()))).toBe('queue_empty');
  });

  it.each([
    [9, 'called'],
    [10, 'skipped'],
  ])('%i minutes after a call, the ticket is %s', async (minutes, status) => {
    const { merchant, user } = await createHeldTicket();
    await callNextTicket(merchant);

    await advanceClock({ minutes });

    expect(await fetchLatestTicket(user)).toMatchObject({ status });
    expect((await fetchNotificationFeed(user))[0].kind).toBe(`queue_${status}`);
  });

  it('refuses to seat an overdue ticket before the minute task runs', async () => {
    const merchant = await createQueueMerchant(1);
    const ticket = await callNextTicket(merchant);
    setClock(ticket.expiresAt);

    expect(await readErrorCode(postTicketAction(merchant, ticket, 'seat'))).toBe('ticket_status_conflict');
  });

  it('repeats the notification on a recall', async () => {
    const { merchant, user } = await createHeldTicket();

    await postTicketAction(merchant, await callNextTicket(merchant), 'recall');

    expect(await fetchNotificationsOfKind(user, 'queue_called')).toHaveLength(2);
  });

  it('hides a ticket from the staff of another merchant', async () => {
    const { ticket } = await createHeldTicket();

    expect(await readErrorCode(postTicketAction(await createQueueMerchant(), ticket, 'skip'))).toBe('not_found');
  });
});

describe('cancelling', () => {
  it('advances the tickets behind a party that leaves', async () => {
    const { merchant, user, ticket } = await createHeldTicket();
    const nextUser = await createUser();
    await joinQueue(nextUser, merchant);

    await user.post(`/queue-tickets/${ticket.id}/cancel`);

    expect(await fetchLatestTicket(nextUser)).toMatchObject({ aheadCount: 0 });
  });

  it('refuses to cancel the ticket of another user', async () => {
    const { merchant, ticket } = await createHeldTicket();

    expect(await readErrorCode(merchant.owner.post(`/queue-tickets/${ticket.id}/cancel`))).toBe('not_found');
  });

  it('reports no ticket as near while cancelling a whole queue', async () => {
    const { merchant, user } = await createHeldTicket(5);
    const { pool, clock } = getTestContext();

    await runInTransaction(pool, (client) => cancelLiveTickets(client, 'merchant', merchant.id, clock.now()));

    expect(await fetchLatestTicket(user)).toMatchObject({ status: 'cancelled' });
    expect(await fetchNotificationFeed(user)).toEqual([]);
  });
});

describe('estimate', () => {
  it('is absent after one call', async () => {
    const { merchant, user } = await createHeldTicket(3);
    await callNextTicket(merchant);

    expect(await fetchLatestTicket(user)).toMatchObject({ estimatedWaitMinutes: null, estimatedNearAt: null });
  });

  it.each([
    ['follows the interval between calls', '2027-03-01T04:00:00Z', 290, 15],
    ['ignores a break in service', '2027-03-01T04:00:00Z', 7200, null],
    ['ignores the calls before local midnight', '2027-03-01T15:58:00Z', 290, null],
  ])('%s', async (_title, startTime, seconds, estimatedWaitMinutes) => {
    setClock(startTime);
    const { merchant, user } = await createHeldTicket(4);
    await callNextTicket(merchant);
    await advanceClock({ seconds });
    await callNextTicket(merchant);

    expect(await fetchLatestTicket(user)).toMatchObject({ aheadCount: 2, estimatedWaitMinutes });
  });
});

describe('push', () => {
  it('records "queue near" on the fake gateway when 5 ahead becomes 3', async () => {
    const { merchant, user } = await createHeldTicket(5);

    await callNextTicket(merchant);
    await callNextTicket(merchant);

    await expect
      .poll(() => getTestContext().gateways.push.listMessages(user.id), POLL_OPTIONS)
      .toMatchObject([
        { ticket: { aheadCount: 5 } },
        { ticket: { aheadCount: 4 } },
        { ticket: { aheadCount: 3 } },
        { notification: { kind: 'queue_near', params: { ticketNumber: 'S006', aheadCount: 3 } } },
      ]);
  });

  it('notifies "queue near" once', async () => {
    const { merchant, user } = await createHeldTicket(4);

    await runConcurrently(3, () => callNextTicket(merchant));

    expect(await fetchNotificationsOfKind(user, 'queue_near')).toHaveLength(1);
  });

  it('delivers a call to a phone connected to another instance', async () => {
    const { merchant, user } = await createHeldTicket();
    const secondInstance = await startSecondInstance();
    onTestFinished(() => secondInstance.stop());
    const { messages } = await connectPushClient(user, secondInstance.url);

    await callNextTicket(merchant);

    await expect
      .poll(() => messages.map((message) => message.notification?.kind), POLL_OPTIONS)
      .toContain('queue_called');
  });
});
