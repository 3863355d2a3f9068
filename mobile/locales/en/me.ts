export const me = {
  guestHint: 'Sign in to buy deals, book and write reviews.',
  merchantConsole: 'Merchant console',
  language: 'Language',
  languages: {
    system: 'Same as phone',
    en: 'English',
    'zh-CN': '简体中文',
  },
  theme: 'Appearance',
  themes: {
    system: 'Same as phone',
    light: 'Light',
    dark: 'Dark',
  },
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your vouchers stay in your account. Drafts and carts on this phone are removed.',
  signOutConfirm: 'Yes, sign out',
  links: {
    orders: 'Orders',
    bookings: 'Bookings',
    reviews: 'My reviews',
    saved: 'Saved',
  },
};
