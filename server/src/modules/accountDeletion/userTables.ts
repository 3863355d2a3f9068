/** Tables with a `user_id` whose rows are deleted with the account. */
export const ERASED_TABLES = [
  'addresses',
  'membership_cards',
  'merchant_claims',
  'merchant_saves',
  'merchant_staff',
  'notification_settings',
  'notifications',
  'recommendation_dismissals',
  'reports',
  'review_replies',
  'review_votes',
  'reviews',
  'sessions',
  'user_blocks',
  'vehicles',
  'videos',
];

/** Tables with a `user_id` whose rows stay, linked to the anonymized user. Detached media is deleted by its own task. */
export const RETAINED_TABLES = [
  'bookings',
  'media',
  'orders',
  'personalization_opt_outs',
  'queue_tickets',
  'red_packets',
  'suspensions',
  'votes',
  'vouchers',
];
