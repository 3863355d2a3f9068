import type { Translations } from '../translations';

export const saves: Translations['saves'] = {
  title: '我的收藏',
  add: '收藏',
  remove: '取消收藏',
  added: '已收藏',
  share: '分享',
  empty: '还没有收藏。',
  emptyHint: '在商家页面点按书签，就能在这里找到它。',
};
