import type { Translations } from '../translations';

export const home: Translations['home'] = {
  changeCity: '{{cityName}}，切换城市',
  allCategories: '全部',
  categoriesTitle: '全部分类',
  popular: '{{cityName}}',
  popularAccent: '人气好店',
  noMerchants: '{{cityName}}还没有收录商户。',
  lifeTools: '生活工具',
};
