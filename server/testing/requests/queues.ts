import { joinQueue, setQueueOpen } from '../queues';
import { queryDatabase } from '../testServer';
import { defineRequest, memoizeByFixture } from './fixture';

const ensureQueue = memoizeByFixture(({ merchant }) => setQueueOpen(merchant, true));

async function clearQueue(fixture) {
  await ensureQueue(fixture);
  await queryDatabase(`DELETE FROM queue_tickets WHERE merchant_id = $1 AND status IN ('waiting', 'called')`, [
    fixture.merchant.id,
  ]);
}

async function issueOnlyTicket(fixture) {
  await clearQueue(fixture);
  return joinQueue(fixture.user, fixture.merchant);
}

async function buildTicketRequest(fixture, body?) {
  return { params: { ticketId: (await issueOnlyTicket(fixture)).id }, body };
}

export const queueRequests = {
  getQueue: defineRequest({}, ensureQueue),
  listLiveTickets: defineRequest({}, ensureQueue),
  joinQueue: defineRequest({ body: { partySize: 2 } }, clearQueue),
  listOwnTickets: defineRequest({}, issueOnlyTicket),
  leaveQueue: buildTicketRequest,
  setQueueOpen: defineRequest({ body: { isOpen: true } }),
  addWalkIn: defineRequest({ body: { partySize: 2 } }, clearQueue),
  callNextTicket: defineRequest({ body: { tableType: 'S' } }, issueOnlyTicket),
  applyTicketAction: (fixture) => buildTicketRequest(fixture, { action: 'seat' }),
};
