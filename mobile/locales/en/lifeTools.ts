export const lifeTools = {
  title: 'Life tools',
  finders: 'Find ',
  findersAccent: 'nearby',
  services: 'Services',
  hospitalBooking: 'Hospital booking',
  hospitalBookingHint: 'Choose a department, a doctor and a time',
  violations: 'Violation lookup',
  violationsHint: 'Check fines and points for your car',
};
