import { randomBytes } from 'node:crypto';

/** Our name for something at the gateway, which takes exactly 30 characters. */
export const newReference = (prefix: 'pay' | 'ref'): string =>
  `${prefix}_${randomBytes(13).toString('hex')}`;
