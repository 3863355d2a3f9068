import type { NewMerchant } from '@tandian/contracts';
import { createClaim } from '@tandian/server/modules/merchants/claimService';
import { createMerchantAsAdmin } from '@tandian/server/modules/merchants/profileService';
import { upsertStaffMember } from '@tandian/server/modules/merchants/staffQueries';
import { inviteStaffMember } from '@tandian/server/modules/merchants/staffService';
import { SHANGHAI_CITY_ID } from './demoMerchants';
import { getSeededMerchant, type SeedContext } from './seedContext';
import { createDemoUser } from './seedUsers';
import { SHOWCASE_MERCHANT_NAME } from './testAccounts';

const UNCLAIMED_MERCHANT: NewMerchant = {
  cityId: SHANGHAI_CITY_ID,
  name: '阿婆葱油饼',
  nameEn: 'Granny’s Scallion Pancakes',
  categoryIds: ['food'],
  address: '瑞金二路112号',
  district: '黄浦区',
  lat: 31.2118,
  lng: 121.4668,
};

export async function seedClaims(seed: SeedContext): Promise<void> {
  const { server, admin, getPhoto } = seed;
  const { id: merchantId } = await createMerchantAsAdmin(server, admin.id, UNCLAIMED_MERCHANT);
  const contactPhone = '+8619900030001';
  const claimant = await createDemoUser(server, contactPhone, '周阿婆');
  const evidence = {
    licenceMediaId: await getPhoto('📜'),
    registrationNumber: '92310106MA0000000X',
    contactName: '周桂兰',
    contactPhone,
  };
  await createClaim(server, claimant.id, { merchantId, newMerchant: null }, evidence);

  const showcaseMerchantId = getSeededMerchant(seed, SHOWCASE_MERCHANT_NAME).id;
  const waiter = await createDemoUser(server, '+8619900030002', '小陈');
  await upsertStaffMember(server.pool, showcaseMerchantId, waiter.id, 'staff');
  await inviteStaffMember(server, showcaseMerchantId, '+8619900030003');
}
