import type { Translations } from '../translations';

export const admin: Translations['admin'] = {
  title: '运营后台',
  tools: {
    moderation: '内容审核',
  },
};
