import { createHmac, webcrypto } from 'node:crypto';

export interface Keys {
  /** A keyed hash. `purpose` keeps one kind of hash from ever standing in for another. */
  hash(purpose: string, value: string): string;
  accessTokenKey: Promise<webcrypto.CryptoKey>;
}

export function keysFrom(secret: string): Keys {
  const digest = (purpose: string, value: string) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest();
  return {
    hash: (purpose, value) => digest(purpose, value).toString('base64url'),
    accessTokenKey: webcrypto.subtle.importKey(
      'raw',
      digest('access-token', ''),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['sign', 'verify'],
    ),
  };
}
