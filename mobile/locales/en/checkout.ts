export const checkout = {
  title: 'Checkout',
  subtotal: 'Subtotal',
  deliveryFee: 'Delivery',
  discount: 'Discount',
  total: 'Total',
  pay: 'Pay',
  payAmount: 'Pay {{amount}}',
};
