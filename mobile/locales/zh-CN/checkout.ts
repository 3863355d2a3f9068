import type { Translations } from '../translations';

export const checkout: Translations['checkout'] = {
  title: '确认订单',
  subtotal: '小计',
  deliveryFee: '配送费',
  discount: '优惠',
  total: '合计',
  pay: '支付',
  payAmount: '支付 {{amount}}',
};
