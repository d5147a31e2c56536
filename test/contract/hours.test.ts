import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { ALL_DAY, openingOf, weekdayAt, weekdays, weekHours } from '@huacal/contract';

const ZONE = 'America/Mexico_City';
const MINUTE = 60_000;
// 8 January 2027 is a Friday.
const local = text => new Date(`2027-01-${text}-06:00`);
const iso = text => local(text).toISOString();
const store = (hours, rest = {}) => ({ hours, isOpen: true, pausedUntil: null, ...rest });
const everyDay = ranges => Object.fromEntries(weekdays.map(day => [day, ranges]));
const closedUntil = opensAt => ({ openNow: false, closesAt: null, opensAt });
const openUntil = closesAt => ({ openNow: true, closesAt, opensAt: null });

describe('opening hours', () => {
  const split = {
    fri: [
      { open: '18:00', close: '23:00' },
      { open: '08:00', close: '12:00' },
    ],
  };

  test('between two ranges the store is closed and opens at the second', () => {
    const at = time => openingOf(store(split), local(time), ZONE);
    expect(at('08T15:00')).toEqual(closedUntil(iso('08T18:00')));
    expect(at('08T08:00')).toEqual(openUntil(iso('08T12:00')));
    expect(at('08T23:00')).toEqual(closedUntil(iso('15T08:00')));
  });

  test('Friday night runs into a Saturday off', () => {
    const late = store({ fri: [{ open: '19:00', close: '02:00' }], sat: [] });
    expect(openingOf(late, local('09T01:59:59'), ZONE)).toEqual(openUntil(iso('09T02:00')));
    expect(openingOf(late, local('09T02:00'), ZONE)).toEqual(closedUntil(iso('15T19:00')));
  });

  test('Sunday night runs into Monday', () => {
    const late = store({ sun: [{ open: '22:00', close: '03:00' }] });
    expect(openingOf(late, local('11T01:00'), ZONE)).toEqual(openUntil(iso('11T03:00')));
  });

  test('a store that is open all week has no closing time', () => {
    expect(openingOf(store(everyDay([ALL_DAY])), local('10T23:59'), ZONE)).toEqual(openUntil(null));
  });

  test('switched off, or without hours, no opening is promised', () => {
    const now = local('08T09:00');
    expect(openingOf(store(split, { isOpen: false }), now, ZONE)).toEqual(closedUntil(null));
    expect(openingOf(store({}), now, ZONE)).toEqual(closedUntil(null));
  });

  test('a pause ends in the hours, or gives way to the next opening', () => {
    const paused = (until, now) =>
      openingOf(store(split, { pausedUntil: iso(until) }), local(now), ZONE);
    expect(paused('08T09:30:20', '08T09:00')).toEqual(closedUntil(iso('08T09:30:20')));
    expect(paused('08T12:10', '08T11:40')).toEqual(closedUntil(iso('08T18:00')));
    expect(paused('08T09:30', '08T09:30').openNow).toBe(true);
  });

  test('a border town opens by its wall clock on the days that the clock changes', () => {
    const sundays = store({ sun: [{ open: '09:00', close: '14:00' }] });
    const opensAt = now => openingOf(sundays, new Date(now), 'America/Tijuana').opensAt;
    expect(opensAt('2027-03-13T20:00-08:00')).toBe('2027-03-14T16:00:00.000Z');
    expect(opensAt('2027-11-06T20:00-07:00')).toBe('2027-11-07T17:00:00.000Z');
  });

  test("the day of the week is the town's", () => {
    expect(weekdayAt('2027-01-09T05:59:00Z', ZONE)).toBe('fri');
    expect(weekdayAt('2027-01-09T06:00:00Z', ZONE)).toBe('sat');
  });

  test.each([
    { mon: [{ open: '09:00', close: '09:00' }] },
    { mon: [{ open: '24:00', close: '02:00' }] },
    { mon: [{ open: '09:00', close: '24:30' }] },
    { monday: [ALL_DAY] },
    { mon: Array(7).fill(ALL_DAY) },
  ])('refuses %j', hours => {
    expect(weekHours.safeParse(hours).success).toBe(false);
  });
});

describe('against a reading of the hours, half hour by half hour', () => {
  const HALF_HOUR = 30 * MINUTE;
  const time = max =>
    fc.nat(max).map(n => `${`${Math.floor(n / 2)}`.padStart(2, '0')}:${n % 2 ? 30 : '00'}`);
  const range = fc.record({ open: time(47), close: time(48) }).filter(r => r.open !== r.close);
  const anyHours = fc.record(everyDay(fc.array(range, { maxLength: 3 })), { requiredKeys: [] });
  const anyMoment = fc.nat(21 * 86_400).map(s => local('04T00:00').getTime() + s * 1000);

  function isOpenAt({ hours, pausedUntil }, ms) {
    const wall = new Date(ms - 6 * 60 * MINUTE);
    const shown = wall.toISOString().slice(11, 16);
    const daysAgo = n => hours[weekdays[(wall.getUTCDay() + 13 - n) % 7]] ?? [];
    const inHours =
      daysAgo(0).some(r => shown >= r.open && (r.close < r.open || shown < r.close)) ||
      daysAgo(1).some(r => r.close < r.open && shown < r.close);
    return inHours && ms >= Number(pausedUntil);
  }

  test('agrees on whether a store is open, and on when that next changes', () => {
    const property = fc.property(anyHours, anyMoment, fc.option(fc.nat(3600)), (hours, now, s) => {
      const shop = store(hours, { pausedUntil: s === null ? null : new Date(now + s * 1000) });
      const openNow = isOpenAt(shop, now);
      const steps = Array.from(
        { length: 8 * 48 },
        (_, n) => now - (now % HALF_HOUR) + n * HALF_HOUR,
      );
      const change = [...steps, Number(shop.pausedUntil)]
        .sort((a, b) => a - b)
        .find(ms => ms > now && isOpenAt(shop, ms) !== openNow);
      const when = change === undefined ? null : new Date(change).toISOString();
      expect(openingOf(shop, now, ZONE)).toEqual(openNow ? openUntil(when) : closedUntil(when));
    });
    fc.assert(property, { seed: 2027, numRuns: 2000 });
  });
});
