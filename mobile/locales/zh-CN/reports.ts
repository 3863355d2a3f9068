import type { Translations } from '../translations';

export const reports: Translations['reports'] = {
  menus: {
    review: '评价选项',
    video: '视频选项',
    reply: '回复选项',
  },
  titles: {
    review: '举报评价',
    video: '举报视频',
    reply: '举报回复',
    merchant: '举报商家',
  },
  merchantReasons: {
    bought_reviews: '刷好评或好评返现',
    harassment: '骚扰评价者',
    wrong_information: '信息有误',
    closed: '已停业',
  },
  confidential: '只有管理员能看到你的举报。',
  note: '补充说明（选填）',
  send: '提交举报',
  sent: '感谢反馈，管理员会尽快处理。',
};
