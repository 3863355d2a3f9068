import type { Translations } from '../translations';

export const recommendations: Translations['recommendations'] = {
  heading: '为你',
  headingAccent: '推荐',
  emptyHint: '先逛几家店，我们就能为你推荐更多。',
};
