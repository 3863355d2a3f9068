import type { Translations } from '../translations';

export const merchant: Translations['merchant'] = {
  noReviews: '暂无评价',
  perPerson: '人均 {{price}}',
  spendUnknown: '暂无人均',
  dealFrom: '团购 {{price}} 起',
  open: '营业中',
  closed: '休息',
  until: '至 {{time}}',
  opensAt: '{{time}} 开门',
  allDay: '24 小时',
  hoursUnknown: '营业时间未知',
  closedOn: '{{dates}}休息',
  addressUnknown: '暂无地址',
  call: '拨打 {{phoneMasked}}',
  dishes: '推荐菜',
  review: '写评价',
  services: {
    booking: '预约',
    queue: '排队',
    takeout: '外卖',
    film: '购票',
    hotel: '订房',
    membership: '会员',
  },
  noMatch: '这座城市没有匹配的商户。',
};
