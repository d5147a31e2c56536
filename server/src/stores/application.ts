import type { ParsedRequestOf } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { saveIdentity } from '../users/identity';
import { lockUser } from '../users/lockUser';
import { requireNotStaff } from '../users/requireNotStaff';
import { publishToStore } from './members';
import { checkPin } from './settings';

export async function publishApplication(ctx: OperatorContext, tx: Transaction, storeId: string) {
  await publishToStore(ctx, tx, storeId, 'account:changed');
  await publishToStore(ctx, tx, storeId, 'store:changed');
}

export async function applyAsStore(
  ctx: Context,
  tx: Transaction,
  ownerId: string,
  form: ParsedRequestOf<'applyAsStore'>['body'],
): Promise<void> {
  checkPin(ctx, form);
  await lockUser(tx, ownerId);
  await requireNotStaff(tx, ownerId);
  const tookRole = await tx.run(
    `update users set roles = '{customer,store}' where id = $1 and 'driver' <> all (roles)`,
    [ownerId],
  );
  if (!tookRole) {
    throw new DomainError('driver_cannot_sell');
  }
  const store = await tx.row<{ id: string }>(
    `insert into stores (owner_id, name, category, address_text, lat, lng, hours,
       delivery_fee_cents, min_order_cents, accepts_card, is_open, created_at,
       fee_per_km_cents, included_meters, allows_pickup)
     values ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
     on conflict (owner_id) do update set
       (name, category, address_text, lat, lng, hours, delivery_fee_cents, min_order_cents,
         accepts_card, is_open, fee_per_km_cents, included_meters, allows_pickup,
         approval, approval_reason)
       = ($2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $13, $14, $15, 'pending', null)
     where stores.approval in ('pending', 'refused')
     returning id`,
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
      form.feePerKmCents ?? 0,
      form.includedMeters ?? 0,
      form.allowsPickup ?? false,
    ],
  );
  if (!store) {
    throw new DomainError('store_already_registered');
  }
  await saveIdentity(ctx, tx, ownerId, form);
  await publishApplication(ctx, tx, store.id);
}
