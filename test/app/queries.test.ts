import { QueryObserver } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { queryClient } from '../../src/services/core/queries';

test.each([
  ['success', () => Promise.resolve('order')],
  ['error', () => Promise.reject(new Error('Failed.'))],
])('a screen whose body has not read its query yet is notified of %s', async (status, queryFn) => {
  const observer = new QueryObserver(queryClient, { queryKey: ['unread', status], queryFn });
  const listener = vi.fn();
  observer.trackProp('refetch');

  onTestFinished(observer.subscribe(listener));

  await expect.poll(() => listener.mock.lastCall?.[0].status).toBe(status);
});

test('a refetch that returns the same data notifies no screen', async () => {
  const options = { queryKey: ['unchanged'], queryFn: async () => ({ totalCents: 5_000 }) };
  await queryClient.fetchQuery(options);
  const observer = new QueryObserver(queryClient, options);
  const listener = vi.fn();
  onTestFinished(observer.subscribe(listener));

  await observer.refetch();

  expect(listener).not.toHaveBeenCalled();
});

test('a retry after a failure notifies the screen that it is fetching', async () => {
  const queryFn = () => Promise.reject(new Error('Failed.'));
  const observer = new QueryObserver(queryClient, { queryKey: ['retried'], queryFn });
  const listener = vi.fn();
  onTestFinished(observer.subscribe(listener));
  await observer.refetch();
  listener.mockClear();

  await observer.refetch();

  expect(listener.mock.calls.map(([result]) => result.isFetching)).toEqual([true, false]);
});
