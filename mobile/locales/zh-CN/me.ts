import type { Translations } from '../translations';

export const me: Translations['me'] = {
  guestHint: '登录后即可购买团购、预订和写评价。',
  merchantConsole: '商家中心',
  language: '语言',
  languages: {
    system: '跟随系统',
    en: 'English',
    'zh-CN': '简体中文',
  },
  theme: '外观',
  themes: {
    system: '跟随系统',
    light: '浅色',
    dark: '深色',
  },
  signOut: '退出登录',
  signOutTitle: '退出登录？',
  signOutMessage: '券仍保存在账号中，本机的草稿和购物车会被清除。',
  signOutConfirm: '确认退出',
  links: {
    orders: '订单',
    bookings: '预订',
    reviews: '我的评价',
    saved: '收藏',
  },
};
