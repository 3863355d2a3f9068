import { createUser, generatePhone, getSignInCode } from '../accounts';
import { createVehicle, VEHICLE_INPUT } from '../discovery';
import { guest, readBody } from '../http';
import { CITY_IDS } from '../merchants';
import { fetchNotificationFeed, sendNotification } from '../notifications';
import { createPublishedReview } from '../reviews';
import { defineRequest } from './fixture';

async function blockNewUser({ user }) {
  const { id } = await createUser();
  await readBody(user.put(`/me/blocked-users/${id}`));
  return id;
}

async function buildRefreshTokenRequest() {
  return { body: { refreshToken: (await createUser()).session.refreshToken } };
}

export const accountRequests = {
  checkHealth: defineRequest(),
  requestSignInCode: () => ({ body: { phone: generatePhone() } }),
  async verifySignInCode() {
    const phone = generatePhone();
    await readBody(guest.post('/auth/code/request', { phone }));
    return { body: { phone, code: getSignInCode(phone) } };
  },
  refreshSession: buildRefreshTokenRequest,
  signOut: buildRefreshTokenRequest,
  getProfile: defineRequest(),
  updateProfile: defineRequest({
    body: { nickname: 'Lin', avatarMediaId: null, cityId: CITY_IDS.shanghai, locale: 'en' },
  }),
  exportAccountData: defineRequest(),
  listDeletionBlockers: defineRequest(),
  'listDeletionBlockers:owner': ({ merchant }) => ({ caller: merchant.owner }),
  deleteAccount: async ({ merchant }) => ({ caller: (await createPublishedReview(merchant)).author }),

  listBlockedUsers: defineRequest({}, blockNewUser),
  blockUser: async () => ({ params: { userId: (await createUser()).id } }),
  unblockUser: async (fixture) => ({ params: { userId: await blockNewUser(fixture) } }),

  listNotifications: defineRequest({}, ({ user }) => sendNotification(user)),
  getUnreadCount: defineRequest(),
  async markNotificationRead({ user }) {
    await sendNotification(user);
    const [notification] = await fetchNotificationFeed(user);
    return { params: { notificationId: notification.id } };
  },
  markAllNotificationsRead: defineRequest({}, ({ user }) => sendNotification(user)),
  getNotificationSettings: defineRequest(),
  updateNotificationSettings: defineRequest({ body: { group: 'queue', isMuted: true } }),

  listVehicles: defineRequest({}, ({ user }) => createVehicle(user)),
  saveVehicle: defineRequest({ body: VEHICLE_INPUT }),
  deleteVehicle: async ({ user }) => ({ params: { vehicleId: (await createVehicle(user)).id } }),
  lookUpViolations: defineRequest({ query: VEHICLE_INPUT }),
};
