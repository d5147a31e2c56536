import {
  openingsAt,
  type Approval,
  type Opening,
  type OwnStore,
  type Store,
} from '@huacal/contract';
import type { Context } from '../core/context';
import { DomainError, requireFound } from '../core/errors';
import type { Caller } from '../core/module';

export interface StoreRow extends Omit<Store, keyof Opening | 'pausedUntil' | 'rating'> {
  pausedUntil: Date | null;
  ratingCount: number;
  ratingStars: number;
}

export const STORE_COLUMNS = `id, name, category, address_text, logo_url, cover_url, lat, lng,
  hours, is_open, paused_until, approved, delivery_fee_cents, min_order_cents, accepts_card,
  fee_per_km_cents, included_meters, allows_pickup, rating_count, rating_stars, slug`;

/** Turns rows into stores as they stand at this moment. */
export function storesNow(ctx: Context): (row: StoreRow) => Store {
  const now = ctx.clock.now();
  const openingOf = openingsAt(now, ctx.town.timeZone);
  return row => {
    const { ratingCount: count, ratingStars: stars, pausedUntil } = row;
    const { openNow, closesAt, opensAt } = openingOf(row);
    return {
      id: row.id,
      name: row.name,
      slug: row.slug,
      category: row.category,
      addressText: row.addressText,
      logoUrl: row.logoUrl,
      coverUrl: row.coverUrl,
      lat: row.lat,
      lng: row.lng,
      hours: row.hours,
      isOpen: row.isOpen,
      approved: row.approved,
      deliveryFeeCents: row.deliveryFeeCents,
      feePerKmCents: row.feePerKmCents,
      includedMeters: row.includedMeters,
      allowsPickup: row.allowsPickup,
      minOrderCents: row.minOrderCents,
      acceptsCard: row.acceptsCard,
      openNow,
      closesAt,
      opensAt,
      pausedUntil: pausedUntil && pausedUntil > now ? pausedUntil.toISOString() : null,
      rating: count > 0 ? { average: Math.round((stars * 10) / count) / 10, count } : null,
    };
  };
}

interface OwnStoreRow extends StoreRow {
  ownerId: string;
  approval: Approval;
  approvalReason: string | null;
  closedByTimeouts: boolean;
}

/** The store that `userId` owns or works at. Only its owner reads the operator's reason. */
export async function readOwnStore(ctx: Context, userId: string): Promise<OwnStore> {
  const { ownerId, approval, approvalReason, closedByTimeouts, ...row } = requireFound(
    await ctx.db.row<OwnStoreRow>(
      `select ${STORE_COLUMNS}, owner_id, approval,
         case when owner_id = $1 then approval_reason end as approval_reason,
         not is_open and timeouts_in_a_row >= $2 as closed_by_timeouts
       from stores where id = (select store_id from store_members where user_id = $1)`,
      [userId, ctx.rules.timeoutsToClose],
    ),
  );
  return { ...storesNow(ctx)(row), ownerId, approval, approvalReason, closedByTimeouts };
}

interface StoreCall {
  caller: Caller;
  params: { id: string };
}

/** The store in the path, provided that the caller owns it or is on its staff. */
export function requireMemberStoreId({ caller, params }: StoreCall): string {
  if (caller.storeId !== params.id) {
    throw new DomainError('forbidden');
  }
  return params.id;
}

/** The store in the path, provided that the caller owns it. The default guard for a store's routes. */
export function ownStoreId(call: StoreCall): string {
  if (!call.caller.isStoreOwner) {
    throw new DomainError('forbidden');
  }
  return requireMemberStoreId(call);
}
