import { createDailyHours } from '@tandian/contracts';
import { insertMerchant } from '../src/modules/merchants/profileQueries';
import { setMerchantService } from '../src/modules/merchants/service';
import { upsertStaffMember } from '../src/modules/merchants/staffQueries';
import { createUser } from './accounts';
import { guest, readBody } from './http';
import { getTestContext } from './testServer';

export const CITY_IDS = { shanghai: 1796236, kyoto: 1857910, newYork: 5128581 };

/** An unclaimed Shanghai restaurant that is always open. */
export async function createMerchant(overrides = {}) {
  const profile = {
    externalId: null,
    name: '椒舍',
    nameEn: 'Pepper House',
    cityId: CITY_IDS.shanghai,
    categoryIds: ['food'],
    tags: [],
    address: '愚园路218号',
    district: '静安区',
    lat: 31.2252,
    lng: 121.4431,
    phone: '+862155550000',
    hours: createDailyHours({ open: '00:00', close: '00:00' }),
    listedSpend: null,
    photoMediaIds: [],
    dishes: [],
    ...overrides,
  };
  return { ...profile, id: await insertMerchant(getTestContext().pool, profile) };
}

export async function createStaff(merchant, role = 'staff') {
  const user = await createUser();
  await upsertStaffMember(getTestContext().pool, merchant.id, user.id, role);
  return user;
}

export async function createClaimedMerchant({ services = ['deals'], ...overrides } = {}) {
  const merchant = await createMerchant(overrides);
  const owner = await createStaff(merchant, 'owner');
  for (const service of services) {
    await setMerchantService(getTestContext(), merchant.id, service, true);
  }
  return { ...merchant, owner };
}

export function fetchMerchant(merchantId, viewer = guest) {
  return readBody(viewer.get(`/merchants/${merchantId}`));
}

export async function fetchCity(cityId) {
  const { items } = await readBody(guest.get('/cities'));
  return items.find((city) => city.id === cityId);
}
