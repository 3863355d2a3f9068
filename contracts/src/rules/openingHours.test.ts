import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createDailyHours, getOpenStatus, listOpenMinuteRanges } from './openingHours';
import { addMinutes } from './time';

const TIME_ZONE = 'Asia/Shanghai';
const FRIDAY_NIGHT_HOURS = { weekly: [[], [], [], [], [{ open: '18:00', close: '02:00' }], [], []], closedDates: [] };

function getStatusAt(hours, localTime) {
  return getOpenStatus(hours, TIME_ZONE, new Date(`${localTime}+08:00`));
}

it.each([
  ['Saturday 01:00', '2027-03-06T01:00', true],
  ['Saturday 02:00', '2027-03-06T02:00', false],
  ['Friday 01:00', '2027-03-05T01:00', false],
])('applies Friday 18:00–02:00 on %s', (_label, localTime, isOpen) => {
  expect(getStatusAt(FRIDAY_NIGHT_HOURS, localTime).isOpen).toBe(isOpen);
});

it('reports the next opening between two intervals', () => {
  const hours = createDailyHours({ open: '11:00', close: '14:00' }, { open: '17:00', close: '21:00' });

  expect(getStatusAt(hours, '2027-03-01T15:00')).toEqual({
    isOpen: false,
    changesAt: new Date('2027-03-01T17:00+08:00'),
  });
});

it('reports no closing time when always open', () => {
  expect(getStatusAt(createDailyHours({ open: '00:00', close: '00:00' }), '2027-03-01T23:59')).toEqual({
    isOpen: true,
    changesAt: null,
  });
});

it('removes the overnight interval that starts on a closed date', () => {
  expect(getStatusAt({ ...FRIDAY_NIGHT_HOURS, closedDates: ['2027-03-05'] }, '2027-03-06T01:00').isOpen).toBe(false);
});

it('agrees with the minute ranges that search uses', () => {
  const timeArbitrary = fc.integer({ min: 0, max: 23 }).map((hour) => `${String(hour).padStart(2, '0')}:30`);
  const dayArbitrary = fc.array(fc.record({ open: timeArbitrary, close: timeArbitrary }), { maxLength: 2 });
  fc.assert(
    fc.property(fc.array(dayArbitrary, { minLength: 7, maxLength: 7 }), fc.nat(10_079), (weekly, minuteOfWeek) => {
      const hours = { weekly, closedDates: [] };
      const isInRange = listOpenMinuteRanges(hours).some(([start, end]) => start <= minuteOfWeek && minuteOfWeek < end);

      expect(getOpenStatus(hours, TIME_ZONE, addMinutes('2027-03-01T00:00+08:00', minuteOfWeek)).isOpen).toBe(
        isInRange,
      );
    }),
    { seed: 1, numRuns: 300 },
  );
});
