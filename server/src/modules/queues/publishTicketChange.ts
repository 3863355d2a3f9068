import { isTicketLive, NEAR_AHEAD_COUNT, type NotificationKind, type QueueTicket } from '@tandian/contracts';
import type { PoolClient } from 'pg';
import { requireFound } from '../../infrastructure/apiError';
import { refreshStaffScreens } from '../merchants/notifyStaff';
import { getMerchant, isHospital } from '../merchants/service';
import { publishPushEvents, type PushEvent } from '../notifications/pushEvents';
import { createNotification } from '../notifications/service';
import { selectLiveTickets, selectTicket } from './queries';
import { markNearNotified } from './writeQueries';

async function notifyHolder(
  client: PoolClient,
  { userId, merchantId, number, aheadCount }: QueueTicket,
  kind: NotificationKind,
  now: Date,
): Promise<void> {
  if (userId === null) {
    return;
  }
  const merchant = await getMerchant(client, merchantId);
  const params = {
    merchantName: merchant.name,
    merchantNameEn: merchant.nameEn,
    ticketNumber: number,
    aheadCount,
    isPrivate: isHospital(merchant),
  };
  await createNotification(client, { userId, kind, params, link: `/merchants/${merchantId}/queue` }, now);
}

async function notifyNearHolders(client: PoolClient, tickets: QueueTicket[], now: Date): Promise<void> {
  const nearTickets = tickets.filter(
    ({ status, aheadCount }) => status === 'waiting' && aheadCount <= NEAR_AHEAD_COUNT,
  );
  const newlyNearIds = await markNearNotified(
    client,
    nearTickets.map((ticket) => ticket.id),
  );
  for (const ticket of nearTickets.filter(({ id }) => newlyNearIds.includes(id))) {
    await notifyHolder(client, ticket, 'queue_near', now);
  }
}

function buildTicketEvents(tickets: QueueTicket[]): PushEvent[] {
  return tickets.flatMap((ticket) =>
    ticket.userId ? [{ userId: ticket.userId, message: { type: 'ticket', ticket } }] : [],
  );
}

/** Sends a change of one ticket to its holder, the other holders in its line and the staff. Returns that ticket. */
export async function publishTicketChange(client: PoolClient, ticketId: string, now: Date): Promise<QueueTicket> {
  const ticket = requireFound(await selectTicket(client, ticketId, now), `ticketId ${ticketId}`);
  const liveTickets = await selectLiveTickets(client, 'merchant', ticket.merchantId, now);
  const lineTickets = liveTickets.filter(({ tableType }) => tableType === ticket.tableType);

  await publishPushEvents(client, buildTicketEvents(listAffectedTickets(ticket, lineTickets)));
  if (ticket.status === 'called' || ticket.status === 'skipped') {
    await notifyHolder(client, ticket, `queue_${ticket.status}`, now);
  }
  await notifyNearHolders(client, lineTickets, now);
  await refreshStaffScreens(client, ticket.merchantId);
  return ticket;
}

function listAffectedTickets(changedTicket: QueueTicket, lineTickets: QueueTicket[]): QueueTicket[] {
  // A new ticket is last in its line, so it changes no other.
  if (changedTicket.status === 'waiting') {
    return [changedTicket];
  }
  return isTicketLive(changedTicket) ? lineTickets : [changedTicket, ...lineTickets];
}
