import { formatPesos, type Handover } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import type { Caller } from '../core/module';
import { minutesAfter } from '../core/time';
import { post, publishMoneyChange } from '../ledger/entries';
import { handoverLines } from '../ledger/postings';
import { queueNotification } from '../notifications/outbox';
import { closeProblems } from '../problems/close';
import { openProblem } from '../problems/open';
import { listStoreMemberIds } from '../stores/members';
import { asHandover, HANDOVER_COLUMNS, type HandoverRow } from './read';

type Pair = Pick<Handover, 'driverId' | 'storeId'>;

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

async function readHandover(sql: Sql, id: string): Promise<Handover | undefined> {
  const row = await sql.row<HandoverRow>(
    `select ${HANDOVER_COLUMNS} from handovers h where id = $1`,
    [id],
  );
  return row && asHandover(row);
}

async function lockHandover(tx: Transaction, id: string) {
  const heldCents = await lockHeldCash(tx, requireFound(await readHandover(tx, id)));
  return { heldCents, handover: requireFound(await readHandover(tx, id)) };
}

function requireOpen({ status }: Handover): void {
  if (status !== 'pending' && status !== 'disputed') {
    throw new DomainError('handover_answered');
  }
}

export async function recordHandover(
  ctx: Context,
  tx: Transaction,
  { id, driverId, storeId, amountCents }: Pair & Pick<Handover, 'id' | 'amountCents'>,
): Promise<Handover> {
  const heldCents = await lockHeldCash(tx, { driverId, storeId });
  const earlier = await readHandover(tx, id);
  if (earlier && earlier.driverId !== driverId) {
    throw new DomainError('not_found');
  }
  if (earlier && (earlier.storeId !== storeId || earlier.amountCents !== amountCents)) {
    throw new DomainError('handover_differs', { amountCents: earlier.amountCents });
  }
  if (earlier) {
    return earlier;
  }
  if (amountCents > heldCents) {
    throw new DomainError('handover_too_large', { heldCents });
  }
  const now = ctx.clock.now();
  const dueAt = minutesAfter(now, ctx.rules.handoverAnswerHours * 60);
  const row = await tx.one<HandoverRow>(
    `insert into handovers as h (id, driver_id, store_id, amount_cents, created_at, due_at)
     values ($1, $2, $3, $4, $5, $6) returning ${HANDOVER_COLUMNS}`,
    [id, driverId, storeId, amountCents, now, dueAt],
  );
  const memberIds = await listStoreMemberIds(tx, storeId);
  const notification = { role: 'store', kind: 'handover_recorded', amountCents } as const;
  await queueNotification(ctx, tx, ...memberIds.map(userId => ({ ...notification, userId })));
  publishMoneyChange(ctx, tx, [driverId, ...memberIds]);
  return asHandover(row);
}

async function saveAnswer(
  ctx: OperatorContext,
  tx: Transaction,
  answered: Handover,
  memberId?: string,
): Promise<Handover> {
  const { id, status, note, driverId, storeId } = answered;
  const row = await tx.one<HandoverRow>(
    `update handovers h
     set status = $2, note = $3, due_at = null, answered_by = coalesce($4, answered_by)
     where id = $1 returning ${HANDOVER_COLUMNS}`,
    [id, status, note, memberId],
  );
  publishMoneyChange(ctx, tx, [driverId, ...(await listStoreMemberIds(tx, storeId))]);
  return asHandover(row);
}

async function bookReceived(
  ctx: OperatorContext,
  tx: Transaction,
  { id, driverId, storeId }: Handover,
  amountCents: number,
): Promise<void> {
  const notice = { userId: driverId, role: 'driver', amountCents } as const;
  await queueNotification(ctx, tx, { ...notice, kind: 'handover_confirmed' });
  const lines = handoverLines(amountCents);
  await post(ctx, tx, { kind: 'handover', driverId, storeId, sourceId: id, lines });
}

/** A store that disputed and then finds the cash may still confirm. A confirmation is final. */
export async function answerHandover(
  ctx: Context,
  tx: Transaction,
  caller: Caller,
  id: string,
  answer: { status: 'confirmed' } | { status: 'disputed'; note: string | null },
): Promise<Handover> {
  const { handover, heldCents } = await lockHandover(tx, id);
  const { driverId, amountCents, status } = handover;
  if (handover.storeId !== caller.storeId) {
    throw new DomainError('not_found');
  }
  if (status === answer.status) {
    return handover;
  }
  requireOpen(handover);
  if (status === 'disputed' && amountCents > heldCents) {
    throw new DomainError('handover_recorded_again');
  }
  const answered = await saveAnswer(ctx, tx, { ...handover, ...answer }, caller.userId);
  if (answer.status === 'confirmed') {
    await closeProblems(ctx, tx, 'handover', id, 'The store confirmed it.');
    await bookReceived(ctx, tx, handover, amountCents);
  } else {
    const notice = { userId: driverId, role: 'driver', amountCents } as const;
    await queueNotification(ctx, tx, { ...notice, kind: 'handover_disputed' });
    await openProblem(ctx, tx, {
      kind: 'handover_disputed',
      handoverId: id,
      reporterId: caller.userId,
      note: answer.note,
      amountCents,
    });
  }
  return answered;
}

/** The operator's word on how much really reached the store. The driver still holds the rest. */
export async function settleHandover(
  ctx: OperatorContext,
  tx: Transaction,
  id: string,
  receivedCents: number,
): Promise<Handover> {
  const { handover, heldCents } = await lockHandover(tx, id);
  const { status, amountCents } = handover;
  requireOpen(handover);
  const limitCents = heldCents + (status === 'pending' ? amountCents : 0);
  if (receivedCents > limitCents) {
    throw new DomainError('more_than_owed', { limitCents });
  }
  const settled = await saveAnswer(ctx, tx, { ...handover, status: 'settled' });
  await closeProblems(ctx, tx, 'handover', id, `${formatPesos(receivedCents)} reached the store.`);
  if (receivedCents > 0) {
    await bookReceived(ctx, tx, handover, receivedCents);
  } else {
    await queueNotification(ctx, tx, {
      userId: handover.driverId,
      role: 'driver',
      kind: 'problem_resolved',
    });
  }
  const memberIds = await listStoreMemberIds(tx, handover.storeId);
  const notification = { role: 'store', kind: 'problem_resolved' } as const;
  await queueNotification(ctx, tx, ...memberIds.map(userId => ({ ...notification, userId })));
  return settled;
}

export const listOpenHandovers = (sql: Sql) =>
  sql.rows<Omit<HandoverRow, keyof Pair>>(
    `select id, driver_name, store_name, amount_cents, status, note, created_at
     from (select ${HANDOVER_COLUMNS} from handovers h) named
     where status in ('pending', 'disputed') order by created_at`,
  );
