import {
  amendLine,
  getAgreedValues,
  type LineAmendment,
  type OrderItem,
  type ParsedRequestOf,
} from '@huacal/contract';
import type { Context } from '../../core/context';
import type { Transaction } from '../../core/database';
import { DomainError } from '../../core/errors';
import { getUptimeCutoff } from '../../core/uptime';
import { readOrderItems } from '../../orders/items';
import { changeOrderAs, isRepeat, type OrderCommand } from '../../orders/transaction';
import { cancelWithCause } from '../cancellation';
import { requireTransition } from '../transitions';
import { isEveryLineRemoved, saveAmendment } from './saveAmendment';

function amendLineWithinLimits(item: OrderItem, amendment: LineAmendment): OrderItem {
  const agreed = amendment.restore ? (item.original ?? item) : getAgreedValues(item);
  const { nameSnapshot: name, qty } = agreed;
  if (amendment.grams !== undefined && agreed.grams === null) {
    throw new DomainError('not_sold_by_weight', { name });
  }
  if ((amendment.qty ?? 0) > qty) {
    throw new DomainError('more_than_ordered', { name, qty });
  }
  return amendLine(item, amendment);
}

export const amendOrder = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  amendments: ParsedRequestOf<'amendOrder'>['body']['items'],
) =>
  changeOrderAs(ctx, tx, 'store', command, async orderTx => {
    const { order } = orderTx;
    const previousItems = await readOrderItems(tx, order.id);
    if (amendments.some(({ id }) => !previousItems.some(item => item.id === id))) {
      throw new DomainError('line_not_in_order');
    }
    const items = previousItems.map(item => {
      const amendment = amendments.find(({ id }) => id === item.id);
      return amendment ? amendLineWithinLimits(item, amendment) : item;
    });
    const isUnchanged = items.every(item => previousItems.includes(item));
    const isRepeatedCancellation = order.status === 'cancelled' && isEveryLineRemoved(items);
    if (order.acceptedAt && (isRepeat(orderTx, isUnchanged) || isRepeatedCancellation)) {
      return;
    }
    requireTransition(order, 'store', 'amend');
    await saveAmendment(orderTx, 'store', previousItems, items);
  });

export const withdrawOrder = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'customer', command, async orderTx => {
    const { status, withdrawalDeadlineAt } = orderTx.order;
    if (status === 'cancelled') {
      return;
    }
    if (!withdrawalDeadlineAt || withdrawalDeadlineAt <= (await getUptimeCutoff(ctx, tx, 0))) {
      throw new DomainError('order_moved_on', { status });
    }
    await cancelWithCause(orderTx, 'customer_withdrew');
  });
