export const merchantConsole = {
  tools: {
    deals: 'Deals',
    services: 'Services',
  },
  servicesHint: 'Customers see only the services that you switch on.',
  services: {
    deals: 'Deals',
    booking: 'Bookings',
    queue: 'Queue',
    takeout: 'Takeout',
    scan_pay: 'Scan to pay',
    membership: 'Membership',
    film: 'Film tickets',
    hotel: 'Hotel rooms',
  },
  serviceHints: {
    deals: 'Sell prepaid vouchers',
    booking: 'Take table bookings and appointments',
    queue: 'Let customers take a number from anywhere',
    takeout: 'Deliver orders yourself',
    scan_pay: 'Take bill payments by QR code',
    membership: 'Give points and levels to regulars',
    film: 'Sell seats for showtimes',
    hotel: 'Sell nightly and hourly stays',
  },
};
