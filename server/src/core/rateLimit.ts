import { RateLimiterMemory } from 'rate-limiter-flexible';
import { DomainError } from './errors';

/** Counts on this server alone: it guards the server's own capacity. */
export function perMinute(points: number): (key: string) => Promise<void> {
  const limiter = new RateLimiterMemory({ points, duration: 60 });
  return async key => {
    await limiter.consume(key).catch(() => {
      throw new DomainError('too_many_requests');
    });
  };
}
