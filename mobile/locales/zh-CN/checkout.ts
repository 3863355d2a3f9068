import type { Translations } from '../translations';

export const checkout: Translations['checkout'] = {
  title: '确认订单',
  subtotal: '小计',
  deliveryFee: '配送费',
  discount: '优惠',
  total: '合计',
  pay: '支付',
  payAmount: '支付 {{amount}}',
  nonRefundable: '已过免费取消时限，购买后不可退款。',
  cancellableUntil: '{{time}} 前可免费取消',
};
