import { createHmac, timingSafeEqual, webcrypto } from 'node:crypto';

export interface Keys {
  /** A keyed hash. `purpose` keeps one kind of hash from ever standing in for another. */
  hash(purpose: string, value: string): string;
  /** The value with its hash appended, for someone to carry and bring back. */
  seal(purpose: string, value: string): string;
  /** The value, if the seal is ours. */
  unseal(purpose: string, sealed: string): string | undefined;
  accessTokenKey: Promise<webcrypto.CryptoKey>;
}

export function keysFrom(secret: string): Keys {
  const digest = (purpose: string, value: string) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest();
  const hash: Keys['hash'] = (purpose, value) => digest(purpose, value).toString('base64url');
  const seal: Keys['seal'] = (purpose, value) => `${value}.${hash(purpose, value)}`;
  return {
    hash,
    seal,
    unseal(purpose, sealed) {
      const value = sealed.slice(0, sealed.lastIndexOf('.'));
      const given = Buffer.from(sealed);
      const genuine = Buffer.from(seal(purpose, value));
      return given.length === genuine.length && timingSafeEqual(given, genuine) ? value : undefined;
    },
    accessTokenKey: webcrypto.subtle.importKey(
      'raw',
      digest('access-token', ''),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
  };
}
