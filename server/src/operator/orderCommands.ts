import { formatLine, isOpenReturn } from '@huacal/contract';
import type { Command } from 'commander';
import type { Sql } from '../core/database';
import { cancelAsOperator, historyOf, reassignOrder } from '../fulfillment/operator';
import { reverseDelivery } from '../fulfillment/reversal';
import { readOrder } from '../orders/read';
import {
  findProblem,
  listOpenProblems,
  problemsOf,
  settleProblem,
  type Problem,
} from '../problems/settle';
import { findReturn } from '../returns/returns';
import type { CommandActions } from './actions';
import { orderCodeArgument, parseWholeNumber, reasonArgument } from './arguments';
import { OperatorError } from './errors';
import { findOrderId, requireUndeleted } from './lookups';
import { createReferenceParser, REFERENCE_HELP } from './references';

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
  driverId,
  reporterRole,
  reason,
  note,
  amountCents,
  openedAt,
  resolution,
}: Problem) => ({
  id,
  kind,
  about: orderCode ?? handoverId ?? driverId,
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
    subtotalCents: order.subtotalCents,
    deliveryFeeCents: order.deliveryFeeCents,
    tipCents: order.tipCents,
    commissionCents: order.commissionCents,
    cashCollectedCents: order.cashCollectedCents,
    fulfillment: order.fulfillment,
    address: order.addressSnapshot?.text ?? null,
    ...(await sql.one<object>('select delivered_meters_from_pin from orders where id = $1', [
      orderId,
    ])),
    reason: order.rejectReason ?? order.cancelReason ?? order.cancelCause,
    people: await sql.rows<object>(
      `select role, id as user_id, name, phone
       from (
         values ('customer', $1::uuid), ('driver', $2) union all select 'store', unnest($3::uuid[])
       ) party (role, id) join users using (id)
       order by role`,
      [order.customerId, order.driverId, order.storeMemberIds],
    ),
    items: order.items.map(item => ({
      qty: item.qty,
      name: item.grams ? formatLine(item) : item.nameSnapshot,
      section: item.sectionName,
      unitPriceCents: item.unitPriceCents,
      note: item.note,
      orderedAs: item.original && formatLine(item.original),
    })),
    history: await historyOf(sql, orderId),
    payments: await sql.rows<object>(
      `select 'hold' as kind, provider_ref, amount_cents, state, created_at from payment_records where order_id = $1
       union all
       select 'refund', provider_ref, amount_cents, state, created_at from refunds where order_id = $1
       order by created_at`,
      [orderId],
    ),
    // Two halves, because deliveries and the operator's entries have an index each.
    ledger: await sql.rows<object>(
      `select at, kind, party, account, cents as amount_cents, note from (
         select * from ledger_entries where order_id = $1 and kind in ('delivery', 'capture_failed')
         union all
         select * from ledger_entries
         where order_id = $1 and kind not in ('delivery', 'capture_failed', 'handover')
       ) entry join ledger_lines on entry_id = id order by id, party, account`,
      [orderId],
    ),
    problems: (await problemsOf(sql, orderId)).map(problemRow),
  };
}

const RETURN_PROBLEM_KINDS: Problem['kind'][] = [
  'return_disputed',
  'return_unanswered',
  'late_delivery',
];

/** Closing such a problem alone would leave a store or driver waiting for ever. */
async function requireNoPendingRuling(sql: Sql, { kind, orderId, orderCode }: Problem) {
  if (kind === 'food_undecided') {
    throw new OperatorError(
      `Say who bears the food: settle-food ${orderCode} --bearer PARTY --reason TEXT`,
    );
  }
  const orderReturn =
    orderId && RETURN_PROBLEM_KINDS.includes(kind) && (await findReturn(sql, orderId));
  if (orderReturn && isOpenReturn(orderReturn)) {
    const alternative =
      kind === 'late_delivery' ? `, or book-delivery ${orderCode} --reason TEXT` : '';
    throw new OperatorError(
      `Say where the goods are: settle-return ${orderCode} --outcome received|lost --reason TEXT${alternative}`,
    );
  }
}

async function requireSettleable(sql: Sql, number: number): Promise<void> {
  const problem = await findProblem(sql, number);
  if (!problem) {
    throw new OperatorError(`No problem has the number ${number}.`);
  }
  if (problem.settledAt) {
    throw new OperatorError(`Problem ${number} is settled already: ${problem.resolution}`);
  }
  await requireNoPendingRuling(sql, problem);
  // Closing the problem alone would leave the cash in doubt, with nothing to recall it.
  if (problem.handoverId) {
    throw new OperatorError(
      `Say how much reached the store: settle-handover ${problem.handoverId} --received PESOS`,
    );
  }
}

export function addOrderCommands(program: Command, actions: CommandActions): void {
  const onOrder = (name: string, description: string) =>
    program
      .command(name)
      .description(description)
      .argument('<order-code>', 'such as K7M4QD', orderCodeArgument);

  program
    .command('orders')
    .description('list the orders under way')
    .action(
      actions.report(ctx =>
        ctx.db.rows<object>(`${SUMMARIES} where o.closed_at is null order by o.created_at`),
      ),
    );

  onOrder('order', 'show an order with its people, history, payments and problems').action(
    actions.report(async ({ db }, code: string) => storyOf(db, await findOrderId(db, code))),
  );

  onOrder('cancel', 'cancel an order at any step, or reverse a false Delivered')
    .requiredOption('--reason <text>', 'why; everyone on the order reads it', reasonArgument)
    .action(
      actions.change(async (ctx, tx, code: string, { reason }: { reason: string }) => {
        const orderId = await findOrderId(tx, code);
        const question = `${code} is marked delivered. Reverse the delivery and its money for good?`;
        // An order that is delivered after this read is refused, and so never reversed unasked.
        if ((await readOrder(tx, orderId)).status !== 'delivered') {
          await cancelAsOperator(ctx, tx, orderId, reason);
        } else if (await actions.confirm(question)) {
          await reverseDelivery(ctx, tx, orderId, reason);
        } else {
          throw new OperatorError(
            'Nothing was changed. A real delivery is put right with `refund`.',
          );
        }
        return summaryOf(tx, orderId);
      }),
    );

  onOrder('reassign', 'give an order to another driver, or put it back on offer')
    .argument('[driver]', REFERENCE_HELP, createReferenceParser('driver'))
    .action(
      actions.change(async (ctx, tx, code: string, driverId: string | undefined) => {
        const orderId = await findOrderId(tx, code);
        if (driverId) {
          await requireUndeleted(tx, driverId, 'driver');
        }
        await reassignOrder(ctx, tx, orderId, driverId ?? null);
        return summaryOf(tx, orderId);
      }),
    );

  program
    .command('problems')
    .description('list the open problems')
    .action(actions.report(async ctx => (await listOpenProblems(ctx.db)).map(problemRow)));

  program
    .command('settle-problem')
    .description('close a problem, and tell the people whom it concerns')
    .argument('<number>', 'as in `problems`', parseWholeNumber)
    .requiredOption('--note <text>', 'your answer; they read it', reasonArgument)
    .action(
      actions.change(async (ctx, tx, problemId: number, { note }: { note: string }) => {
        await requireSettleable(tx, problemId);
        return problemRow(await settleProblem(ctx, tx, problemId, note));
      }),
    );
}
