import type { Translations } from '../translations';

export const redPackets: Translations['redPackets'] = {
  name: '红包',
  terms: '满 {{minSpend}} 可用 · {{date}}到期',
  choose: '选择红包',
  bestApplied: '已选最优',
  notUsed: '不使用',
  noneApplies: '暂无可用',
  useNone: '不使用红包',
  removed: '订单已不满足使用条件，红包已移除。',
  refusalReasons: {
    expired: '已过期',
    own_merchant: '不可在任职商户使用',
    below_min_spend: '还差 {{amount}} 可用',
  },
  empty: '这里还没有红包',
  emptyHint: '参加首页的活动即可抽红包。',
};
