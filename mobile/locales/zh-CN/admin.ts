import type { Translations } from '../translations';

export const admin: Translations['admin'] = {
  title: '运营后台',
  tools: {
    moderation: '内容审核',
    'failed-refunds': '失败的退款',
    orders: '订单查询',
    campaigns: '活动管理',
    guides: '攻略',
    rankings: '榜单',
  },
};
