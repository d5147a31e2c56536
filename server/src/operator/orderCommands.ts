import { InvalidArgumentError, type Command } from 'commander';
import type { Sql } from '../core/database';
import { cancelAsOperator, historyOf, orderIdOf, reassignOrder } from '../orders/admin';
import { readOrder } from '../orders/read';
import { listOpenProblems, problemsOf, settleProblem, type Problem } from '../problems/desk';
import { idArgument, orderCodeArgument, reasonArgument } from './arguments';
import type { Desk } from './desk';

const SUMMARIES = `
  select o.code, o.status, s.name as store, d.name as driver, o.payment_method as method,
    o.payment_status as payment, o.total_cents, o.created_at as placed_at
  from orders o join stores s on s.id = o.store_id left join users d on d.id = o.driver_id`;

const summaryOf = (sql: Sql, orderId: string) =>
  sql.one<object>(`${SUMMARIES} where o.id = $1`, [orderId]);

const problemRow = ({
  id,
  kind,
  orderCode,
  handoverId,
  reporterRole,
  reason,
  note,
  amountCents,
  openedAt,
  resolution,
}: Problem) => ({
  id,
  kind,
  about: orderCode ?? handoverId,
  reportedBy: reporterRole,
  reason,
  note,
  amountCents,
  openedAt,
  resolution,
});

async function storyOf(sql: Sql, orderId: string) {
  const order = await readOrder(sql, orderId);
  return {
    ...(await summaryOf(sql, orderId)),
    deliveryFeeCents: order.deliveryFeeCents,
    tipCents: order.tipCents,
    commissionCents: order.commissionCents,
    cashCollectedCents: order.cashCollectedCents,
    address: order.addressSnapshot?.text ?? null,
    reason: order.rejectReason ?? order.cancelReason ?? order.cancelCause,
    people: await sql.rows<object>(
      `select role, id as user_id, name, phone
       from unnest('{customer,store,driver}'::text[], $1::uuid[]) as party (role, id) join users using (id)`,
      [[order.customerId, order.ownerId, order.driverId]],
    ),
    items: order.items.map(({ qty, nameSnapshot, unitPriceCents, note }) => ({
      qty,
      name: nameSnapshot,
      unitPriceCents,
      note,
    })),
    history: await historyOf(sql, orderId),
    gateway: await sql.rows<object>(
      `select 'hold' as kind, provider_ref, amount_cents, state, created_at from payment_records where order_id = $1
       union all
       select 'refund', provider_ref, amount_cents, state, created_at from refunds where order_id = $1
       order by created_at`,
      [orderId],
    ),
    problems: (await problemsOf(sql, orderId)).map(problemRow),
  };
}

function problemNumber(typed: string): number {
  const [, digits] = /^\s*#?(\d{1,15})\s*$/.exec(typed) ?? [];
  if (!digits) {
    throw new InvalidArgumentError("That is not a problem's number.");
  }
  return Number(digits);
}

export function addOrderCommands(program: Command, desk: Desk): void {
  const onOrder = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument('<order-code>', 'such as K7M4QD', orderCodeArgument);

  program
    .command('orders')
    .description('list the orders under way')
    .action(
      desk.report(ctx =>
        ctx.db.rows<object>(`${SUMMARIES} where o.closed_at is null order by o.created_at`),
      ),
    );

  onOrder('order', 'show an order with its people, history, payments and problems').action(
    desk.report(async ({ db }, code: string) => storyOf(db, await orderIdOf(db, code))),
  );

  onOrder('cancel', 'cancel an order at any step; a delivered one takes `refund`')
    .requiredOption('--reason <text>', 'why; everyone on the order reads it', reasonArgument)
    .action(
      desk.change(async (ctx, code: string, { reason }: { reason: string }) => {
        const orderId = await orderIdOf(ctx.db, code);
        await ctx.db.transaction(tx => cancelAsOperator(ctx, tx, orderId, reason));
        return summaryOf(ctx.db, orderId);
      }),
    );

  onOrder('reassign', 'give an order to another driver, or put it back on offer')
    .argument('[user-id]', 'the driver, as in `find`', idArgument)
    .action(
      desk.change(async (ctx, code: string, driverId: string | undefined) => {
        const orderId = await orderIdOf(ctx.db, code);
        await ctx.db.transaction(tx => reassignOrder(ctx, tx, orderId, driverId ?? null));
        return summaryOf(ctx.db, orderId);
      }),
    );

  program
    .command('problems')
    .description('list the open problems')
    .action(desk.report(async ctx => (await listOpenProblems(ctx.db)).map(problemRow)));

  program
    .command('settle-problem')
    .description('close a problem, and tell whoever reported it')
    .argument('<number>', 'as in `problems`', problemNumber)
    .requiredOption('--note <text>', 'what was done', reasonArgument)
    .action(
      desk.change(async (ctx, problemId: number, { note }: { note: string }) =>
        problemRow(await ctx.db.transaction(tx => settleProblem(ctx, tx, problemId, note))),
      ),
    );
}
