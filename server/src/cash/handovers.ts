import { randomUUID } from 'node:crypto';
import { formatPesos, type Handover } from '@huacal/contract';
import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import type { Caller } from '../core/module';
import { lockBalances } from '../ledger/orderEntries';
import { closeProblems } from '../problems/close';
import { openProblem } from '../problems/open';
import {
  bookHandover,
  getLowestHeldCents,
  insertHandover,
  lockHandover,
  publishHandover,
  saveAnswer,
  type NewHandover,
} from './handoverRecords';

function requireOpen({ status }: Handover): void {
  if (status !== 'pending' && status !== 'disputed') {
    throw new DomainError(status === 'withdrawn' ? 'handover_withdrawn' : 'handover_answered');
  }
}

export async function recordHandover(
  ctx: Context,
  tx: Transaction,
  request: NewHandover,
): Promise<Handover> {
  const parties = { recordedBy: 'driver', receivedBy: 'store' } as const;
  const { handover, isRepeat } = await insertHandover(ctx, tx, { ...request, ...parties });
  if (!isRepeat) {
    await publishHandover(ctx, tx, handover, 'handover_recorded', ['store']);
  }
  return handover;
}

export async function withdrawHandover(
  ctx: Context,
  tx: Transaction,
  driverId: string,
  id: string,
): Promise<Handover> {
  const { handover } = await lockHandover(tx, id);
  if (handover.driverId !== driverId) {
    throw new DomainError('not_found');
  }
  if (handover.status === 'withdrawn') {
    return handover;
  }
  requireOpen(handover);
  await closeProblems(ctx, tx, 'handover', id, 'The driver withdrew it.');
  const withdrawn = await saveAnswer(ctx, tx, { ...handover, status: 'withdrawn' });
  await publishHandover(ctx, tx, withdrawn, 'handover_withdrawn', ['store']);
  return withdrawn;
}

async function saveConfirmation(
  ctx: Context,
  tx: Transaction,
  handover: Handover,
  memberId: string,
): Promise<Handover> {
  await bookHandover(ctx, tx, handover, handover.amountCents);
  const confirmed = await saveAnswer(ctx, tx, { ...handover, status: 'confirmed' }, memberId);
  await publishHandover(ctx, tx, confirmed, 'handover_confirmed', ['driver']);
  return confirmed;
}

/** A store that disputed may still confirm, until a later handover exists. A confirmation is final. */
export async function answerHandover(
  ctx: Context,
  tx: Transaction,
  caller: Caller,
  id: string,
  answer: { status: 'confirmed' } | { status: 'disputed'; note: string | null },
): Promise<Handover> {
  const { handover, heldCents } = await lockHandover(tx, id);
  const { amountCents, status } = handover;
  if (handover.storeId !== caller.storeId) {
    throw new DomainError('not_found');
  }
  if (status === answer.status) {
    return handover;
  }
  requireOpen(handover);
  if (status === 'disputed' && (handover.isSuperseded || amountCents > heldCents)) {
    throw new DomainError('handover_recorded_again');
  }
  if (answer.status === 'confirmed') {
    await closeProblems(ctx, tx, 'handover', id, 'The store confirmed it.');
    return saveConfirmation(ctx, tx, handover, caller.userId);
  }
  const disputed = await saveAnswer(ctx, tx, { ...handover, ...answer }, caller.userId);
  await publishHandover(ctx, tx, disputed, 'handover_disputed', ['driver']);
  await openProblem(ctx, tx, {
    kind: 'handover_disputed',
    handoverId: id,
    reporterId: caller.userId,
    note: answer.note,
    amountCents,
  });
  return disputed;
}

/** The store's own record of cash that it received. It lowers only the store's claim, so it is final. */
export async function recordCashAsStore(
  ctx: Context,
  tx: Transaction,
  memberId: string,
  request: NewHandover,
): Promise<Handover> {
  const parties = { recordedBy: 'store', receivedBy: 'store' } as const;
  const { handover, isRepeat } = await insertHandover(ctx, tx, { ...request, ...parties });
  return isRepeat ? handover : saveConfirmation(ctx, tx, handover, memberId);
}

interface HandoverRuling {
  receivedCents: number;
  reason?: string;
}

/** The operator's word on how much was really received. The driver still holds the rest. */
export async function settleHandover(
  ctx: OperatorContext,
  tx: Transaction,
  id: string,
  { receivedCents, reason }: HandoverRuling,
): Promise<Handover> {
  const { handover, heldCents } = await lockHandover(tx, id);
  const { status, amountCents } = handover;
  requireOpen(handover);
  const limitCents = heldCents + (status === 'pending' ? amountCents : 0);
  if (receivedCents > limitCents) {
    throw new DomainError('more_than_owed', { limitCents });
  }
  const lowestCents = handover.isSuperseded
    ? await getLowestHeldCents(ctx, tx, handover, heldCents)
    : limitCents;
  if (receivedCents > lowestCents) {
    throw new DomainError('handover_superseded', { limitCents: lowestCents });
  }
  if (receivedCents > 0) {
    await bookHandover(ctx, tx, handover, receivedCents);
  }
  await closeProblems(ctx, tx, 'handover', id, `${formatPesos(receivedCents)} reached the store.`);
  const ruling = reason ?? null;
  const settled = await saveAnswer(ctx, tx, { ...handover, status: 'settled', ruling });
  await publishHandover(ctx, tx, settled, 'handover_settled', ['driver', 'store']);
  return settled;
}

/** Records a store's cash that a driver gave to that store, or to the operator. */
export async function recordCashAsOperator(
  ctx: OperatorContext,
  tx: Transaction,
  request: Omit<NewHandover, 'id'> & Pick<Handover, 'receivedBy'>,
  reason: string,
): Promise<Handover> {
  const id = randomUUID();
  await lockBalances(tx, request);
  await insertHandover(ctx, tx, { ...request, id, recordedBy: 'platform' });
  return settleHandover(ctx, tx, id, { receivedCents: request.amountCents, reason });
}
