import type { ParsedRequestOf } from '@huacal/contract';
import { holdAccount } from '../accounts/holdAccount';
import type { Context, DeskContext } from '../core/context';
import type { Transaction } from '../core/database';
import { found, Refusal } from '../core/refusal';
import { queueNotice } from '../notices/outbox';
import { checkPin } from './settings';

function announceApplication(ctx: DeskContext, tx: Transaction, ownerId: string): void {
  tx.afterCommit(() => {
    ctx.live.send([ownerId], 'account:changed', {});
    ctx.live.send([ownerId], 'store:changed', {});
  });
}

export function applyAsStore(
  ctx: Context,
  ownerId: string,
  form: ParsedRequestOf<'applyAsStore'>['body'],
): Promise<void> {
  checkPin(ctx, form);
  return ctx.db.transaction(async tx => {
    await holdAccount(tx, ownerId);
    const tookRole = await tx.run(
      `update users set roles = '{customer,store}' where id = $1 and 'driver' <> all (roles)`,
      [ownerId],
    );
    if (!tookRole) {
      throw new Refusal('driver_cannot_sell');
    }
    const wasSaved = await tx.run(
      `insert into stores (owner_id, name, category, address_text, lat, lng, hours,
         delivery_fee_cents, min_order_cents, accepts_card, is_open, created_at)
       values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12)
       on conflict (owner_id) do update set
         (name, category, address_text, lat, lng, hours, delivery_fee_cents, min_order_cents,
           accepts_card, is_open, approval, approval_reason)
         = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, 'pending', null)
       where stores.approval in ('pending', 'refused')`,
      [
        ownerId,
        form.name,
        form.category,
        form.addressText,
        form.lat,
        form.lng,
        form.hours,
        form.deliveryFeeCents,
        form.minOrderCents ?? 0,
        form.acceptsCard ?? false,
        form.isOpen ?? true,
        ctx.clock.now(),
      ],
    );
    if (!wasSaved) {
      throw new Refusal('store_already_registered');
    }
    announceApplication(ctx, tx, ownerId);
  });
}

export type StoreVerdict =
  | { approval: 'approved'; reason?: undefined }
  | { approval: 'refused' | 'suspended'; reason: string };

/** The operator's decision. Giving the same one again tells nobody twice. */
export function decideOnStore(
  ctx: DeskContext,
  storeId: string,
  { approval, reason }: StoreVerdict,
): Promise<{ name: string; ownerId: string }> {
  return ctx.db.transaction(async tx => {
    const store = found(
      await tx.row<{ name: string; ownerId: string }>(
        `select s.name, s.owner_id from stores s join users u on u.id = s.owner_id
         where s.id = $1 and u.deletion_requested_at is null for share of u`,
        [storeId],
      ),
    );
    const isNews = await tx.run(
      `update stores set approval = $2, approval_reason = $3
       where id = $1 and (approval <> $2 or approval_reason is distinct from $3)`,
      [storeId, approval, reason],
    );
    if (isNews) {
      await queueNotice(ctx, tx, {
        userId: store.ownerId,
        role: 'store',
        kind: `store_${approval}`,
      });
      announceApplication(ctx, tx, store.ownerId);
    }
    return store;
  });
}
