export const addresses = {
  title: 'Addresses',
  add: 'Add an address',
  create: 'New address',
  edit: 'Edit address',
  choose: 'Deliver to',
  emptyTitle: 'Where should we deliver?',
  emptyMessage: 'Save an address once and use it for every order.',
  text: 'Address',
  textPlaceholder: 'Street, building and door number',
  contactName: 'Contact name',
  contactPhone: 'Phone number',
  deleteMessage: 'Orders you’ve already placed still go to this address.',
};
