export const payment = {
  title: 'Payment',
  methods: {
    wechat: 'WeChat Pay',
    alipay: 'Alipay',
  },
  unavailable: 'Payments aren’t available right now.',
  continue: 'Continue payment',
  timeLeft: '{{time}} left to pay',
  results: {
    returned: 'Waiting for the payment. This page updates by itself.',
    failed: 'Payment failed',
    cancelled: 'You left without paying.',
    appMissing: 'That payment app isn’t installed. Install it or choose another method.',
  },
  reservationNote: 'Your order is held until the time runs out.',
  cancelled: 'This order was cancelled.',
  cancelledHint: 'If any money was taken, it’s refunded automatically.',
  backToMerchant: 'Back to the place',
};
