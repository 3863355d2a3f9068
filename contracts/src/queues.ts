import { z } from 'zod';
import { partySizeSchema } from './bookings';
import { createListSchema, emptySchema, idSchema, instantSchema } from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema } from './merchants';

export const NEAR_AHEAD_COUNT = 3;
export const CALLED_TICKET_MINUTES = 10;

export const tableTypeSchema = z.enum(['S', 'M', 'L']);
export type TableType = z.infer<typeof tableTypeSchema>;

export function getTableType(partySize: number): TableType {
  if (partySize <= 2) {
    return 'S';
  }
  return partySize <= 4 ? 'M' : 'L';
}

const queueTicketSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  merchant: merchantReferenceSchema,
  /** Null for a walk-in. */
  userId: idSchema.nullable(),
  tableType: tableTypeSchema,
  partySize: z.int(),
  number: z.string(),
  status: z.enum(['waiting', 'called', 'seated', 'skipped', 'cancelled']),
  aheadCount: z.int(),
  initialAheadCount: z.int(),
  lastCalledNumber: z.string().nullable(),
  estimatedWaitMinutes: z.int().nullable(),
  /** When `aheadCount` is expected to reach `NEAR_AHEAD_COUNT`. Null once it has, and without a calling rate. */
  estimatedNearAt: instantSchema.nullable(),
  /** When a called ticket becomes skipped, or a waiting one cancelled. */
  expiresAt: instantSchema,
  createdAt: instantSchema,
});
export type QueueTicket = z.infer<typeof queueTicketSchema>;

export function isTicketLive({ status }: QueueTicket): boolean {
  return status === 'waiting' || status === 'called';
}

/** The tickets of one table type. */
const queueLineSchema = z.object({
  tableType: tableTypeSchema,
  waitingCount: z.int(),
  nextNumber: z.string().nullable(),
  estimatedWaitMinutes: z.int().nullable(),
});
export type QueueLine = z.infer<typeof queueLineSchema>;

const queueOverviewSchema = z.object({
  merchant: merchantReferenceSchema.pick({ id: true, name: true, nameEn: true }),
  isOpen: z.boolean(),
  lines: z.array(queueLineSchema),
});
export type QueueOverview = z.infer<typeof queueOverviewSchema>;

const ticketActionSchema = z.enum(['recall', 'seat', 'skip']);
export type TicketAction = z.infer<typeof ticketActionSchema>;

const ticketInputSchema = z.object({ partySize: partySizeSchema });
const ticketListSchema = createListSchema(queueTicketSchema);

export const queueEndpoints = {
  getQueue: { method: 'get', path: '/merchants/:merchantId/queue', access: 'public', response: queueOverviewSchema },
  joinQueue: {
    method: 'post',
    path: '/merchants/:merchantId/queue/tickets',
    access: 'user',
    body: ticketInputSchema,
    response: queueTicketSchema,
  },
  listOwnTickets: { method: 'get', path: '/queue-tickets', access: 'user', response: ticketListSchema },
  leaveQueue: { method: 'post', path: '/queue-tickets/:ticketId/cancel', access: 'user', response: queueTicketSchema },
  setQueueOpen: {
    method: 'patch',
    path: '/merchants/:merchantId/queue',
    access: 'staff',
    body: z.object({ isOpen: z.boolean() }),
    response: emptySchema,
  },
  listLiveTickets: {
    method: 'get',
    path: '/merchants/:merchantId/queue/tickets',
    access: 'staff',
    response: ticketListSchema,
  },
  addWalkIn: {
    method: 'post',
    path: '/merchants/:merchantId/queue/walk-ins',
    access: 'staff',
    body: ticketInputSchema,
    response: queueTicketSchema,
  },
  callNextTicket: {
    method: 'post',
    path: '/merchants/:merchantId/queue/calls',
    access: 'staff',
    body: z.object({ tableType: tableTypeSchema }),
    response: queueTicketSchema,
  },
  applyTicketAction: {
    method: 'post',
    path: '/merchants/:merchantId/queue/tickets/:ticketId/actions',
    access: 'staff',
    body: z.object({ action: ticketActionSchema }),
    response: queueTicketSchema,
  },
} as const satisfies Record<string, Endpoint>;
