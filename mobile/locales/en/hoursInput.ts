export const hoursInput = {
  closed: 'Closed',
  opens: '{{day}} from',
  closes: '{{day}} until',
  addHours: 'Add hours on {{day}}',
  remove: 'Remove {{label}}',
  addClosedDate: 'Add this day off',
  newClosedDate: 'Add a day off',
};
