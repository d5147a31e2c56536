import { businessDayOf, daysIn, formatBusinessDay, periods, spanOf } from '@huacal/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const anyMoment = fc.date({
  min: new Date('2024-01-01'),
  max: new Date('2036-01-01'),
  noInvalidDate: true,
});

test.each([
  ['2027-01-09T03:59:59-06:00', 'America/Mexico_City', '2027-01-08'],
  ['2027-01-09T04:00:00-06:00', 'America/Mexico_City', '2027-01-09'],
  ['2027-03-14T04:00:00-07:00', 'America/Tijuana', '2027-03-14'],
  ['2027-11-07T03:59:00-08:00', 'America/Tijuana', '2027-11-06'],
])('%s in %s belongs to %s', (moment, timeZone, day) => {
  expect(businessDayOf(new Date(moment), timeZone)).toBe(day);
});

test('a business day is the wall clock’s date from 04:00 on, and never before', () => {
  const zones = fc.constantFrom('America/Mexico_City', 'America/Tijuana', 'America/Cancun');
  fc.assert(
    fc.property(anyMoment, zones, (moment, timeZone) => {
      const [date, time] = moment.toLocaleString('sv', { timeZone }).split(' ');
      expect(businessDayOf(moment, timeZone) === date).toBe(time >= '04');
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('periods hold today, and follow one another with no gap or overlap', () => {
  fc.assert(
    fc.property(anyMoment, fc.constantFrom(...periods), fc.nat(40), (moment, period, ago) => {
      const today = moment.toISOString().slice(0, 10);
      expect(daysIn(spanOf(period, 0, today))).toContain(today);
      const seam = { from: spanOf(period, ago + 1, today).to, to: spanOf(period, ago, today).from };
      expect(daysIn(seam)).toHaveLength(2);
    }),
    { seed: 4, numRuns: 500 },
  );
});

test('a week starts on Monday, and February knows of leap years', () => {
  expect(spanOf('week', 0, '2027-01-10')).toEqual({ from: '2027-01-04', to: '2027-01-10' });
  expect(spanOf('month', 1, '2028-03-31')).toEqual({ from: '2028-02-01', to: '2028-02-29' });
  expect(formatBusinessDay('2027-01-08', 'es')).toBe('vie 8 ene');
});
