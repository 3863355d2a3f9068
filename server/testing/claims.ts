import { createAdmin } from './accounts';
import { readBody } from './http';
import { uploadPhoto } from './media';
import { CITY_IDS } from './merchants';

export const NEW_MERCHANT = {
  cityId: CITY_IDS.shanghai,
  name: '阿婆面馆',
  nameEn: '',
  categoryIds: ['food'],
  address: '永康路1号',
  district: null,
  lat: 31.21,
  lng: 121.45,
};

export async function buildClaimEvidence(user) {
  return {
    licenceMediaId: (await uploadPhoto(user)).id,
    registrationNumber: '91310000MA1FL0000X',
    contactName: 'Luo',
    contactPhone: '13800138000',
  };
}

/** Claims `merchant`, or without one a missing merchant. */
export async function postClaim(user, merchant?, overrides = {}) {
  const evidence = await buildClaimEvidence(user);
  return merchant
    ? user.post(`/merchants/${merchant.id}/claims`, { ...evidence, ...overrides })
    : user.post('/claims', { ...NEW_MERCHANT, ...evidence, ...overrides });
}

export function createClaim(user, merchant?) {
  return readBody(postClaim(user, merchant));
}

export async function postClaimApproval(claim) {
  return (await createAdmin()).post(`/admin/claims/${claim.id}/approve`);
}
