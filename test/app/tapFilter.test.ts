import { expect, test } from 'vitest';
import { TapFilter } from '../../src/services/core/TapFilter';

const FIRST_TAP = { time: 1000, x: 100, y: 100, controlId: 'first', changedAt: 0 };

/** Each of `taps` overrides `FIRST_TAP`. Returns which of them were accepted. */
function filterTaps(...taps) {
  const filter = new TapFilter();
  return taps.map(tap => filter.acceptTap({ ...FIRST_TAP, ...tap }));
}

test('a control that has just changed rejects taps for 450 ms', () => {
  expect(filterTaps({ time: 449 }, { time: 450 })).toEqual([false, true]);
});

test('a burst on one control counts once, until a pause', () => {
  const taps = [1000, 1250, 1500, 1750, 2200].map(time => ({ time }));
  expect(filterTaps(...taps)).toEqual([true, false, false, false, true]);
});

test('a second tap at the same point is rejected by another control', () => {
  expect(filterTaps({}, { time: 1250, x: 110, controlId: 'second' })).toEqual([true, false]);
});

test('a quick tap on a neighboring control is accepted', () => {
  expect(filterTaps({}, { time: 1150, x: 144, controlId: 'second' })).toEqual([true, true]);
});

test('activations without coordinates are never at the same point', () => {
  const activation = { x: undefined, y: undefined };
  const next = { ...activation, time: 1150, controlId: 'second' };
  expect(filterTaps(activation, next)).toEqual([true, true]);
});

test('taps with one repeatKey are all accepted', () => {
  const taps = [1000, 1080, 1160].map(time => ({ time, repeatKey: 'plus' }));
  expect(filterTaps(...taps)).toEqual([true, true, true]);
});

test("a burst on one row's minus does not continue on the row that replaces it", () => {
  const next = { time: 1150, controlId: 'second', repeatKey: 'second minus' };
  expect(filterTaps({ repeatKey: 'first minus' }, next)).toEqual([true, false]);
});
