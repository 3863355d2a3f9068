import type { Translations } from '../translations';

export const blocks: Translations['blocks'] = {
  title: '黑名单',
  blockUser: '拉黑 {{nickname}}',
  message: '你将不再看到对方署名的评价、照片和视频。对方不会收到通知，你可以随时在黑名单中解除。',
  confirm: '拉黑',
  done: '已拉黑',
  unblock: '解除',
  empty: '黑名单是空的。',
  emptyHint: '在评价或视频的菜单中可以拉黑其作者。',
};
