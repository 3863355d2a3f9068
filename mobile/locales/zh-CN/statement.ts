import type { Translations } from '../translations';

export const statement: Translations['statement'] = {
  salesToday: '今日收入',
  redemptionsToday: '今日核销',
  rating: '评分',
  amountOwed: '这 30 天的应结算金额',
  chart: '每日收入',
  bestDay: '单日最高 {{amount}}',
  amounts: {
    payments: '顾客实付',
    packetsUsed: '红包抵扣',
    salesEarned: '已完成收入',
    unfulfilledChange: '待履约金额变动',
    refunds: '退款',
  },
  explanation: '订单履约后计入收入，其中 {{platformFunded}} 由探店红包补贴。',
  byDay: '每日明细',
  earlier: '前 30 天',
  later: '后 30 天',
  export: '导出 CSV',
};
