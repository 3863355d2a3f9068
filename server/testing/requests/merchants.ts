import { createUser, generatePhone } from '../accounts';
import { buildClaimEvidence, createClaim, NEW_MERCHANT } from '../claims';
import { buyDeal, createDeal } from '../deals';
import { readBody } from '../http';
import { createMerchant, createStaff } from '../merchants';
import { queryDatabase } from '../testServer';
import { ALL_DAY_HOURS, defineRequest, POSITION, TODAY } from './fixture';

const PROFILE_INPUT = {
  name: '椒舍',
  nameEn: 'Pepper House',
  categoryIds: ['food'],
  address: '愚园路218号',
  district: '静安区',
  ...POSITION,
  tags: ['川菜'],
  phone: '021-55550000',
  listedSpend: 9800,
  photoMediaIds: [],
  dishes: [{ name: '麻婆豆腐', mediaId: null }],
  hours: ALL_DAY_HOURS,
};

/** Returns the invited user, who replaces any earlier staff, and the invitation's id. */
async function inviteNewUser({ merchant }) {
  const invitee = await createUser();
  await queryDatabase(`DELETE FROM merchant_staff WHERE merchant_id = $1 AND role = 'staff'`, [merchant.id]);
  await readBody(merchant.owner.post(`/merchants/${merchant.id}/invitations`, { phone: invitee.phone }));
  const { items } = await readBody(invitee.get('/me/invitations'));
  return { invitee, invitationId: items[0].id };
}

async function buildPendingClaimRequest() {
  return { params: { claimId: (await createClaim(await createUser(), await createMerchant())).id } };
}

export const merchantRequests = {
  getMerchantPage: defineRequest(),
  getMerchantPhone: defineRequest(),
  listManagedMerchants: ({ merchant }) => ({ caller: merchant.owner }),
  setMerchantService: defineRequest({ body: { service: 'deals', isEnabled: true } }),
  getMerchantProfile: defineRequest(),
  updateMerchantProfile: defineRequest({ body: PROFILE_INPUT }),
  createMerchant: defineRequest({ body: NEW_MERCHANT }),
  getAdminMerchant: defineRequest(),
  updateAdminMerchant: defineRequest({ body: PROFILE_INPUT }),
  async closeMerchant() {
    const deal = await createDeal();
    await buyDeal(await createUser(), deal);
    return { params: { merchantId: deal.merchantId } };
  },

  listSavedMerchants: defineRequest({}, ({ user, merchant }) =>
    readBody(user.put(`/me/saved-merchants/${merchant.id}`)),
  ),
  saveMerchant: defineRequest(),
  unsaveMerchant: defineRequest(),

  async claimMerchant() {
    const caller = await createUser();
    return { caller, params: { merchantId: (await createMerchant()).id }, body: await buildClaimEvidence(caller) };
  },
  async claimNewMerchant() {
    const caller = await createUser();
    return { caller, body: { ...NEW_MERCHANT, ...(await buildClaimEvidence(caller)) } };
  },
  listOwnClaims: defineRequest({}, ({ user }) => createClaim(user)),
  listPendingClaims: defineRequest({}, buildPendingClaimRequest),
  approveClaim: buildPendingClaimRequest,
  rejectClaim: async () => ({ ...(await buildPendingClaimRequest()), body: { reason: 'The licence has expired.' } }),

  listStaff: defineRequest(),
  removeStaffMember: async ({ merchant }) => ({ params: { userId: (await createStaff(merchant)).id } }),
  inviteStaffMember: () => ({ body: { phone: generatePhone() } }),
  revokeInvitation: async (fixture) => ({ params: { invitationId: (await inviteNewUser(fixture)).invitationId } }),
  listReceivedInvitations: async (fixture) => ({ caller: (await inviteNewUser(fixture)).invitee }),
  async answerInvitation(fixture) {
    const { invitee, invitationId } = await inviteNewUser(fixture);
    return { caller: invitee, params: { invitationId }, body: { isAccepted: true } };
  },

  getMerchantActivity: defineRequest(),
  getStatement: defineRequest({ query: { endDate: TODAY } }),
  exportStatement: defineRequest({ query: { endDate: TODAY } }),
};
