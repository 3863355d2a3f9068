export const wallet = {
  heading: 'Your ',
  headingAccent: 'wallet',
  guestTitle: 'Your vouchers live here.',
  guestHint: 'Sign in to see them.',
  tabs: {
    vouchers: 'Vouchers',
    redPackets: 'Red packets',
    cards: 'Cards',
  },
};
