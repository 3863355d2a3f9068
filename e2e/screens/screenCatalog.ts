import { listRoutes } from './routes';

/** A `newUser` has no account and has not chosen a city. */
export const ROLES = ['consumer', 'owner', 'admin', 'guest', 'newUser'] as const;
export type Role = (typeof ROLES)[number];

export interface Screen {
  name: string;
  role: Role;
  /** A path in which `[name]` stands for a route parameter. */
  path: string;
  /** The translation key of a field's label, and the text to submit in the field. */
  search?: [labelKey: string, text: string];
  /** The role and the translation key of a control to press. */
  press?: [role: string, labelKey: string];
  /** Whether the connection drops before or after the screen loads. */
  offline?: 'beforeLoad' | 'afterLoad';
}

/** The routes for which the default role or parameters do not show the screen. */
const ROUTE_OVERRIDES: Record<string, Partial<Screen>> = {
  '/admin/guides/new': { path: '/admin/guides/new?cityId=[cityId]&section=family' },
  '/admin/rankings/edit': { path: '/admin/rankings/edit?cityId=[cityId]&kind=stylist' },
  '/admin/orders': { search: ['orders.admin.search', '13800000001'] },
  '/admin/users': { search: ['admin.users.search', 'Lin'] },
  '/life-tools/finders/[categoryId]': { path: '/life-tools/finders/pharmacy' },
  '/merchants/[merchantId]/claim': { path: '/merchants/[unclaimedMerchantId]/claim' },
  '/merchants/[merchantId]/classes': { path: '/merchants/[schoolId]/classes' },
  '/merchants/[merchantId]/rooms/checkout': {
    path: '/merchants/[merchantId]/rooms/checkout?roomTypeId=[roomTypeId]&checkIn=[checkIn]&checkOut=[checkOut]',
  },
  '/orders/[orderId]/payment': { role: 'admin', path: '/orders/[unpaidOrderId]/payment' },
  '/showtimes/[showtimeId]/checkout': { path: '/showtimes/[showtimeId]/checkout?seats=H14-H15' },
  '/sign-in': { role: 'guest' },
};

/** The states that have no route of their own. The default role is the same as for a route. */
const STATES: (Omit<Screen, 'role'> & Partial<Screen>)[] = [
  { name: 'first-launch', role: 'newUser', path: '/' },
  { name: 'home.guest', role: 'guest', path: '/' },
  { name: 'me.guest', role: 'guest', path: '/me' },
  { name: 'wallet.guest', role: 'guest', path: '/wallet' },
  { name: 'orders.guest', role: 'guest', path: '/orders' },
  { name: 'not-found', role: 'guest', path: '/no-such-route' },
  { name: 'legal.privacy', role: 'guest', path: '/legal/privacy' },
  { name: 'legal.ratings', role: 'guest', path: '/legal/ratings' },
  { name: 'films.offline', role: 'guest', path: '/films', offline: 'beforeLoad' },
  { name: 'me.owner', role: 'owner', path: '/me' },
  { name: 'me.language-sheet', path: '/me', press: ['button', 'me.language'] },
  { name: 'me.sign-out-sheet', path: '/me', press: ['button', 'me.signOut'] },
  { name: 'admin.forbidden', role: 'consumer', path: '/admin' },
  { name: 'search.map', path: '/search', press: ['button', 'search.showMap'] },
  { name: 'search.suggestions', path: '/search', press: ['textbox', 'search.label'] },
  { name: 'search.no-match', path: '/search', search: ['search.label', 'zzzzzz'] },
  { name: 'search.filter-sheet', path: '/search', press: ['button', 'search.distance'] },
  { name: 'wallet.red-packets', path: '/wallet', press: ['tab', 'wallet.tabs.redPackets'] },
  { name: 'wallet.cards', path: '/wallet', press: ['tab', 'wallet.tabs.cards'] },
  { name: 'home.offline', path: '/', offline: 'afterLoad' },
  { name: 'wallet.offline', path: '/wallet', offline: 'afterLoad' },
  { name: 'vouchers-id.offline', path: '/vouchers/[voucherId]', offline: 'afterLoad' },
  { name: 'merchants-id.offline', path: '/merchants/[merchantId]', offline: 'afterLoad' },
  { name: 'merchants-id.school', path: '/merchants/[schoolId]' },
  { name: 'merchants-id.designer', path: '/merchants/[designerId]' },
  { name: 'merchants-id.overseas', path: '/merchants/[overseasMerchantId]' },
  { name: 'merchants-id.unclaimed', path: '/merchants/[unclaimedMerchantId]' },
  { name: 'merchants-id-book.salon', path: '/merchants/[salonId]/book' },
  { name: 'merchants-id-book.hospital', path: '/merchants/[hospitalId]/book' },
  { name: 'merchants-id-rooms.hourly', path: '/merchants/[merchantId]/rooms', press: ['tab', 'hotels.kinds.hourly'] },
  { name: 'merchants-id-queue.ticket', role: 'admin', path: '/merchants/[queuedMerchantId]/queue' },
  { name: 'campaigns-id.event', path: '/campaigns/[eventId]' },
  { name: 'orders-id.takeout', path: '/orders/[takeoutOrderId]' },
  { name: 'orders-id.film', path: '/orders/[filmOrderId]' },
  { name: 'orders-id.hotel', path: '/orders/[hotelOrderId]' },
  { name: 'orders-id.bill', path: '/orders/[billOrderId]' },
  { name: 'deals-id-checkout.packet-sheet', path: '/deals/[dealId]/checkout', press: ['button', 'redPackets.name'] },
  { name: 'console-id-staff.invitation-sheet', path: '/console/[merchantId]/staff', press: ['button', 'staff.invite'] },
  { name: 'console-id-queue.walk-in-sheet', path: '/console/[merchantId]/queue', press: ['button', 'queue.addWalkIn'] },
  { name: 'admin-new-city.time-zone-sheet', path: '/admin/new-city', press: ['button', 'admin.city.timeZone'] },
  { name: 'admin-moderation.videos', path: '/admin/moderation', press: ['radio', 'moderation.queues.videos'] },
  { name: 'admin-moderation.reports', path: '/admin/moderation', press: ['radio', 'moderation.queues.reports'] },
];

function getDefaultRole(path: string): Role {
  if (path.startsWith('/admin')) {
    return 'admin';
  }
  return path.startsWith('/console') ? 'owner' : 'consumer';
}

/** `/deals/[dealId]/checkout` becomes `deals-id-checkout`. */
function toScreenName(route: string): string {
  return (
    route
      .slice(1)
      .replace(/\[\w+\]/g, 'id')
      .replaceAll('/', '-') || 'home'
  );
}

/** The environment variable `SCREENS` is a regular expression that selects screens by name. */
export function listScreens(role: Role): Screen[] {
  const routeScreens = listRoutes().map((route) => ({
    name: toScreenName(route),
    path: route,
    ...ROUTE_OVERRIDES[route],
  }));
  return [...routeScreens, ...STATES]
    .map((screen) => ({ role: getDefaultRole(screen.path), ...screen }))
    .filter((screen) => screen.role === role && new RegExp(process.env.SCREENS ?? '').test(screen.name));
}

/** The roles that have a screen among those that `SCREENS` selects. */
export function listRoles() {
  return ROLES.filter((role) => listScreens(role).length > 0);
}
