import type { LeasePolicy } from '../core/leasedJob';

export const notificationLeasePolicy: LeasePolicy = {
  concurrency: 50,
  leaseSeconds: 30,
  minBackoffSeconds: 2,
  maxBackoffSeconds: 60,
  // About a day.
  maxAttempts: 1_500,
};
