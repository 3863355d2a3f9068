import { z } from 'zod';
import {
  cityIdSchema,
  createListSchema,
  createPageSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  instantSchema,
  pageQuerySchema,
  phoneSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { merchantReferenceSchema, merchantSummarySchema } from './merchants';
import { openingHoursSchema } from './rules/openingHours';

export const MAX_PARTY_SIZE = 20;
export const BOOKING_CONFIRMATION_MINUTES = 30;
export const SLOT_MINUTE_OPTIONS = [10, 15, 20, 30, 45, 60, 90, 120] as const;

export const partySizeSchema = z.int().min(1).max(MAX_PARTY_SIZE);
/** A count of bookings that can overlap, whatever their party sizes. */
const capacitySchema = z.int().min(1).max(500);

export const bookingSettingsSchema = z.object({
  slotMinutes: z.literal(SLOT_MINUTE_OPTIONS),
  capacity: capacitySchema,
  horizonDays: z.int().min(1).max(90),
  isAutoConfirmed: z.boolean(),
});
export type BookingSettings = z.infer<typeof bookingSettingsSchema>;

export const bookingResourceInputSchema = z.object({
  name: createTextSchema(1, 40),
  title: createTextSchema(0, 60),
  department: createTextSchema(0, 40),
  /** Null follows the merchant's opening hours. */
  hours: openingHoursSchema.nullable(),
  capacity: capacitySchema,
  isListed: z.boolean(),
});
export type BookingResourceInput = z.infer<typeof bookingResourceInputSchema>;

const bookingResourceSchema = bookingResourceInputSchema.extend({ id: idSchema });
export type BookingResource = z.infer<typeof bookingResourceSchema>;

const bookingOptionsSchema = z.object({
  merchant: merchantReferenceSchema,
  isHospital: z.boolean(),
  settings: bookingSettingsSchema,
  resources: z.array(bookingResourceSchema),
});
export type BookingOptions = z.infer<typeof bookingOptionsSchema>;

const bookingSlotQuerySchema = z.object({
  /** The default is the first date with an available slot. */
  date: dateSchema.optional(),
  resourceId: idSchema.optional(),
});
export type BookingSlotQuery = z.infer<typeof bookingSlotQuerySchema>;

const bookingSlotsSchema = createListSchema(z.object({ start: instantSchema, isAvailable: z.boolean() })).extend({
  date: dateSchema,
});
export type BookingSlots = z.infer<typeof bookingSlotsSchema>;

export const bookingInputSchema = z.object({
  slotStart: instantSchema,
  partySize: partySizeSchema,
  note: createTextSchema(0, 200).default(''),
  resourceId: idSchema.nullable().default(null),
  /** Required at a hospital, and ignored elsewhere. */
  patient: z
    .object({ name: createTextSchema(1, 40), phone: phoneSchema })
    .nullable()
    .default(null),
});
export type BookingInput = z.output<typeof bookingInputSchema>;

const bookingSchema = z.object({
  id: idSchema,
  merchantId: idSchema,
  merchant: merchantReferenceSchema,
  userId: idSchema,
  nickname: z.string(),
  slotStart: instantSchema,
  partySize: z.int(),
  note: z.string(),
  status: z.enum(['pending', 'confirmed', 'declined', 'cancelled', 'no_show']),
  resource: bookingResourceSchema.pick({ name: true, department: true }).nullable(),
  patient: z.object({ name: z.string(), phone: z.string() }).nullable(),
  confirmBy: instantSchema,
  /** Present when staff cancelled the booking. */
  cancellationReason: z.string().nullable(),
  createdAt: instantSchema,
});
export type Booking = z.infer<typeof bookingSchema>;

export const bookingCancellationSchema = z.object({ status: z.literal('cancelled'), reason: createTextSchema(1, 200) });
const bookingDecisionSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['confirmed', 'declined', 'no_show']) }),
  bookingCancellationSchema,
]);
export type BookingDecision = z.infer<typeof bookingDecisionSchema>;

const bookingPageSchema = createPageSchema(bookingSchema);
const bookingPeriodSchema = z.enum(['upcoming', 'past']);
export type BookingPeriod = z.infer<typeof bookingPeriodSchema>;

export const bookingEndpoints = {
  listBookableHospitals: {
    method: 'get',
    path: '/bookable-hospitals',
    access: 'public',
    query: pageQuerySchema.extend({ cityId: cityIdSchema }),
    response: createPageSchema(merchantSummarySchema),
  },
  getBookingOptions: {
    method: 'get',
    path: '/merchants/:merchantId/booking-options',
    access: 'public',
    response: bookingOptionsSchema,
  },
  listBookingSlots: {
    method: 'get',
    path: '/merchants/:merchantId/booking-slots',
    access: 'public',
    query: bookingSlotQuerySchema,
    response: bookingSlotsSchema,
  },
  createBooking: {
    method: 'post',
    path: '/merchants/:merchantId/bookings',
    access: 'user',
    body: bookingInputSchema,
    response: bookingSchema,
  },
  listOwnBookings: {
    method: 'get',
    path: '/bookings',
    access: 'user',
    query: pageQuerySchema.extend({ period: bookingPeriodSchema.default('upcoming') }),
    response: bookingPageSchema,
  },
  getOwnBooking: { method: 'get', path: '/bookings/:bookingId', access: 'user', response: bookingSchema },
  cancelOwnBooking: { method: 'post', path: '/bookings/:bookingId/cancel', access: 'user', response: bookingSchema },
  listPendingBookings: {
    method: 'get',
    path: '/merchants/:merchantId/pending-bookings',
    access: 'staff',
    query: pageQuerySchema,
    response: bookingPageSchema,
  },
  listBookingsOnDate: {
    method: 'get',
    path: '/merchants/:merchantId/bookings',
    access: 'staff',
    query: pageQuerySchema.extend({ date: dateSchema }),
    response: bookingPageSchema,
  },
  decideBooking: {
    method: 'post',
    path: '/merchants/:merchantId/bookings/:bookingId/decision',
    access: 'staff',
    body: bookingDecisionSchema,
    response: bookingSchema,
  },
  getBookingSetup: {
    method: 'get',
    path: '/merchants/:merchantId/booking-setup',
    access: 'owner',
    response: bookingOptionsSchema.pick({ settings: true, resources: true }),
  },
  updateBookingSettings: {
    method: 'put',
    path: '/merchants/:merchantId/booking-settings',
    access: 'owner',
    body: bookingSettingsSchema,
    response: bookingSettingsSchema,
  },
  createBookingResource: {
    method: 'post',
    path: '/merchants/:merchantId/booking-resources',
    access: 'owner',
    body: bookingResourceInputSchema,
    response: bookingResourceSchema,
  },
  updateBookingResource: {
    method: 'put',
    path: '/merchants/:merchantId/booking-resources/:resourceId',
    access: 'owner',
    body: bookingResourceInputSchema,
    response: bookingResourceSchema,
  },
} as const satisfies Record<string, Endpoint>;
