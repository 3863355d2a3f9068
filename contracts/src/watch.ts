import { z } from 'zod';
import { citySchema } from './cities';
import {
  createCodeSchema,
  createListSchema,
  createTextSchema,
  emptySchema,
  idSchema,
  instantSchema,
  optionalPositionSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';
import { voucherSchema } from './vouchers';

export const PAIRING_CODE_LENGTH = 8;
export const MAX_WATCH_NAME_LENGTH = 60;

export const pairingCodeSchema = z.object({ code: createCodeSchema(PAIRING_CODE_LENGTH) });

const watchPairingSchema = z.object({
  /** What the watch displays and the phone submits. */
  code: z.string(),
  /** Known only to the watch. It authorizes nothing until a phone confirms `code`. */
  watchToken: z.string(),
});
export type WatchPairing = z.infer<typeof watchPairingSchema>;

const pairingStatusSchema = z.enum(['pending', 'paired', 'expired']);
export type PairingStatus = z.infer<typeof pairingStatusSchema>;

const watchSchema = z.object({ id: idSchema, name: z.string(), createdAt: instantSchema });
export type Watch = z.infer<typeof watchSchema>;

const watchMerchantSchema = merchantSummarySchema
  .pick({
    id: true,
    name: true,
    nameEn: true,
    address: true,
    currency: true,
    avgSpend: true,
    rating: true,
    distanceMeters: true,
  })
  .extend({
    /** The top dish is first. */
    dishNames: z.array(z.string()),
    /** On sale and in stock, cheapest first. */
    deals: z.array(z.object({ id: idSchema, title: z.string(), price: z.int() })),
  });
export type WatchMerchant = z.infer<typeof watchMerchantSchema>;

const watchVoucherSchema = voucherSchema
  .pick({
    id: true,
    code: true,
    title: true,
    subtitle: true,
    validTo: true,
    expiresAt: true,
    unitIndex: true,
    unitCount: true,
  })
  .extend({ merchant: merchantSummarySchema.pick({ name: true, nameEn: true }) });
export type WatchVoucher = z.infer<typeof watchVoucherSchema>;

export const watchSnapshotSchema = z.object({
  /** Null when there is no position inside a listed city and the user has chosen none. */
  city: citySchema.pick({ name: true, nameZh: true, currency: true }).nullable(),
  /** False when distances are measured from the centre of `city`. */
  isUserPosition: z.boolean(),
  merchants: z.array(watchMerchantSchema),
  vouchers: z.array(watchVoucherSchema),
});
export type WatchSnapshot = z.infer<typeof watchSnapshotSchema>;

/** Codes and tokens travel in bodies, never in a URL, so their lookups are POST requests. */
export const watchEndpoints = {
  startWatchPairing: {
    method: 'post',
    path: '/watch/pairings',
    access: 'public',
    body: z.object({ name: createTextSchema(1, MAX_WATCH_NAME_LENGTH) }),
    response: watchPairingSchema,
  },
  getWatchPairingStatus: {
    method: 'post',
    path: '/watch/pairings/status',
    access: 'public',
    body: z.object({ watchToken: z.string().max(200) }),
    response: z.object({ status: pairingStatusSchema }),
  },
  findWatchPairing: {
    method: 'post',
    path: '/me/watches/lookup',
    access: 'user',
    body: pairingCodeSchema,
    response: watchSchema.pick({ name: true }),
  },
  pairWatch: { method: 'post', path: '/me/watches', access: 'user', body: pairingCodeSchema, response: watchSchema },
  listWatches: { method: 'get', path: '/me/watches', access: 'user', response: createListSchema(watchSchema) },
  unpairWatch: { method: 'delete', path: '/me/watches/:watchId', access: 'user', response: emptySchema },
  getWatchSnapshot: {
    method: 'get',
    path: '/watch/snapshot',
    access: 'watch',
    query: optionalPositionSchema,
    response: watchSnapshotSchema,
  },
  sendWatchHandoff: {
    method: 'post',
    path: '/watch/handoffs',
    access: 'watch',
    body: z.object({ merchantId: idSchema }),
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;
