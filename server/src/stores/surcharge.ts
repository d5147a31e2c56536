import type { TownFeeTerms } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';

interface Surcharge {
  amountCents: number;
  expiresAt: Date;
}

export interface SurchargeColumn {
  surchargeCents: number;
}

/** The column `surcharge_cents`, as of the time in the SQL parameter `now`. */
export const buildSurchargeColumn = (now: `$${number}`) =>
  `coalesce((select amount_cents from surcharge where expires_at > ${now}), 0) as surcharge_cents`;

export const toTownFeeTerms = (
  { rules }: OperatorContext,
  surchargeCents: number,
): TownFeeTerms => ({
  minFeeCents: rules.minDeliveryFeeCents,
  surchargeCents,
});

export const readSurcharge = (sql: Sql, now: Date) =>
  sql.row<Surcharge>('select amount_cents, expires_at from surcharge where expires_at > $1', [now]);

const publishFeeChange = (ctx: OperatorContext) =>
  ctx.events.publishToSubscribers('storefront:feesChanged', {});

/** Replaces any surcharge in force. */
export async function setSurcharge(
  ctx: OperatorContext,
  tx: Transaction,
  { amountCents, expiresAt }: Surcharge,
): Promise<void> {
  await tx.run(
    `insert into surcharge (amount_cents, expires_at) values ($1, $2)
     on conflict ((true)) do update set amount_cents = $1, expires_at = $2`,
    [amountCents, expiresAt],
  );
  tx.afterCommit(() => publishFeeChange(ctx));
}

export async function endSurcharge(ctx: OperatorContext, tx: Transaction): Promise<void> {
  await tx.run('delete from surcharge');
  tx.afterCommit(() => publishFeeChange(ctx));
}

/** Fees ignore an expired surcharge by themselves. This job tells the open apps. */
export async function deleteExpiredSurcharge(ctx: OperatorContext): Promise<void> {
  if (await ctx.db.run('delete from surcharge where expires_at <= $1', [ctx.clock.now()])) {
    publishFeeChange(ctx);
  }
}
