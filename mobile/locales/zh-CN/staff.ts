import type { Translations } from '../translations';

export const staff: Translations['staff'] = {
  rights: '店员可以验券，处理预约、排队和订单。只有店主可以查看对账单、修改价格和管理店员。',
  roles: {
    owner: '店主',
    staff: '店员',
  },
  invite: '邀请店员',
  inviteHint: '对方用该手机号登录后，在“我的”中接受邀请。',
  send: '发送邀请',
  invited: '已邀请',
  revoke: '撤回',
  remove: '移除',
  removeTitle: '移除{{nickname}}？',
  removeMessage: '对方将立即无法使用本店的商家中心。',
  invitation: '{{merchantName}}邀请你成为店员。',
  accept: '接受',
  decline: '拒绝',
};
