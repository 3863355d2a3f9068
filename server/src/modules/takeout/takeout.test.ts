import { createDailyHours, TAKEOUT_STEPS } from '@tandian/contracts';
import { describe, expect, it } from 'vitest';
import { createAdmin, createUser } from '../../../testing/accounts';
import { countSuccesses, guest, readBody, readErrorCode, runConcurrently } from '../../../testing/http';
import { CITY_IDS, createClaimedMerchant } from '../../../testing/merchants';
import { fetchNotificationsOfKind } from '../../../testing/notifications';
import { fetchOrder } from '../../../testing/orders';
import { setPromotions } from '../../../testing/scanPay';
import {
  buildMenuItem,
  buildTakeoutSelection,
  buyTakeout,
  createAddress,
  createTakeoutMerchant,
  fetchTakeoutOrder,
  patchTakeoutStatus,
} from '../../../testing/takeout';
import { advanceClock, getTestContext, setClock } from '../../../testing/testServer';
import { eraseTakeoutPersonalData } from './addressQueries';

const hours = createDailyHours({ open: '10:00', close: '23:00' });

async function fetchQuoteError(merchant, overrides = {}) {
  const user = await createUser();
  return (await user.post('/orders/quote', await buildTakeoutSelection(user, merchant, overrides))).body.error;
}

async function createPurchase(statuses = []) {
  const purchase = await buyTakeout(await createTakeoutMerchant());
  for (const status of statuses) {
    await readBody(patchTakeoutStatus(purchase, status));
  }
  return purchase;
}

async function fetchStatuses(purchase) {
  return {
    order: (await fetchOrder(purchase.user, purchase.order.id)).status,
    takeout: (await fetchTakeoutOrder(purchase)).status,
  };
}

async function fetchStaffOrders({ merchant }, stage) {
  return (await readBody(merchant.owner.get(`/merchants/${merchant.id}/takeout-orders`, { stage }))).items;
}

function postCancellation({ user, order }) {
  return user.post(`/takeout-orders/${order.id}/cancel`);
}

describe('menus', () => {
  it('pages through the merchants that have a menu, nearest first', async () => {
    const farMerchant = await createTakeoutMerchant({ lat: 31.25 });
    const nearMerchant = await createTakeoutMerchant();
    await createClaimedMerchant({ services: ['takeout'] });
    const query = { cityId: CITY_IDS.shanghai, lat: 31.22, lng: 121.44, limit: 1 };

    const firstPage = await readBody(guest.get('/takeout-merchants', query));
    const lastPage = await readBody(guest.get('/takeout-merchants', { ...query, cursor: firstPage.nextCursor }));

    expect([firstPage, lastPage]).toMatchObject([
      { items: [{ id: nearMerchant.id }] },
      { items: [{ id: farMerchant.id }], nextCursor: null },
    ]);
  });

  it('refuses two variants with one name', async () => {
    const { id, owner } = await createTakeoutMerchant();
    const variants = [3000, 3600].map((price) => ({ name: 'Large', price }));

    expect(await readErrorCode(owner.post(`/merchants/${id}/menu-items`, buildMenuItem({ variants })))).toBe(
      'invalid_input',
    );
  });

  it.each(['put', 'patch', 'delete'])('refuses to %s an item of another merchant', async (method) => {
    const { id, owner } = await createTakeoutMerchant();
    const { item } = await createTakeoutMerchant();

    expect(await readErrorCode(owner[method](`/merchants/${id}/menu-items/${item.id}`, item))).toBe('not_found');
  });
});

describe('ordering', () => {
  it('keeps list prices in items and applies promotions to the subtotal', async () => {
    const merchant = await createTakeoutMerchant();
    await setPromotions(merchant, { isSecondHalfPrice: true });

    const { order } = await buyTakeout(merchant, {
      lines: [{ itemId: merchant.item.id, variantName: '', quantity: 2 }],
    });

    expect(order).toMatchObject({ items: [{ unitPrice: 3000, quantity: 2 }], subtotal: 4500, total: 5000 });
  });

  it.each([
    ['menu_item_unavailable', { item: { isSoldOut: true } }],
    ['below_minimum_order', { settings: { minSubtotal: 3001 } }],
    ['address_out_of_range', { settings: { radiusMeters: 100 } }],
    ['service_disabled', { services: [] }],
  ])('refuses with %s', async (expectedCode, merchantOptions) => {
    expect(await fetchQuoteError(await createTakeoutMerchant(merchantOptions))).toMatchObject({ code: expectedCode });
  });

  it('refuses an order at 22:37 before closing at 23:00, and names the next time', async () => {
    setClock('2027-03-01T22:37:00+08:00');

    expect(await fetchQuoteError(await createTakeoutMerchant({ hours }))).toMatchObject({
      code: 'delivery_time_unavailable',
      details: { nextDeliveryAt: '2027-03-02T02:30:00.000Z' },
    });
  });

  it('refuses a chosen time outside opening hours', async () => {
    const error = await fetchQuoteError(await createTakeoutMerchant({ hours }), {
      deliveryAt: '2027-03-02T09:00:00+08:00',
    });

    expect(error.code).toBe('delivery_time_unavailable');
  });
});

