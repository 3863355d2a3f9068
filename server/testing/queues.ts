import { readBody } from './http';
import { createClaimedMerchant } from './merchants';

export function setQueueOpen(merchant, isOpen) {
  return readBody(merchant.owner.patch(`/merchants/${merchant.id}/queue`, { isOpen }));
}

export function addWalkIn(merchant, partySize = 2) {
  return readBody(merchant.owner.post(`/merchants/${merchant.id}/queue/walk-ins`, { partySize }));
}

/** An open queue in which `walkInCount` parties wait for a small table. */
export async function createQueueMerchant(walkInCount = 0) {
  const merchant = await createClaimedMerchant({ services: ['queue'] });
  await setQueueOpen(merchant, true);
  for (let index = 0; index < walkInCount; index += 1) {
    await addWalkIn(merchant);
  }
  return merchant;
}

export function postQueueTicket(user, merchant, partySize = 2) {
  return user.post(`/merchants/${merchant.id}/queue/tickets`, { partySize });
}

export function joinQueue(user, merchant, partySize = 2) {
  return readBody(postQueueTicket(user, merchant, partySize));
}

export function postQueueCall(merchant, staff = merchant.owner) {
  return staff.post(`/merchants/${merchant.id}/queue/calls`, { tableType: 'S' });
}

export function callNextTicket(merchant, staff = merchant.owner) {
  return readBody(postQueueCall(merchant, staff));
}

export function postTicketAction(merchant, ticket, action) {
  return merchant.owner.post(`/merchants/${merchant.id}/queue/tickets/${ticket.id}/actions`, { action });
}

export async function fetchLatestTicket(user) {
  return (await readBody(user.get('/queue-tickets'))).items.at(-1);
}
