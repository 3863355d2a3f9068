import { z } from 'zod';
import { addressSchema } from './addresses';
import { createPageSchema, emptySchema, instantSchema, pageQuerySchema } from './common';
import type { Endpoint } from './endpoint';
import { orderSchema } from './orders';
import { cartLineSchema } from './takeoutSelection';

/** The statuses that staff set, in order. */
export const TAKEOUT_STEPS = ['accepted', 'preparing', 'delivering', 'delivered'] as const;

const takeoutStatusSchema = z.enum(['pending', ...TAKEOUT_STEPS, 'rejected', 'cancelled']);
export type TakeoutStatus = z.infer<typeof takeoutStatusSchema>;

const staffTakeoutStatusSchema = takeoutStatusSchema.exclude(['pending', 'cancelled']);
export type StaffTakeoutStatus = z.infer<typeof staffTakeoutStatusSchema>;

/** A final status has no entry. */
export const NEXT_TAKEOUT_STATUSES: Partial<Record<TakeoutStatus, (typeof TAKEOUT_STEPS)[number]>> = {
  pending: 'accepted',
  accepted: 'preparing',
  preparing: 'delivering',
  delivering: 'delivered',
};

export const takeoutStageSchema = z.enum(['pending', 'active', 'finished']);
export type TakeoutStage = z.infer<typeof takeoutStageSchema>;

/** The delivery of a paid order. It has that order's `id`. */
const takeoutOrderSchema = orderSchema.pick({ id: true }).extend({
  items: z.array(orderSchema.shape.items.element.omit({ unitPrice: true })),
  lines: z.array(cartLineSchema),
  status: takeoutStatusSchema,
  events: z.array(z.object({ status: takeoutStatusSchema, time: instantSchema })),
  isScheduled: z.boolean(),
  dueAt: instantSchema,
  acceptDeadline: instantSchema,
  /** Null for staff once the status is final. */
  recipient: addressSchema.omit({ id: true }).extend({ note: z.string() }).nullable(),
  createdAt: instantSchema,
});
export type TakeoutOrder = z.infer<typeof takeoutOrderSchema>;

export const takeoutOrderEndpoints = {
  getTakeoutOrder: { method: 'get', path: '/takeout-orders/:orderId', access: 'user', response: takeoutOrderSchema },
  cancelTakeoutOrder: {
    method: 'post',
    path: '/takeout-orders/:orderId/cancel',
    access: 'user',
    response: emptySchema,
  },
  listTakeoutOrders: {
    method: 'get',
    path: '/merchants/:merchantId/takeout-orders',
    access: 'staff',
    query: pageQuerySchema.extend({ stage: takeoutStageSchema }),
    response: createPageSchema(takeoutOrderSchema),
  },
  setTakeoutStatus: {
    method: 'patch',
    path: '/merchants/:merchantId/takeout-orders/:orderId',
    access: 'staff',
    body: z.object({ status: staffTakeoutStatusSchema }),
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
