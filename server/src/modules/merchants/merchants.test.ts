import { expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { readBody, readErrorCode } from '../../../testing/http';
import {
  CITY_IDS,
  createClaimedMerchant,
  createMerchant,
  createStaff,
  fetchMerchant,
} from '../../../testing/merchants';

it('shows only the masked phone number on the merchant page', async () => {
  const page = await fetchMerchant((await createMerchant({ phone: '+8613800138000' })).id);

  expect(page.phoneMasked).toBe('138****8000');
  expect(JSON.stringify(page)).not.toContain('13800138000');
});

it('gives a signed-in user the full phone number', async () => {
  const merchant = await createMerchant();
  const user = await createUser();

  expect(await readBody(user.get(`/merchants/${merchant.id}/phone`))).toEqual({ phone: merchant.phone });
});

it('refuses a paid service outside a CNY city', async () => {
  const { id, owner } = await createClaimedMerchant({ cityId: CITY_IDS.kyoto, services: [] });

  expect(await readErrorCode(owner.patch(`/merchants/${id}/services`, { service: 'deals', isEnabled: true }))).toBe(
    'currency_unsupported',
  );
});

it('lets only the owner switch a service', async () => {
  const merchant = await createClaimedMerchant();
  const staff = await createStaff(merchant);

  expect(
    await readErrorCode(staff.patch(`/merchants/${merchant.id}/services`, { service: 'deals', isEnabled: false })),
  ).toBe('forbidden');
});