describe('delivery', () => {
  it('notifies staff of a paid order', async () => {
    const { merchant } = await createPurchase();

    expect(await fetchNotificationsOfKind(merchant.owner, 'takeout_received')).toHaveLength(1);
  });

  it('notifies the buyer of each step', async () => {
    const { user } = await createPurchase(TAKEOUT_STEPS);

    for (const status of TAKEOUT_STEPS) {
      expect(await fetchNotificationsOfKind(user, `takeout_${status}`)).toHaveLength(1);
    }
  });

  it('completes a delivered order', async () => {
    expect(await fetchStatuses(await createPurchase(TAKEOUT_STEPS))).toEqual({
      order: 'completed',
      takeout: 'delivered',
    });
  });

  it('refuses to skip a step', async () => {
    expect(await readErrorCode(patchTakeoutStatus(await createPurchase(), 'delivered'))).toBe(
      'takeout_status_conflict',
    );
  });

  it('refuses a change by another merchant', async () => {
    const purchase = { ...(await createPurchase()), merchant: await createTakeoutMerchant() };

    expect(await readErrorCode(patchTakeoutStatus(purchase, 'accepted'))).toBe('not_found');
  });

  it.each([[['rejected']], [['accepted', 'rejected']]])('refunds an order after %j', async (statuses) => {
    expect(await fetchStatuses(await createPurchase(statuses))).toEqual({ order: 'refunded', takeout: 'rejected' });
  });

  it('refunds an order that is not accepted within 10 minutes', async () => {
    const purchase = await createPurchase();

    await advanceClock({ minutes: 10 });

    expect(await fetchStatuses(purchase)).toEqual({ order: 'refunded', takeout: 'rejected' });
  });

  it('starts the accept timeout at opening for an order placed while closed', async () => {
    setClock('2027-03-01T23:30:00+08:00');

    const purchase = await buyTakeout(await createTakeoutMerchant({ hours }), {
      deliveryAt: '2027-03-02T12:00:00+08:00',
    });

    expect(await fetchTakeoutOrder(purchase)).toMatchObject({ acceptDeadline: '2027-03-02T02:10:00.000Z' });
  });

  it('refunds an order that the buyer cancels before acceptance', async () => {
    const purchase = await createPurchase();

    await readBody(postCancellation(purchase));

    expect(await fetchStatuses(purchase)).toEqual({ order: 'refunded', takeout: 'cancelled' });
  });

  it('applies exactly one of a concurrent acceptance and cancellation', async () => {
    const purchase = await createPurchase();

    const responses = await Promise.all([patchTakeoutStatus(purchase, 'accepted'), postCancellation(purchase)]);

    expect(countSuccesses(responses)).toBe(1);
  });

  it.each([
    ['cancelled', ['accepted']],
    ['delivered', TAKEOUT_STEPS],
  ])('ends as %s after a refund by an admin', async (expectedStatus, statuses) => {
    const purchase = await createPurchase(statuses);

    await readBody((await createAdmin()).post(`/admin/orders/${purchase.order.id}/refund`));

    expect(await fetchStatuses(purchase)).toEqual({ order: 'refunded', takeout: expectedStatus });
  });
});

describe('personal data', () => {
  it('shows staff the recipient of an active order', async () => {
    expect(await fetchStaffOrders(await createPurchase(['accepted']), 'active')).toMatchObject([
      { recipient: { contactPhone: '+8613800138000' } },
    ]);
  });

  it('hides the recipient of a finished order from staff', async () => {
    expect(await fetchStaffOrders(await createPurchase(TAKEOUT_STEPS), 'finished')).toMatchObject([
      { recipient: null },
    ]);
  });

  it('hides tracking from another user', async () => {
    const { order } = await createPurchase();

    expect(await readErrorCode((await createUser()).get(`/takeout-orders/${order.id}`))).toBe('not_found');
  });

  it('refuses the address of another user', async () => {
    const { id: addressId } = await createAddress(await createUser());

    expect(await fetchQuoteError(await createTakeoutMerchant(), { addressId })).toMatchObject({ code: 'not_found' });
  });

  it('refuses a 21st address', async () => {
    const user = await createUser();
    await runConcurrently(20, () => createAddress(user));

    await expect(createAddress(user)).rejects.toThrow('entry_limit_exceeded');
  });

  it('erases the recipients of a user', async () => {
    const purchase = await createPurchase();

    await eraseTakeoutPersonalData(getTestContext().pool, purchase.user.id);

    expect(await fetchTakeoutOrder(purchase)).toMatchObject({ recipient: null });
  });
});
