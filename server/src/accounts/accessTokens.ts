import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../core/context';
import { minutesAfter } from '../core/time';

export async function issueAccessToken(ctx: Context, signInId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(signInId)
    .setExpirationTime(minutesAfter(ctx.clock.now(), ctx.rules.accessTokenMinutes))
    .sign(await ctx.keys.accessTokenKey);
}

/** The sign-in that a token names, unless it is forged or has expired. */
export async function readAccessToken(ctx: Context, token: string): Promise<string | undefined> {
  const verified = await jwtVerify(token, await ctx.keys.accessTokenKey, {
    algorithms: ['HS256'],
    currentDate: ctx.clock.now(),
  }).catch(() => undefined);
  return verified?.payload.sub;
}
