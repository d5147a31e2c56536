import { businessDayOf, type Handover, type NoticeKind } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { serializeDates } from '../core/serializeDates';
import { minutesAfter } from '../core/time';
import { post, publishMoneyChange } from '../ledger/entries';
import { handoverLines } from '../ledger/postings';
import { queueNotification } from '../notifications/outbox';
import { listStoreMemberIds } from '../stores/members';
import { findHandover, HANDOVER_COLUMNS } from './read';

type Pair = Pick<Handover, 'driverId' | 'storeId'>;
export interface NewHandover extends Pair, Pick<Handover, 'id' | 'amountCents'> {
  /** Refuses a record from a stale screen, which may repeat one that another phone has made. */
  expectedHeldCents?: number;
}

/** Every change to a handover takes this lock first, so the same cash is never handed over twice. */
export async function lockHeldCash(tx: Transaction, { driverId, storeId }: Pair): Promise<number> {
  const pair = [driverId, storeId];
  await tx.run(
    'select from cash_holdings where driver_id = $1 and store_id = $2 for no key update',
    pair,
  );
  const cash = await tx.row<{ heldCents: number }>(
    'select held_cents from cash_held where driver_id = $1 and store_id = $2',
    pair,
  );
  return cash?.heldCents ?? 0;
}

export async function lockHandover(tx: Transaction, id: string) {
  const heldCents = await lockHeldCash(tx, requireFound(await findHandover(tx, id)));
  return { heldCents, handover: requireFound(await findHandover(tx, id)) };
}

/**
 * The least that the driver has held for the store since `handover` was recorded, given that they
 * hold `heldCents` now. Whatever it held beyond that has been counted in a later handover.
 */
export async function getLowestHeldCents(
  ctx: OperatorContext,
  tx: Transaction,
  { driverId, storeId, createdAt }: Handover,
  heldCents: number,
): Promise<number> {
  const { differenceCents } = await tx.one<{ differenceCents: number }>(
    `with decreases as (
       select at, cents from ledger_entries join ledger_lines on entry_id = id
       where driver_id = $1 and store_id = $2 and at > $3 and day >= $4
         and account = 'cash_with_driver' and source_id is null
       union all
       select created_at, case status when 'pending' then amount_cents else received_cents end
       from (select ${HANDOVER_COLUMNS} from handovers h) later
       where driver_id = $1 and store_id = $2 and created_at > $3)
     select least(0, min(cents))::int as difference_cents
     from (select sum(cents) over (order by at desc) as cents from decreases) undone`,
    [driverId, storeId, createdAt, businessDayOf(new Date(createdAt), ctx.town.timeZone)],
  );
  return Math.max(0, heldCents + differenceCents);
}

/** Inserts a pending handover. For a repeated request, returns the stored one with `isRepeat`. */
export async function insertHandover(
  ctx: OperatorContext,
  tx: Transaction,
  request: NewHandover & Pick<Handover, 'recordedBy' | 'receivedBy'>,
) {
  const { id, driverId, storeId, amountCents, recordedBy, receivedBy } = request;
  const heldCents = await lockHeldCash(tx, request);
  const earlier = await findHandover(tx, id);
  if (earlier) {
    const authorKey = recordedBy === 'driver' ? 'driverId' : 'storeId';
    if (earlier.recordedBy !== recordedBy || earlier[authorKey] !== request[authorKey]) {
      throw new DomainError('not_found');
    }
    const keys = ['driverId', 'storeId', 'amountCents'] as const;
    if (keys.some(key => earlier[key] !== request[key])) {
      throw new DomainError('handover_differs', { amountCents: earlier.amountCents });
    }
    return { handover: earlier, isRepeat: true };
  }
  if (recordedBy !== 'driver') {
    await requireNonePending(tx, request);
  }
  if ((request.expectedHeldCents ?? heldCents) !== heldCents) {
    throw new DomainError('held_cash_changed', { heldCents });
  }
  if (amountCents > heldCents) {
    throw recordedBy === 'driver'
      ? new DomainError('handover_too_large', { heldCents })
      : new DomainError('more_than_owed', { limitCents: heldCents });
  }
  const now = ctx.clock.now();
  const dueAt = minutesAfter(now, ctx.rules.handoverAnswerHours * 60);
  const row = await tx.one<Handover>(
    `insert into handovers as h
       (id, driver_id, store_id, amount_cents, created_at, due_at, recorded_by, received_by)
     values ($1, $2, $3, $4, $5, $6, $7, $8) returning ${HANDOVER_COLUMNS}`,
    [id, driverId, storeId, amountCents, now, dueAt, recordedBy, receivedBy],
  );
  return { handover: serializeDates(row), isRepeat: false };
}

/** A pending handover may be the very cash that the store or the operator is about to record. */
async function requireNonePending(tx: Transaction, { driverId, storeId }: Pair): Promise<void> {
  const pending = await tx.row<{ amountCents: number }>(
    `select amount_cents from handovers where driver_id = $1 and store_id = $2 and status = 'pending'`,
    [driverId, storeId],
  );
  if (pending) {
    throw new DomainError('handover_pending', pending);
  }
}

/** `memberId` is the member of the store who answered, if one did. */
export async function saveAnswer(
  ctx: OperatorContext,
  tx: Transaction,
  { id, status, note, ruling }: Handover,
  memberId?: string,
): Promise<Handover> {
  const row = await tx.one<Handover>(
    `update handovers h
     set status = $2, note = $3, ruling = $4, answered_at = $5, due_at = null,
       answered_by = coalesce($6, answered_by)
     where id = $1 returning ${HANDOVER_COLUMNS}`,
    [id, status, note, ruling, ctx.clock.now(), memberId],
  );
  return serializeDates(row);
}

export const bookHandover = (
  ctx: OperatorContext,
  tx: Transaction,
  { id, driverId, storeId, receivedBy }: Handover,
  amountCents: number,
) =>
  post(ctx, tx, {
    kind: receivedBy === 'store' ? 'handover' : 'cash_received',
    driverId,
    storeId,
    sourceId: id,
    lines: handoverLines(amountCents, receivedBy),
  });

/** Notifies `roles`, and has both sides' apps read their money again. */
export async function publishHandover(
  ctx: OperatorContext,
  tx: Transaction,
  handover: Handover,
  kind: NoticeKind,
  roles: ('driver' | 'store')[],
): Promise<void> {
  const userIds = {
    driver: [handover.driverId],
    store: await listStoreMemberIds(tx, handover.storeId),
  };
  const amountCents = handover.receivedCents ?? handover.amountCents;
  const notifications = roles.flatMap(role =>
    userIds[role].map(userId => ({ userId, role, kind, amountCents })),
  );
  await queueNotification(ctx, tx, ...notifications);
  publishMoneyChange(ctx, tx, [...userIds.driver, ...userIds.store]);
}
