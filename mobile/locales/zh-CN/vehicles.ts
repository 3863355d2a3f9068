import type { Translations } from '../translations';

export const vehicles: Translations['vehicles'] = {
  add: '添加车辆',
  empty: '还没有添加车辆',
  emptyHint: '添加车牌后即可查询罚款和记分。',
  plate: '车牌号',
  plateExample: '沪A12345',
  engineSuffix: '发动机号后 6 位',
  engineSuffixHint: '可在行驶证上找到。',
  privacy: '这些信息会保存在你的账号中，并在查询时发送给违章查询服务。',
  submit: '保存并查询',
  checkAgain: '重新查询',
  checkedAt: '上次查询：{{time}}',
  notChecked: '尚未查询',
  noViolations: '上次查询没有违章记录',
  totals: {
    count: '待处理',
    fines: '待缴罚款',
    points: '待记分',
  },
  handled: '已处理',
  unhandled: '未处理',
  fine: '罚款 {{amount}}',
  points_other: '记 {{count}} 分',
  remove: '删除车辆',
  removeTitle: '删除这辆车？',
  removeMessage: '车牌和上次查询结果会从你的账号中删除。',
};
