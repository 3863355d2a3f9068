import type { Translations } from '../translations';

export const merchantConsole: Translations['merchantConsole'] = {
  tools: {
    deals: '团购',
    services: '服务开关',
    bookings: '预订管理',
    queue: '排队叫号',
    reviews: '评价回复',
    receipts: '买单记录',
    'pay-code': '收款码',
    members: '会员查询',
    promotions: '优惠设置',
    'membership-levels': '会员等级',
    statement: '对账单',
  },
  servicesHint: '顾客只会看到你已开通的服务。',
  services: {
    deals: '团购',
    booking: '预订',
    queue: '排队',
    takeout: '外卖',
    scan_pay: '扫码买单',
    membership: '会员卡',
    film: '电影票',
    hotel: '酒店客房',
  },
  serviceHints: {
    deals: '出售预付团购券',
    booking: '接受订座和预约',
    queue: '顾客可远程取号',
    takeout: '由商家自行配送',
    scan_pay: '顾客扫码支付账单',
    membership: '为常客累计积分和等级',
    film: '按场次选座售票',
    hotel: '出售全日房和钟点房',
  },
  switchBranch: '切换门店',
};
