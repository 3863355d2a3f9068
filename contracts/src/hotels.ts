import { z } from 'zod';
import {
  createListSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  emptySchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  phoneSchema,
  positiveAmountSchema,
  timeSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantSummarySchema } from './merchants';
import { countNights } from './rules/stays';
import { toMinuteOfDay } from './rules/time';

export const MAX_STAY_NIGHTS = 30;
export const STAY_HORIZON_DAYS = 180;
export const MAX_HOURLY_DURATION_HOURS = 12;

const roomPriceSchema = positiveAmountSchema.max(3_000_000);
const roomCountSchema = z.int().min(0).max(1000);

const hourlyRateSchema = z
  .object({
    price: roomPriceSchema,
    roomCount: roomCountSchema,
    durationHours: z.int().min(1).max(MAX_HOURLY_DURATION_HOURS),
    windowStart: timeSchema,
    windowEnd: timeSchema,
  })
  .refine((rate) => toMinuteOfDay(rate.windowEnd) - toMinuteOfDay(rate.windowStart) >= rate.durationHours * 60, {
    path: ['windowEnd'],
    message: 'windowEnd must be at least durationHours after windowStart',
    params: { rule: 'windowTooShort' },
  });
export type HourlyRate = z.infer<typeof hourlyRateSchema>;

export const roomTypeInputSchema = z.object({
  name: createTextSchema(1, 60),
  description: createTextSchema(0, 300),
  mediaId: idSchema.nullable(),
  price: roomPriceSchema,
  roomCount: roomCountSchema,
  /** An allotment apart from `roomCount`. */
  hourlyRate: hourlyRateSchema.nullable(),
  isListed: z.boolean(),
});
export type RoomTypeInput = z.output<typeof roomTypeInputSchema>;

const roomTypeSchema = roomTypeInputSchema.extend({ id: idSchema });
export type RoomType = z.infer<typeof roomTypeSchema>;

/** Both dates are included. A null `price` or `roomCount` restores the room type's own. */
export const roomOverrideSchema = z
  .object({
    firstDate: dateSchema,
    lastDate: dateSchema,
    price: roomPriceSchema.nullable(),
    roomCount: roomCountSchema.nullable(),
  })
  .refine(({ firstDate, lastDate }) => lastDate >= firstDate, {
    path: ['lastDate'],
    message: 'lastDate must not be before firstDate',
    params: { rule: 'beforeStart' },
  });
export type RoomOverride = z.output<typeof roomOverrideSchema>;

const roomNightSchema = z.object({
  date: dateSchema,
  price: z.int(),
  roomCount: z.int(),
  bookedCount: z.int(),
  isOverridden: z.boolean(),
});
export type RoomNight = z.infer<typeof roomNightSchema>;

/** Half-open: the night of `checkOut` is not included. */
const nightRangeSchema = z
  .object({ checkIn: dateSchema, checkOut: dateSchema })
  .refine(({ checkIn, checkOut }) => checkOut > checkIn && countNights(checkIn, checkOut) <= MAX_STAY_NIGHTS, {
    path: ['checkOut'],
    message: `checkOut must be between 1 and ${MAX_STAY_NIGHTS} days after checkIn`,
  });
export type NightRange = z.output<typeof nightRangeSchema>;

const nightlyStaySchema = nightRangeSchema.safeExtend({ kind: z.literal('nightly') });
const hourlyStaySchema = z.object({ kind: z.literal('hourly'), checkIn: dateSchema, arrivalTime: timeSchema });

const staySchema = z.discriminatedUnion('kind', [nightlyStaySchema, hourlyStaySchema]);
export type Stay = z.output<typeof staySchema>;

const roomOfferSchema = roomTypeSchema.pick({ id: true, name: true, description: true, mediaId: true }).extend({
  nightly: z.object({
    nights: z.array(roomNightSchema.pick({ date: true, price: true })),
    total: z.int(),
    availableCount: z.int(),
  }),
  /** For the date of `checkIn`. */
  hourly: z
    .object({
      price: z.int(),
      durationHours: z.int(),
      slots: z.array(z.object({ arrivalTime: timeSchema, departureTime: timeSchema })),
    })
    .nullable(),
});
export type RoomOffer = z.infer<typeof roomOfferSchema>;

const roomOffersSchema = z.object({
  merchant: merchantSummarySchema.pick({ id: true, name: true, nameEn: true, timeZone: true, currency: true }),
  offers: z.array(roomOfferSchema),
});
export type RoomOffers = z.infer<typeof roomOffersSchema>;

export const hotelGuestSchema = z.object({ name: createTextSchema(1, 40), phone: phoneSchema });
export type HotelGuest = z.output<typeof hotelGuestSchema>;

export const hotelSelectionSchema = z.object({
  type: z.literal('hotel'),
  roomTypeId: idSchema,
  stay: staySchema,
  /** An order requires it. A quote does not. */
  guest: hotelGuestSchema.optional(),
});

const arrivalSchema = z.object({
  /** The order's id. */
  id: idSchema,
  roomName: z.string(),
  period: z.string(),
  /** Null after the check-out date. */
  guest: z.object({ name: z.string(), phone: z.string() }).nullable(),
  status: z.enum(['expected', 'checked_in', 'no_show']),
  createdAt: instantSchema,
});
export type Arrival = z.infer<typeof arrivalSchema>;

export const hotelEndpoints = {
  getRoomOffers: {
    method: 'get',
    path: '/merchants/:merchantId/room-offers',
    access: 'public',
    query: nightRangeSchema,
    response: roomOffersSchema,
  },
  listRoomTypes: {
    method: 'get',
    path: '/merchants/:merchantId/room-types',
    access: 'owner',
    response: createListSchema(roomTypeSchema),
  },
  createRoomType: {
    method: 'post',
    path: '/merchants/:merchantId/room-types',
    access: 'owner',
    body: roomTypeInputSchema,
    response: roomTypeSchema,
  },
  updateRoomType: {
    method: 'put',
    path: '/merchants/:merchantId/room-types/:roomTypeId',
    access: 'owner',
    body: roomTypeInputSchema,
    response: roomTypeSchema,
  },
  listRoomNights: {
    method: 'get',
    path: '/merchants/:merchantId/room-types/:roomTypeId/nights',
    access: 'owner',
    query: nightRangeSchema,
    response: createListSchema(roomNightSchema),
  },
  overrideRoomNights: {
    method: 'put',
    path: '/merchants/:merchantId/room-types/:roomTypeId/nights',
    access: 'owner',
    body: roomOverrideSchema,
    response: emptySchema,
  },
  listArrivals: {
    method: 'get',
    path: '/merchants/:merchantId/arrivals',
    access: 'staff',
    query: pageQuerySchema.extend({ date: dateSchema }),
    response: createPageSchema(arrivalSchema),
  },
} as const satisfies Record<string, Endpoint>;
