import { readBody } from './http';
import { createClaimedMerchant } from './merchants';
import { createOrder, payOrder } from './orders';

export function setPromotions(merchant, promotions) {
  return readBody(
    merchant.owner.put(`/merchants/${merchant.id}/promotions`, {
      scanDiscountBasisPoints: null,
      isSecondHalfPrice: false,
      freeDeliveryMinSubtotal: null,
      ...promotions,
    }),
  );
}

export async function createScanPayMerchant(scanDiscountBasisPoints = 1200) {
  const merchant = await createClaimedMerchant({ services: ['deals', 'scan_pay', 'membership'] });
  await setPromotions(merchant, { scanDiscountBasisPoints });
  const { code } = await readBody(merchant.owner.get(`/merchants/${merchant.id}/pay-code`));
  return { ...merchant, payCode: code };
}

export async function payBill(user, merchant, bill = 10000) {
  return payOrder(user, await createOrder(user, { type: 'scan_pay', merchantId: merchant.id, bill }));
}
