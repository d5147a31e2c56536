import { businessDayOf, type Movement, type PaymentMethod } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';

export const parties = ['driver', 'store', 'platform'] as const;
export type Party = (typeof parties)[number];

type Account =
  | 'sales'
  | 'commission'
  | 'fees'
  | 'tips'
  | 'refunds'
  | 'refunds_owed'
  | 'shortfalls'
  | 'adjustments'
  | 'cash_kept'
  | 'cash_with_driver'
  | 'paid_at_pickup'
  | 'gateway'
  | 'uncollected'
  | 'withheld'
  | 'transfers';

/** What a party earns is positive; what it receives or is charged is negative. */
export type Line = [party: Party, account: Account, cents: number];

export interface Entry {
  kind: 'delivery' | 'capture_failed' | 'handover' | Movement['kind'];
  order?: { id: string; paymentMethod: PaymentMethod };
  driverId?: string | null;
  storeId?: string | null;
  /** The refund or handover that it books. */
  sourceId?: string;
  note?: string | null;
  lines: Line[];
}

/** Writes one entry and tells its driver and store. One to a transaction, or two could deadlock. */
export async function post(ctx: OperatorContext, tx: Transaction, entry: Entry): Promise<void> {
  const { kind, order, driverId, storeId, sourceId, note, lines } = entry;
  const now = ctx.clock.now();
  const store = await tx.row<{ ownerId: string }>(
    `with entry as (
       insert into ledger_entries
         (kind, at, day, order_id, method, driver_id, store_id, source_id, note)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9) returning id),
     lines as (
       insert into ledger_lines (entry_id, party, account, cents)
       select * from entry, unnest($10::party[], $11::ledger_account[], $12::int[]))
     select owner_id from stores where id = $7`,
    [
      kind,
      now,
      businessDayOf(now, ctx.town.timeZone),
      order?.id,
      order?.paymentMethod,
      driverId,
      storeId,
      sourceId,
      note,
      lines.map(([party]) => party),
      lines.map(([, account]) => account),
      lines.map(([, , cents]) => cents),
    ],
  );
  publishMoneyChange(ctx, tx, [driverId, store?.ownerId]);
}

export function publishMoneyChange(
  ctx: OperatorContext,
  tx: Transaction,
  userIds: (string | null | undefined)[],
): void {
  const present = userIds.filter(id => typeof id === 'string');
  tx.afterCommit(() => ctx.events.publish(present, 'money:changed', {}));
}
