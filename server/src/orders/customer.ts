import type { ParsedRequestOf } from '@huacal/contract';
import type { Context } from '../core/context';
import { Refusal } from '../core/refusal';
import { applyMove } from './moves';
import { actAs, notify, type Act } from './turns';

export const cancelOrder = (ctx: Context, act: Act) =>
  actAs(ctx, 'customer', act, async turn => {
    if (turn.order.status !== 'cancelled') {
      await applyMove(turn, 'customer', 'cancel', { cancel_cause: 'customer' });
      await notify(turn, 'order_cancelled', ['store']);
    }
  });

type Rating = ParsedRequestOf<'rateOrder'>['body'];

export const rateOrder = (ctx: Context, act: Act, { stars, comment = null }: Rating) =>
  actAs(ctx, 'customer', act, async turn => {
    const { tx, order } = turn;
    const given = await tx.row<Rating>('select stars, comment from ratings where order_id = $1', [
      order.id,
    ]);
    if (given?.stars === stars && given.comment === comment) {
      return;
    }
    if (given) {
      throw new Refusal('already_rated');
    }
    await applyMove(turn, 'customer', 'rate');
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
