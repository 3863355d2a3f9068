import type { Translations } from '../translations';

export const search: Translations['search'] = {
  label: '搜索商户',
  placeholder: '火锅、理发、咖啡…',
  noMatch: '没有符合条件的商户。',
};
