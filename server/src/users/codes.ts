import { randomInt } from 'node:crypto';
import { readPhone, type Language } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Sql } from '../core/database';
import { DomainError } from '../core/errors';
import { daysAfter, minutesAfter } from '../core/time';

// The code comes first and the text fits one SMS, so that phones offer to fill it in.
const CODE_TEXT = {
  es: (code: string) => `${code} es tu código de Huacal. No lo compartas.`,
  en: (code: string) => `${code} is your Huacal code. Do not share it.`,
};

export function requireServedPhone(ctx: Context, typed: string): string {
  const phone = readPhone(typed);
  if (!phone) {
    throw new DomainError('invalid_phone');
  }
  if (!ctx.rules.codeCountries.includes(phone.country)) {
    throw new DomainError('country_not_served');
  }
  return phone.e164;
}

interface Sending {
  phoneHash: string;
  networkHash: string;
  isNewAccount: boolean;
}

/** Each limit frees up when the oldest send that fills it leaves its window. */
async function refuseOverLimit({ rules, clock }: Context, sql: Sql, sending: Sending) {
  const { freeAt } = await sql.one<{ freeAt: Date | null }>(
    `select greatest(
       (select sent_at + interval '1 hour' from sign_in_codes where phone_hash = $1
        order by sent_at desc offset $4::int - 1 limit 1),
       (select sent_at + interval '24 hours' from sign_in_codes where phone_hash = $1 and network_hash = $2
        order by sent_at desc offset $5::int - 1 limit 1),
       (select sent_at + interval '1 hour' from sign_in_codes where network_hash = $2
        order by sent_at desc offset $6::int - 1 limit 1),
       (select sent_at + interval '24 hours' from sign_in_codes where for_new_account and $3
        order by sent_at desc offset $7::int - 1 limit 1)
     ) as free_at`,
    [
      sending.phoneHash,
      sending.networkHash,
      sending.isNewAccount,
      rules.codesPerNumberPerHour,
      rules.codesPerNumberAndNetworkPerDay,
      rules.codesPerNetworkPerHour,
      rules.codesToNewNumbersPerDay,
    ],
  );
  const waitMs = (freeAt?.getTime() ?? 0) - clock.now().getTime();
  if (waitMs > 0) {
    throw new DomainError('too_many_codes', { minutes: Math.ceil(waitMs / 60_000) });
  }
}

const toCodeResponse = ({ rules }: Context, phone: string, sentAt: Date) => ({
  phone,
  sentAt: sentAt.toISOString(),
  expiresAt: minutesAfter(sentAt, rules.codeMinutes).toISOString(),
});

/** Returns the number's newest code, if it can still be used. */
const findActiveCode = ({ db, rules, clock }: Context, phoneHash: string) =>
  db.row<{ sentAt: Date }>(
    `select sent_at from sign_in_codes
     where id = (select max(id) from sign_in_codes where phone_hash = $1)
       and code_hash is not null and guesses < $2 and sent_at > $3`,
    [phoneHash, rules.codeGuesses, minutesAfter(clock.now(), -rules.codeMinutes)],
  );

export async function sendCode(
  ctx: Context,
  request: { phone: string; networkAddress: string; language: Language; reuseActiveCode?: boolean },
) {
  const phone = requireServedPhone(ctx, request.phone);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const phoneHash = ctx.keys.hash('phone', phone);
  const networkHash = ctx.keys.hash('network', request.networkAddress);
  const now = ctx.clock.now();

  const activeCode = request.reuseActiveCode && (await findActiveCode(ctx, phoneHash));
  if (activeCode) {
    return toCodeResponse(ctx, phone, activeCode.sentAt);
  }

  const { id } = await ctx.db.transaction(async tx => {
    // One sender at a time counts and adds, or a burst would pass every limit together.
    const { isNewAccount } = await tx.one<{ isNewAccount: boolean }>(
      `select pg_advisory_xact_lock(hashtext('sign_in_codes')),
              not exists (select from users where phone = $1) as is_new_account`,
      [phone],
    );
    await refuseOverLimit(ctx, tx, { phoneHash, networkHash, isNewAccount });
    return tx.one<{ id: number }>(
      `insert into sign_in_codes (phone_hash, network_hash, code_hash, for_new_account, sent_at)
       values ($1, $2, $3, $4, $5) returning id`,
      [phoneHash, networkHash, ctx.keys.hash('code', phone + code), isNewAccount, now],
    );
  });

  try {
    await ctx.gateways.sms.send({
      to: phone,
      text: CODE_TEXT[request.language](code),
      validMinutes: ctx.rules.codeMinutes,
    });
  } catch (err) {
    ctx.log.error({ err }, 'the SMS gateway did not take a code');
    // A code that never left must not use up the person's tries.
    await ctx.db.run('delete from sign_in_codes where id = $1', [id]);
    throw new DomainError('sms_unavailable');
  }
  return toCodeResponse(ctx, phone, now);
}

/**
 * Spends the number's newest code, and returns the number that it proves.
 * The `attemptId` that spent the code may repeat it, since its response may have been lost.
 */
export async function spendCode(
  ctx: Context,
  typed: { phone: string; code: string; attemptId?: string },
): Promise<string> {
  const phone = requireServedPhone(ctx, typed.phone);
  const code = typed.code.replace(/[\s-]/g, '');
  const guess = await ctx.db.row<{ isRight: boolean }>(
    `update sign_in_codes set guesses = guesses + 1, code_hash = nullif(code_hash, $2),
       attempt_hash = case when code_hash = $2 then $5 else attempt_hash end
     where id = (select max(id) from sign_in_codes where phone_hash = $1) and sent_at > $4
       and (code_hash is not null and guesses < $3 or attempt_hash = $5)
     returning code_hash is null as is_right`,
    [
      ctx.keys.hash('phone', phone),
      ctx.keys.hash('code', phone + code),
      ctx.rules.codeGuesses,
      minutesAfter(ctx.clock.now(), -ctx.rules.codeMinutes),
      typed.attemptId ? ctx.keys.hash('code', `${typed.attemptId}:${code}`) : null,
    ],
  );
  if (!guess?.isRight) {
    throw new DomainError(guess ? 'wrong_code' : 'code_expired');
  }
  return phone;
}

export const forgetOldCodes = (ctx: Context) =>
  ctx.db.run('delete from sign_in_codes where sent_at < $1', [daysAfter(ctx.clock.now(), -1)]);
