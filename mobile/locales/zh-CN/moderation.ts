import type { Translations } from '../translations';

export const moderation: Translations['moderation'] = {
  title: '内容审核',
  approve: '通过',
  reject: '驳回',
  chooseReason: '选择驳回原因',
  empty: '没有待审核的内容。',
  emptyHint: '下拉可刷新。',
  queues: {
    reviews: '评价',
    videos: '视频',
    reports: '举报',
    suspensions: '已封禁',
  },
  subjects: {
    review: '评价',
    video: '视频',
    reply: '商家回复',
    merchant: '商家',
  },
  changedSinceReport: '内容在举报后已被修改或删除。原文：{{text}}',
  closeReport: '关闭举报',
  takedown: {
    title: '下架',
    message: '下架后其他人将无法看到，作者会看到原因。',
    confirm: '下架并通知作者',
    done: '已下架',
  },
  suspension: {
    title: '封禁作者',
    message: '解封前，对方无法发布、投票、预约或下单，已购的券和退款不受影响。',
    confirm: '确认封禁',
    done: '已封禁',
  },
  reinstate: '解封',
  noSuspensions: '没有被封禁的用户。',
};
