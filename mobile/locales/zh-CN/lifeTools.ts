import type { Translations } from '../translations';

export const lifeTools: Translations['lifeTools'] = {
  title: '生活工具',
  finders: '查找',
  findersAccent: '附近',
  services: '便民服务',
  hospitalBooking: '医院挂号',
  hospitalBookingHint: '选择科室、医生和就诊时间',
  violations: '违章查询',
  violationsHint: '查询车辆的罚款和记分',
};
