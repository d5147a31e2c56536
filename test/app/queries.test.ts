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
