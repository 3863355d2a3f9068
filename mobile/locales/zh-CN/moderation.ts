import type { Translations } from '../translations';

export const moderation: Translations['moderation'] = {
  title: '内容审核',
  reviewOf: '评价商户：{{merchantName}}',
  approve: '通过',
  reject: '驳回',
  chooseReason: '选择驳回原因',
  empty: '没有待审核的内容。',
  emptyHint: '下拉可刷新。',
};
