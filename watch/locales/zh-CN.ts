import type { en } from './en';

export const zhCN: typeof en = {
  appName: '探店',
  back: '返回',
  retry: '重试',
  loading: '加载中',
  cached: '离线 · 缓存内容',
  errors: { offline: '网络未连接', rateLimited: '操作太频繁，请稍后再试', unknown: '出了点问题' },
  pairing: { device: '在手机上打开', path: '我的 → 手表', qrLabel: '配对二维码' },
  nearby: {
    title: '附近美食',
    locating: '正在定位…',
    fromCentre: '距离从{{city}}市中心算起',
    deal: '团购',
    perPerson: '{{price}}/人',
    spendUnknown: '暂无人均',
    empty: '这里还没有美食\n去手机上搜搜看',
    noCity: '请允许定位\n或在手机上选择城市',
  },
  merchant: {
    noReviews: '暂无评价',
    address: '地址',
    addressUnknown: '暂无地址',
    dishes: '推荐菜',
    deals: '团购',
    openOnPhone: '在手机上打开',
    sent: '已发送到手机',
  },
  vouchers: {
    title: '我的券',
    unusedCount: '{{count}} 张待使用',
    validTo: '{{date}}到期',
    empty: '没有待使用的券\n去手机上看看团购',
    qrLabel: '券码二维码',
    unavailable: '这张券已使用或已失效',
  },
};
