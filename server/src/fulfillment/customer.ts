import type { ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError } from '../core/errors';
import { changeOrderAs, notify, type OrderCommand } from '../orders/transaction';
import { applyTransition } from './transitions';

export const cancelOrder = (ctx: Context, tx: Transaction, command: OrderCommand) =>
  changeOrderAs(ctx, tx, 'customer', command, async orderTx => {
    if (orderTx.order.status !== 'cancelled') {
      await applyTransition(orderTx, 'customer', 'cancel', { cancel_cause: 'customer' });
      await notify(orderTx, 'order_cancelled', ['store']);
    }
  });

type Rating = ParsedRequestOf<'rateOrder'>['body'];

export const rateOrder = (
  ctx: Context,
  tx: Transaction,
  command: OrderCommand,
  { stars, comment = null }: Rating,
) =>
  changeOrderAs(ctx, tx, 'customer', command, async orderTx => {
    const { order } = orderTx;
    const given = await tx.row<Rating>('select stars, comment from ratings where order_id = $1', [
      order.id,
    ]);
    if (given?.stars === stars && given.comment === comment) {
      return;
    }
    if (given) {
      throw new DomainError('already_rated');
    }
    await applyTransition(orderTx, 'customer', 'rate');
    await tx.run(
      `with rating as (
         insert into ratings (order_id, store_id, stars, comment, created_at)
         values ($1, $2, $3, $4, $5)
       )
       update stores set rating_count = rating_count + 1, rating_stars = rating_stars + $3
       where id = $2`,
      [order.id, order.storeId, stars, comment, ctx.clock.now()],
    );
  });
