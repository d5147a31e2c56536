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
  rating_count, rating_stars`;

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

export async function readOwnStore(ctx: Context, userId: string): Promise<OwnStore> {
  const { ownerId, approval, approvalReason, closedByTimeouts, ...row } = requireFound(
    await ctx.db.row<OwnStoreRow>(
      `select ${STORE_COLUMNS}, owner_id, approval, approval_reason,
         not is_open and timeouts_in_a_row >= $2 as closed_by_timeouts
       from stores where owner_id = $1`,
      [userId, ctx.rules.timeoutsToClose],
    ),
  );
  return { ...storesNow(ctx)(row), ownerId, approval, approvalReason, closedByTimeouts };
}

/** The store in the path, provided that it is the caller's. */
export function ownStoreId({ caller, params }: { caller: Caller; params: { id: string } }): string {
  if (caller.storeId !== params.id) {
    throw new DomainError('forbidden');
  }
  return params.id;
}
