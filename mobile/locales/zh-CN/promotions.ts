import type { Translations } from '../translations';

export const promotions: Translations['promotions'] = {
  scanDiscount: '买单立减（%）',
  emptyForNone: '留空表示不设置。',
  percentageRange: '请输入 0.01 到 99 之间的百分比。',
  preview: '顾客实付 {{bill}} → {{total}}',
  secondHalfPrice: '第二份半价',
  secondHalfPriceHint: '同款两份：30 + 30 → 45',
  freeDeliveryFrom: '免配送费门槛',
};
