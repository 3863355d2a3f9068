import { describe, expect, it } from 'vitest';
import { createUser } from '../../../testing/accounts';
import { buyDeal, createDeal } from '../../../testing/deals';
import { countSuccesses, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { CITY_IDS, createClaimedMerchant, createMerchant, fetchCity } from '../../../testing/merchants';
import { fetchNotificationsOfKind } from '../../../testing/notifications';
import { postRedemption } from '../../../testing/orders';
import { createPublishedReview } from '../../../testing/reviews';
import { setClock } from '../../../testing/testServer';
import { createPairedWatch, createWatchUser } from '../../../testing/watch';

const POSITION = { lat: 31.2252, lng: 121.4431 };

async function fetchSnapshot(user, position = {}) {
  const watch = await createPairedWatch(user);
  return readBody(watch.get('/watch/snapshot', position));
}

describe('nearby food', () => {
  it('lists only food, nearest first', async () => {
    await createMerchant({ name: 'Far', lat: POSITION.lat + 0.01 });
    await createMerchant({ name: 'Near', lat: POSITION.lat + 0.001 });
    await createMerchant({ name: 'Salon', categoryIds: ['hair'] });

    expect(await fetchSnapshot(await createUser(), POSITION)).toMatchObject({
      isUserPosition: true,
      merchants: [{ name: 'Near', distanceMeters: 111 }, { name: 'Far' }],
    });
  });

  it.each([
    ['no position', {}],
    ['a position outside every city', { lat: 0, lng: -140 }],
  ])("uses the user's city centre with %s", async (_description, position) => {
    const { lat, lng } = await fetchCity(CITY_IDS.shanghai);
    await createMerchant({ lat, lng });

    expect(await fetchSnapshot(await createWatchUser(), position)).toMatchObject({
      city: { name: 'Shanghai' },
      isUserPosition: false,
      merchants: [{ distanceMeters: 0 }],
    });
  });

  it('lists nothing without a position or a chosen city', async () => {
    await createMerchant();

    expect(await fetchSnapshot(await createUser())).toMatchObject({ city: null, merchants: [] });
  });

  it("lists the reviewers' top dish before the merchant's own picks", async () => {
    const merchant = await createMerchant({ dishes: [{ name: 'Dan dan noodles', mediaId: null }] });
    await createPublishedReview(merchant, { dishes: ['Mapo tofu'] });

    expect(await fetchSnapshot(await createUser(), POSITION)).toMatchObject({
      merchants: [{ dishNames: ['Mapo tofu', 'Dan dan noodles'] }],
    });
  });

  it('omits deals that are sold out or unlisted', async () => {
    const merchant = await createClaimedMerchant();
    const deal = await createDeal({ merchant });
    await createDeal({ merchant, stock: 0 });
    await createDeal({ merchant, isListed: false });

    expect(await fetchSnapshot(await createWatchUser())).toMatchObject({ merchants: [{ deals: [{ id: deal.id }] }] });
  });

  it('refuses lat without lng', async () => {
    const watch = await createPairedWatch(await createUser());

    expect(await readErrorCode(watch.get('/watch/snapshot', { lat: 31 }))).toBe('invalid_input');
  });
});

describe('vouchers', () => {
  it('lists the soonest expiry first', async () => {
    const user = await createUser();
    for (const validTo of ['2027-03-20', '2027-03-10', '2027-03-30']) {
      await buyDeal(user, await createDeal({ validTo }));
    }

    const { vouchers } = await fetchSnapshot(user);

    expect(vouchers.map((voucher) => voucher.validTo)).toEqual(['2027-03-10', '2027-03-20', '2027-03-30']);
  });

  it("omits used, refunded, expired and other users' vouchers", async () => {
    const [user, deal] = [await createUser(), await createDeal()];
    const [usedVoucher, refundedVoucher, unusedVoucher] = await buyDeal(user, deal, 3);
    await postRedemption(deal.merchant, usedVoucher.code);
    await user.post(`/vouchers/${refundedVoucher.id}/refund`);
    await buyDeal(await createUser(), deal);
    await buyDeal(user, await createDeal({ validTo: '2027-03-02' }));
    setClock('2027-03-02T16:00:00Z');

    expect(await fetchSnapshot(user)).toMatchObject({ vouchers: [{ code: unusedVoucher.code }] });
  });
});

describe('handoff', () => {
  it('notifies the user with a link to the merchant', async () => {
    const [user, merchant] = [await createUser(), await createMerchant()];
    const watch = await createPairedWatch(user);

    await watch.post('/watch/handoffs', { merchantId: merchant.id });

    expect(await fetchNotificationsOfKind(user, 'watch_handoff')).toMatchObject([
      { link: `/merchants/${merchant.id}` },
    ]);
  });

  it('allows 10 in 10 minutes', async () => {
    const merchant = await createMerchant();
    const watch = await createPairedWatch(await createUser());

    const responses = await runConcurrently(11, () => watch.post('/watch/handoffs', { merchantId: merchant.id }));

    expect(countSuccesses(responses)).toBe(10);
  });
});
