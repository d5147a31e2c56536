import { randomUUID } from 'node:crypto';
import {
  describeChange,
  pickLineValues,
  priceLine,
  priceReplacement,
  type CartChange,
  type Language,
  type LineValues,
  type OrderItem,
  type ParsedRequestOf,
  type Proposal,
} from '@huacal/contract';
import { readOrderableProduct } from '../../catalog/orderableProduct';
import type { Context } from '../../core/context';
import type { Transaction } from '../../core/database';
import { DomainError } from '../../core/errors';
import { minutesAfter } from '../../core/time';
import { getUptimeCutoff } from '../../core/uptime';
import { readOrderItems } from '../../orders/items';
import {
  changeOrderAs,
  notify,
  type OrderCommand,
  type OrderTransaction,
} from '../../orders/transaction';
import { requireTransition } from '../transitions';
import { saveAmendment } from './saveAmendment';

type ProposalRequest = ParsedRequestOf<'proposeReplacement'>['body'] & { language: Language };

async function priceProposal(
  { tx, order }: OrderTransaction,
  item: OrderItem,
  request: ProposalRequest,
): Promise<LineValues> {
  const { productId, language } = request;
  const createError = (change: CartChange) =>
    new DomainError('replacement_invalid', { summary: describeChange(change, language) });

  const product = await readOrderableProduct(tx, order.storeId, productId);
  if (!product?.available) {
    throw createError({ kind: 'unavailable', line: 0, productId, name: product?.name ?? null });
  }
  const { name } = product;
  const [fault] = priceLine(product, request.optionIds).faults;
  if (fault) {
    throw createError({ kind: 'options', line: 0, productId, name, fault });
  }
  if (request.grams !== undefined && product.soldBy !== 'weight') {
    throw new DomainError('not_sold_by_weight', { name });
  }
  const original = item.original ?? item;
  if ((request.qty ?? 0) > original.qty) {
    throw new DomainError('more_than_ordered', { name: original.nameSnapshot, qty: original.qty });
  }
  return priceReplacement(item, product, request);
}

/** The line keeps its values until the customer answers or the deadline passes. */
export const proposeReplacement = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  request: ProposalRequest,
) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const { id = randomUUID(), itemId } = request;
    const previousItems = await readOrderItems(tx, orderTx.order.id);
    const item = previousItems.find(each => each.id === itemId);
    if (!item) {
      throw new DomainError('line_not_in_order');
    }
    if (previousItems.some(each => each.proposal?.id === id || each.replacement?.id === id)) {
      return;
    }
    requireTransition(orderTx.order, 'store', 'amend');
    const { replacementMinutes } = ctx.rules;
    const proposal: Proposal = {
      ...(await priceProposal(orderTx, item, request)),
      id,
      status: 'pending',
      deadlineAt: minutesAfter(ctx.clock.now(), replacementMinutes).toISOString(),
    };
    const items = previousItems.map(each => (each === item ? { ...item, proposal } : each));
    await saveAmendment(orderTx, 'store', previousItems, items);
    await notify(orderTx, 'replacement_proposed', ['customer'], replacementMinutes);
  });

function resolveProposal(
  item: OrderItem,
  proposal: Proposal,
  outcome: 'accepted' | 'declined' | 'expired',
): OrderItem {
  const original = item.original ?? pickLineValues(item);
  if (outcome === 'accepted') {
    const values = pickLineValues(proposal);
    return {
      ...item,
      ...values,
      original,
      replacement: { ...values, id: proposal.id },
      proposal: null,
    };
  }
  return {
    ...item,
    qty: 0,
    original,
    proposal: { ...proposal, status: outcome, deadlineAt: null },
  };
}

export const answerReplacement = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  { proposalId, accept }: ParsedRequestOf<'answerReplacement'>['body'],
) =>
  changeOrderAs(ctx, tx, 'customer', command, async orderTx => {
    const { order } = orderTx;
    const previousItems = await readOrderItems(tx, order.id);
    const item = previousItems.find(each => each.proposal?.id === proposalId);
    const proposal = item?.proposal;
    const isRepeated = accept
      ? previousItems.some(each => each.replacement?.id === proposalId)
      : order.status === 'cancelled' || (proposal && proposal.status !== 'pending');
    if (isRepeated) {
      return;
    }
    requireTransition(order, 'customer', 'answerReplacement');
    if (proposal?.status !== 'pending') {
      throw new DomainError('replacement_gone');
    }
    const items = previousItems.map(each =>
      each === item ? resolveProposal(each, proposal, accept ? 'accepted' : 'declined') : each,
    );
    if (await saveAmendment(orderTx, 'customer', previousItems, items)) {
      await notify(orderTx, accept ? 'replacement_accepted' : 'replacement_declined', ['store']);
    }
  });

/** Removes each line whose proposal has passed its deadline. */
export async function expireProposals(orderTx: OrderTransaction): Promise<void> {
  const { ctx, tx, order } = orderTx;
  const cutoff = await getUptimeCutoff(ctx, tx, 0);
  const previousItems = await readOrderItems(tx, order.id);
  const items = previousItems.map(item =>
    item.proposal?.deadlineAt && new Date(item.proposal.deadlineAt) <= cutoff
      ? resolveProposal(item, item.proposal, 'expired')
      : item,
  );
  const hasExpired = items.some(item => !previousItems.includes(item));
  if (hasExpired && (await saveAmendment(orderTx, 'admin', previousItems, items))) {
    await notify(orderTx, 'replacement_declined', ['store']);
  }
}
