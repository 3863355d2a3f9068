export const promotions = {
  scanDiscount: 'Discount on the bill (%)',
  emptyForNone: 'Leave it empty for none.',
  percentageRange: 'Enter a percentage from 0.01 to 99.',
  preview: 'Customers pay {{bill}} → {{total}}',
  secondHalfPrice: 'Second item half price',
  secondHalfPriceHint: 'Two of the same item: 30 + 30 → 45',
  freeDeliveryFrom: 'Free delivery from',
};
