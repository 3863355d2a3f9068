export const hoursInput = {
  closed: 'Closed',
  opens: '{{day}} from',
  closes: '{{day}} until',
  addHours: 'Add hours on {{day}}',
  remove: 'Remove {{label}}',
  closedDates: 'Days off',
  addClosedDate: 'Add this day off',
};
