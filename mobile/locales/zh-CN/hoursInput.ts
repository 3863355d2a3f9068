import type { Translations } from '../translations';

export const hoursInput: Translations['hoursInput'] = {
  closed: '休息',
  opens: '{{day}}开始时间',
  closes: '{{day}}结束时间',
  addHours: '添加{{day}}时段',
  remove: '移除{{label}}',
  addClosedDate: '添加休息日',
  newClosedDate: '添加休息日',
};
