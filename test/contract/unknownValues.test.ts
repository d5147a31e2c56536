import {
  cartChange,
  openEnum,
  order,
  routes,
  sanitizeUnknownValues,
  serverEvents,
  UNSUPPORTED,
} from '@huacal/contract';
import { expect, test, vi } from 'vitest';
import { z } from 'zod';

const closedKind = z.enum(['first', 'second']);
const item = z.object({ kind: closedKind });
const sanitize = (schema, value) => sanitizeUnknownValues(schema, value, () => {});

test('known values and unknown fields are unchanged, with no omission reported', () => {
  const value = { items: [{ kind: 'first', addedLater: 1 }], last: null };
  const schema = z.object({ items: z.array(item), last: item.nullable(), next: item.optional() });
  const onOmit = vi.fn();
  expect(sanitizeUnknownValues(schema, value, onOmit)).toStrictEqual(value);
  expect(onOmit).not.toHaveBeenCalled();
});

test('a field that an older server does not send stays absent', () => {
  expect(sanitize(item, {})).toStrictEqual({});
});

test('an order keeps an unknown status, payment status and vehicle', () => {
  const value = { status: 'future', paymentStatus: 'future', driver: { vehicle: 'future' } };
  expect(sanitize(order, value)).toEqual(value);
});

test('an unknown category becomes other', () => {
  expect(sanitize(order, { store: { category: 'future' } }).store.category).toBe('other');
});

test('an unknown cancel cause becomes null', () => {
  expect(sanitize(order, { cancelCause: 'future' })).toEqual({ cancelCause: null });
});

test('a list omits the item with an unknown value, and reports it', () => {
  const onOmit = vi.fn();
  const items = [{ kind: 'future' }, { kind: 'second' }];
  expect(sanitizeUnknownValues(z.array(item), items, onOmit)).toEqual([{ kind: 'second' }]);
  expect(onOmit).toHaveBeenCalledOnce();
});

test('an unknown cart change is omitted, at either level of its union', () => {
  const changes = [
    { kind: 'future' },
    { kind: 'options', fault: { kind: 'future' } },
    { kind: 'too_far' },
  ];
  expect(sanitize(z.array(cartChange), changes)).toEqual([{ kind: 'too_far' }]);
});

test('a value with nothing omittable is unsupported', () => {
  expect(sanitize(item, { kind: 'future' })).toBe(UNSUPPORTED);
});

test('an open enum still rejects an unknown value in a request', () => {
  expect(openEnum(['first']).safeParse('future').success).toBe(false);
});

test('every reply and event schema compiles', () => {
  const replies = Object.values(routes).flatMap(route => route.reply ?? []);
  for (const schema of [...replies, ...Object.values(serverEvents)]) {
    expect(sanitize(schema, undefined)).toBeUndefined();
  }
});
