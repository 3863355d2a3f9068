import { addDays, toLocalDate } from '@tandian/contracts';
import { createOrderContext } from '@tandian/server/createModules';
import { authenticateUser, createSession } from '@tandian/server/modules/accounts/sessionService';
import { ensureUser } from '@tandian/server/modules/accounts/userService';
import { issueTicket } from '@tandian/server/modules/queues/service';
import { SHANGHAI_CITY_ID } from '../../dev/seed/demoMerchants';
import { createUnpaidOrder } from '../../dev/seed/seedOrders';
import { SHOWCASE_MERCHANT_NAME, TEST_PHONES } from '../../dev/seed/testAccounts';
import { DEMO_TIME_ZONE } from '../support/fixtures';

const selectMerchant = (nameEn: string) => `SELECT id FROM merchants WHERE name_en = '${nameEn}'`;
const OF_SHOWCASE = `merchant_id = (${selectMerchant(SHOWCASE_MERCHANT_NAME)})`;
const OF_CONSUMER = `user_id = (SELECT id FROM users WHERE phone = '${TEST_PHONES.consumer}')`;
const selectOrder = (type: string) =>
  `SELECT id FROM orders WHERE ${OF_CONSUMER} AND type = '${type}' ORDER BY created_at DESC`;

/** The first value of each query is the parameter's value. */
const PARAMETER_QUERIES = {
  merchantId: selectMerchant(SHOWCASE_MERCHANT_NAME),
  salonId: selectMerchant('Silk Hair Studio'),
  schoolId: selectMerchant('Ink and Brush School'),
  designerId: selectMerchant('Mubai Interiors'),
  overseasMerchantId: selectMerchant('Kohaku Ramen'),
  queuedMerchantId: selectMerchant('Red Lantern Hot Pot'),
  hospitalId: `SELECT id FROM merchants WHERE 'hospital' = ANY (category_ids)`,
  unclaimedMerchantId: 'SELECT merchant_id FROM merchant_claims',
  addressId: `SELECT id FROM addresses WHERE ${OF_CONSUMER}`,
  bookingId: `SELECT id FROM bookings WHERE ${OF_CONSUMER} AND status = 'confirmed'`,
  campaignId: `SELECT id FROM campaigns WHERE kind = 'debate'`,
  eventId: `SELECT id FROM campaigns WHERE kind = 'event' ORDER BY ends_at DESC`,
  code: `SELECT code FROM pay_codes WHERE ${OF_SHOWCASE}`,
  dealId: `SELECT id FROM deals WHERE ${OF_SHOWCASE} ORDER BY price DESC`,
  salonDealId: `SELECT id FROM deals WHERE merchant_id = (${selectMerchant('Silk Hair Studio')})`,
  filmId: `SELECT id FROM films WHERE ${OF_SHOWCASE}`,
  guideId: `SELECT id FROM guides WHERE section = 'wedding' AND is_published`,
  hallId: `SELECT id FROM halls WHERE ${OF_SHOWCASE}`,
  itemId: `SELECT id FROM menu_items WHERE ${OF_SHOWCASE} ORDER BY sort_index`,
  orderId: selectOrder('deal'),
  takeoutOrderId: selectOrder('takeout'),
  filmOrderId: selectOrder('film'),
  hotelOrderId: selectOrder('hotel'),
  billOrderId: selectOrder('scan_pay'),
  productId: 'SELECT id FROM products ORDER BY review_count DESC',
  resourceId: `SELECT id FROM booking_resources WHERE ${OF_SHOWCASE}`,
  reviewId: `SELECT id FROM reviews WHERE ${OF_CONSUMER} AND merchant_id IS NOT NULL`,
  roomTypeId: `SELECT id FROM room_types WHERE ${OF_SHOWCASE}`,
  showtimeId: `SELECT showtime_id FROM showtime_seats WHERE order_id = (${selectOrder('film')})`,
  vehicleId: `SELECT id FROM vehicles WHERE ${OF_CONSUMER}`,
  videoId: `SELECT id FROM videos WHERE ${OF_SHOWCASE} AND status = 'published'`,
  voucherId: `SELECT id FROM vouchers WHERE ${OF_CONSUMER} AND ${OF_SHOWCASE}`,
};

async function loadRouteParameters({ pool, clock }): Promise<Record<string, string>> {
  const columns = Object.entries(PARAMETER_QUERIES).map(([name, query]) => `(${query} LIMIT 1) AS "${name}"`);
  const { rows } = await pool.query(`SELECT ${columns.join(', ')}`);
  const today = toLocalDate(clock.now(), DEMO_TIME_ZONE);
  return {
    ...rows[0],
    cityId: String(SHANGHAI_CITY_ID),
    categoryId: 'food',
    document: 'terms',
    checkIn: addDays(today, 3),
    checkOut: addDays(today, 5),
  };
}

export async function createTestSession(context, role: keyof typeof TEST_PHONES) {
  return createSession(context, await ensureUser(context, TEST_PHONES[role]));
}

/**
 * Returns the route parameters, after adding the short-lived rows that the seed lacks.
 * The admin owns these rows, so that they do not appear on the consumer's screens.
 */
export async function prepareScreenData(context): Promise<Record<string, string>> {
  const parameters = await loadRouteParameters(context);
  const { accessToken } = await createTestSession(context, 'admin');
  const admin = await authenticateUser(context, accessToken);
  await issueTicket(context, { merchantId: parameters.queuedMerchantId, userId: admin.id, partySize: 4 });
  const server = { ...createOrderContext(context), ...context };
  const order = await createUnpaidOrder({ server }, admin, {
    type: 'deal',
    dealId: parameters.salonDealId,
    quantity: 1,
  });
  return { ...parameters, unpaidOrderId: order.id };
}
