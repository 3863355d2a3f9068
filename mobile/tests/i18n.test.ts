import { i18n } from '@/services/i18n';

it.each([
  ['Today 16:00', 'Refundable until today 16:00'],
  ['3 Mar 16:00', 'Refundable until 3 Mar 16:00'],
])('formats %s inside a sentence', (time, expected) => {
  expect(i18n.t('vouchers.refundableUntil', { time })).toBe(expected);
});
