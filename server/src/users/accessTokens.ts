import { jwtVerify, SignJWT } from 'jose';
import { LRUCache } from 'lru-cache';
import type { Context } from '../core/context';
import type { Keys } from '../core/keys';
import { minutesAfter } from '../core/time';

export async function issueAccessToken(ctx: Context, signInId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(signInId)
    .setExpirationTime(minutesAfter(ctx.clock.now(), ctx.rules.accessTokenMinutes))
    .sign(await ctx.keys.accessTokenKey);
}

interface Claims {
  sub: string;
  exp: number;
}

const MAX_CACHED_TOKENS = 10_000;

// Web Crypto verifies on the thread pool, which is costly, so each token is verified once.
const claimCachesByKeys = new WeakMap<Keys, LRUCache<string, Claims>>();

function getClaimCache(keys: Keys) {
  const cache = claimCachesByKeys.get(keys) ?? new LRUCache({ max: MAX_CACHED_TOKENS });
  claimCachesByKeys.set(keys, cache);
  return cache;
}

async function verifyToken(ctx: Context, token: string): Promise<Claims | undefined> {
  const verified = await jwtVerify<Claims>(token, await ctx.keys.accessTokenKey, {
    algorithms: ['HS256'],
    currentDate: ctx.clock.now(),
    requiredClaims: ['sub', 'exp'],
  }).catch(() => undefined);
  return verified?.payload;
}

/** Returns the sign-in id in `token`, or undefined if its signature is invalid or it has expired. */
export async function readAccessToken(ctx: Context, token: string): Promise<string | undefined> {
  const cache = getClaimCache(ctx.keys);
  const claims = cache.get(token) ?? (await verifyToken(ctx, token));
  if (!claims || claims.exp * 1000 <= ctx.clock.now().getTime()) {
    return undefined;
  }
  cache.set(token, claims);
  return claims.sub;
}
