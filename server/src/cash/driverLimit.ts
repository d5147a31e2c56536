import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { CASH_LIMIT_FIELDS, getDriverCashLimit, type CashLimitData } from '../drivers/cashLimit';
import { publishMoneyChange } from '../ledger/entries';
import { queueNotification } from '../notifications/outbox';

/** A null `customLimitCents` restores the town's limit. Orders in hand stay with the driver. */
export async function setDriverCashLimit(
  ctx: OperatorContext,
  tx: Transaction,
  driverId: string,
  customLimitCents: number | null,
) {
  const { name, limitData } = await tx.one<{ name: string | null; limitData: CashLimitData }>(
    `update drivers d set cash_limit_cents = $2 where user_id = $1
     returning (select name from users where id = $1),
       json_build_object(${CASH_LIMIT_FIELDS}) as limit_data`,
    [driverId, customLimitCents],
  );
  const limitCents = getDriverCashLimit(ctx.rules, limitData);
  await queueNotification(ctx, tx, {
    userId: driverId,
    role: 'driver',
    kind: 'cash_limit_changed',
    amountCents: limitCents,
  });
  publishMoneyChange(ctx, tx, [driverId]);
  tx.afterCommit(() => ctx.events.publish([driverId], 'offers:changed', {}));
  return { id: driverId, name, limitCents };
}
