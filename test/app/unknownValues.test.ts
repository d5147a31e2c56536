import { beforeEach, expect, test, vi } from 'vitest';
import { translator } from '../../src/copy';
import { sanitizeEvents, sanitizeReply } from '../../src/services/core/compatibility';
import { useAppUpdate } from '../../src/state/appUpdate';
import { hideToast, useToasts } from '../../src/state/toasts';

beforeEach(async () => {
  await translator.changeLanguage('en');
  useAppUpdate.setState(useAppUpdate.getInitialState());
  hideToast();
});

test.each([
  ['en', 'money:balance.kind.future', 'Other entry'],
  ['es', 'money:balance.kind.future', 'Otro movimiento'],
  ['en', 'call:ending.future', 'Call ended'],
  ['en', 'order:status.future', 'Update the app'],
  ['es', 'account:approval.future', 'Actualiza la app'],
])('in %s, the missing key %s reads "%s"', async (language, key, expected) => {
  await translator.changeLanguage(language);
  expect(translator.t(key)).toBe(expected);
});

test('an unknown socket event is ignored', () => {
  const listener = vi.fn();
  sanitizeEvents(listener)('future:changed', {});
  expect(listener).not.toHaveBeenCalled();
});

test('a notification of an unknown kind is delivered', () => {
  const listener = vi.fn();
  const notification = { kind: 'future', role: 'customer', title: 'Title', body: 'Body' };
  sanitizeEvents(listener)('notice', notification);
  expect(listener).toHaveBeenCalledWith('notice', notification);
});

test('an omitted record suggests an update, once', () => {
  const reply = { items: [{ paymentMethod: 'future' }] };
  expect(sanitizeReply('listOrders', reply)).toEqual({ items: [] });
  expect(useToasts.getState().current.message).toMatch('Update Huacal');

  hideToast();
  sanitizeReply('listOrders', reply);
  expect(useToasts.getState().current).toBeUndefined();
});

test('a reply that cannot be represented fails with a request to update', () => {
  expect(() => sanitizeReply('getOrder', { paymentMethod: 'future' })).toThrow('Update Huacal');
});
