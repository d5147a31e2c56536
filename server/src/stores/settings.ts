import { isInBox, sameEveryDay, type ParsedRequestOf, type Point } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { requireNoConflict } from '../core/editConflict';
import { DomainError } from '../core/errors';
import { minutesAfter } from '../core/time';
import { publishToStore } from './members';
import { STORE_COLUMNS, type StoreRow } from './read';
import { publishStorefront } from './storefrontEvents';

export function checkPin(ctx: Context, pin: Point): void {
  if (!isInBox(pin, ctx.town.box)) {
    throw new DomainError('store_outside_town', { town: ctx.town.name });
  }
}

export async function updateStore(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  { expected, dayHours = {}, ...changes }: ParsedRequestOf<'updateStore'>['body'],
): Promise<void> {
  if (expected) {
    const store = await tx.one<StoreRow>(
      `select ${STORE_COLUMNS} from stores where id = $1 for no key update`,
      [storeId],
    );
    const current = { ...store, ...sameEveryDay([]), ...store.hours };
    requireNoConflict(current, { ...changes, ...dayHours }, expected);
  }
  // Turning the switch either way is a fresh start: it ends a pause and forgets missed orders.
  const paused = changes.paused ?? (changes.isOpen === undefined ? undefined : false);
  const pin = await tx.one<Point>(
    `update stores set
       name = coalesce($2, name),
       category = coalesce($3, category),
       address_text = case when $4 then $5 else address_text end,
       lat = coalesce($6, lat),
       lng = coalesce($7, lng),
       hours = coalesce($8, hours) || $15,
       delivery_fee_cents = coalesce($9, delivery_fee_cents),
       min_order_cents = coalesce($10, min_order_cents),
       accepts_card = coalesce($11, accepts_card),
       fee_per_km_cents = coalesce($16, fee_per_km_cents),
       included_meters = coalesce($17, included_meters),
       allows_pickup = coalesce($18, allows_pickup),
       is_open = coalesce($12, is_open),
       timeouts_in_a_row = case when $12 is null then timeouts_in_a_row else 0 end,
       paused_until = case when $13::boolean is null then paused_until when $13 then $14 end
     where id = $1
     returning lat, lng`,
    [
      storeId,
      changes.name,
      changes.category,
      changes.addressText !== undefined,
      changes.addressText,
      changes.lat,
      changes.lng,
      changes.hours,
      changes.deliveryFeeCents,
      changes.minOrderCents,
      changes.acceptsCard,
      changes.isOpen,
      paused,
      minutesAfter(ctx.clock.now(), ctx.rules.pauseMinutes),
      dayHours,
      changes.feePerKmCents,
      changes.includedMeters,
      changes.allowsPickup,
    ],
  );
  if (changes.lat !== undefined || changes.lng !== undefined) {
    checkPin(ctx, pin);
  }
  await publishToStore(ctx, tx, storeId, 'store:changed');
  await publishStorefront(ctx, tx, storeId);
}
