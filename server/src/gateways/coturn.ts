import { createHmac, randomUUID } from 'node:crypto';
import type { CallRelay } from './relay';

/** `urls` are `turn:` or `turns:` addresses, and `secret` is coturn's `static-auth-secret`. */
export function coturnRelay({ urls, secret }: { urls: string[]; secret: string }): CallRelay {
  return {
    accessUntil(expiry) {
      // A random name keeps people's ids out of coturn's log.
      const username = `${Math.floor(expiry.getTime() / 1000)}:${randomUUID()}`;
      const credential = createHmac('sha1', secret).update(username).digest('base64');
      return { urls, username, credential };
    },
  };
}
