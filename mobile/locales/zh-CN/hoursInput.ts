import type { Translations } from '../translations';

export const hoursInput: Translations['hoursInput'] = {
  closed: '休息',
  opens: '{{day}}开始时间',
  closes: '{{day}}结束时间',
  addHours: '添加{{day}}时段',
  remove: '移除{{label}}',
  closedDates: '休息日',
  addClosedDate: '添加休息日',
};
