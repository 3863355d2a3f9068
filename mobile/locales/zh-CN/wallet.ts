import type { Translations } from '../translations';

export const wallet: Translations['wallet'] = {
  heading: '我的',
  headingAccent: '卡包',
  guestTitle: '你的券都在这里。',
  guestHint: '登录后查看。',
  tabs: {
    vouchers: '票券',
    redPackets: '红包',
    cards: '会员卡',
  },
};
