import type { Translations } from '../translations';

export const drafts: Translations['drafts'] = {
  restored: '已恢复上次的草稿。',
  discardTitle: '丢弃这份草稿？',
  discardMessage: '丢弃后无法恢复。',
  discardConfirm: '丢弃草稿',
};
