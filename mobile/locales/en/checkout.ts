export const checkout = {
  title: 'Checkout',
  subtotal: 'Subtotal',
  deliveryFee: 'Delivery',
  discount: 'Discount',
  total: 'Total',
  pay: 'Pay',
  payAmount: 'Pay {{amount}}',
  nonRefundable: 'The cancellation deadline has passed, so this can’t be refunded.',
  cancellableUntil: 'Free cancellation until {{time, midSentence}}',
};
