import { z } from 'zod';

/** Every error code with its HTTP status. The app translates the code in `locales/<language>/errors.ts`. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,

  code_incorrect: 400,
  code_expired: 400,
  phone_country_unsupported: 400,
  sms_unavailable: 503,

  merchant_closed: 409,
  service_disabled: 409,
  currency_unsupported: 409,

  review_cooldown: 409,
  review_own_merchant: 409,
  revision_stale: 409,

  sold_out: 409,
  purchase_limit_exceeded: 409,
  deal_not_on_sale: 409,
  deal_validity_invalid: 400,
  stock_delta_invalid: 409,

  price_changed: 409,
  idempotency_key_reused: 409,
  unpaid_order_limit_exceeded: 409,
  order_not_payable: 409,
  payment_method_unavailable: 409,
  payment_provider_unavailable: 503,

  voucher_not_found: 404,
  voucher_used: 409,
  voucher_expired: 409,
  voucher_refunded: 409,
  voucher_not_yet_valid: 409,

  media_invalid: 400,
  media_unavailable: 409,
  video_too_long: 400,
  upload_offset_mismatch: 409,
  upload_quota_exceeded: 409,
  account_suspended: 403,
  reply_removed: 409,

  booking_outside_hours: 409,
  booking_slot_unavailable: 409,
  booking_limit_exceeded: 409,
  booking_status_conflict: 409,
  queue_closed: 409,
  queue_empty: 409,
  ticket_already_held: 409,
  ticket_status_conflict: 409,

  booking_resource_limit_exceeded: 409,

  order_not_cancellable: 409,
  order_not_refundable: 409,
  refund_deadline_passed: 409,
  refund_not_failed: 409,
  red_packet_not_applicable: 409,
  campaign_not_active: 409,
  campaign_locked: 409,
  budget_below_spent: 409,
  already_voted: 409,
  vote_required: 409,
  already_drawn: 409,
  pool_exhausted: 409,
  pay_code_not_found: 404,
  member_not_found: 404,

  pairing_code_invalid: 400,
  watch_limit_exceeded: 409,

  menu_item_unavailable: 409,
  below_minimum_order: 409,
  address_out_of_range: 409,
  delivery_time_unavailable: 409,
  takeout_status_conflict: 409,
  entry_limit_exceeded: 409,
  seats_taken: 409,
  showtime_not_on_sale: 409,
  showtime_overlap: 409,
  date_out_of_range: 400,
  room_unavailable: 409,

  violation_source_unavailable: 503,
  vehicle_limit_exceeded: 409,

  merchant_already_claimed: 409,
  claim_already_pending: 409,
  claim_not_pending: 409,
  location_outside_city: 400,
  already_staff: 409,
  city_exists: 409,

  account_deletion_blocked: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_STATUSES, value);
}

export const errorResponseSchema = z.object({
  error: z.object({ code: z.string(), message: z.string(), details: z.record(z.string(), z.unknown()) }),
});
