import type { Translations } from '../translations';

export const cities: Translations['cities'] = {
  title: '选择城市',
  heading: '选择',
  headingAccent: '你的城市',
  introduction: '发现值得去的好店，看真实可信的评价。',
  search: '搜索城市名或拼音',
  noMatch: '没有匹配的城市。',
  noMatchHint: '试试中文名、英文名或拼音。',
  locate: '定位',
  noPosition: '无法获取你的位置，请从列表中选择。',
  noneNearby: '100 公里内没有已开通的城市，请从列表中选择。',
  fromCentre: '距离从市中心算起。',
  outsideCity: '你不在这座城市，距离从市中心算起。',
  centreWithoutPosition: '无法定位，距离从市中心算起。',
};
