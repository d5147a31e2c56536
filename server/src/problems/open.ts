import { formatPesos, type ProblemReason } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { minutesAfter } from '../core/time';
import { textOperator } from '../notifications/outbox';
import { markOrderChanged } from '../orders/publish';
import { notifyOfProblem } from './notify';

/** How the operator's text names each kind. */
export const PROBLEM_TITLES = {
  reported: 'alguien reportó un problema',
  preparing_too_long: 'cancelado, la tienda nunca lo marcó listo',
  no_driver: 'cancelado, ningún repartidor lo tomó',
  nobody_at_door: 'cancelado, nadie abrió la puerta',
  cannot_prepare: 'cancelado, la tienda no pudo prepararlo',
  customer_gave_up: 'el cliente canceló por falta de repartidor',
  store_gave_up: 'la tienda canceló por falta de repartidor',
  customer_withdrew: 'el cliente canceló tras los cambios de la tienda',
  refused_to_pay: 'cancelado, no quisieron pagar',
  not_collected: 'cancelado, el cliente no lo recogió',
  return_disputed: 'la tienda no reconoce la devolución',
  return_unanswered: 'la tienda no ha confirmado la devolución',
  food_undecided: 'falta decidir quién paga la comida',
  late_delivery: 'se marcó entregado después de cancelarse',
  not_picked_up: 'está listo y su repartidor no lo recoge',
  late_on_road: 'sigue en camino mucho después de su hora',
  cash_overdue: 'un repartidor lleva días sin entregar efectivo',
  cash_short: 'faltó efectivo',
  capture_failed: 'no se pudo cobrar la tarjeta',
  void_failed: 'no se pudo liberar el cargo a la tarjeta',
  refund_failed: 'no se pudo hacer el reembolso',
  handover_disputed: 'una tienda no reconoce una entrega de efectivo',
  handover_unanswered: 'una tienda no ha confirmado una entrega de efectivo',
};
export type ProblemKind = keyof typeof PROBLEM_TITLES;

export interface NewProblem {
  kind: ProblemKind;
  orderId?: string | null;
  handoverId?: string;
  paymentId?: string;
  refundId?: string;
  /** For a problem that is about a driver, and no order. */
  driverId?: string;
  /** Whoever typed the note, so that it goes when their data is deleted. */
  reporterId?: string;
  reason?: ProblemReason;
  note?: string | null;
  amountCents?: number;
}

/**
 * Puts a problem before the operator, by SMS too: at once, or in the next digest when they have had
 * `operatorTextsPerHour` messages. False when the very same problem is already open.
 */
export async function openProblem(
  ctx: OperatorContext,
  tx: Transaction,
  problem: NewProblem,
): Promise<boolean> {
  const { kind, orderId, handoverId, paymentId, refundId, reporterId, reason, note, amountCents } =
    problem;
  const now = ctx.clock.now();
  const opened = await tx.row<{ id: number; code: string | null; awaitsDigest: boolean }>(
    `insert into problems
       (kind, order_id, handover_id, reporter_id, reason, note, amount_cents, opened_at,
        payment_id, refund_id, driver_id, awaits_digest, reporter_role)
     select $1::text, $2::uuid, $3::uuid, $4::uuid, $5::text, $6::text, $7::int, $8,
       $9::uuid, $10::uuid, $11::uuid,
       (select count(*) >= $13 from texts where user_id is null and created_at > $12),
       case when $4 = (select customer_id from orders where id = $2) then 'customer'
         when exists (select from store_members where user_id = $4) then 'store'
         when $4 is not null then 'driver' end
     where not exists (
       select from problems where settled_at is null and kind = $1
         and (order_id, handover_id, reporter_id, reason, note, amount_cents, payment_id, refund_id,
           driver_id) is not distinct from ($2, $3, $4, $5, $6, $7, $9, $10, $11)
     )
     returning id, awaits_digest, (select code from orders where id = $2)`,
    [
      kind,
      orderId,
      handoverId,
      reporterId,
      reason,
      note,
      amountCents,
      now,
      paymentId,
      refundId,
      problem.driverId,
      minutesAfter(now, -60),
      ctx.rules.operatorTextsPerHour,
    ],
  );
  if (!opened) {
    return false;
  }
  // The note stays out of the text: a person's words must not outlive their deletion.
  const subject = opened.code ? `, pedido ${opened.code}` : '';
  const amount = amountCents === undefined ? '' : ` (${formatPesos(amountCents)})`;
  if (!opened.awaitsDigest) {
    await textOperator(
      ctx,
      tx,
      `Problema ${opened.id}${subject}: ${PROBLEM_TITLES[kind]}${amount}.`,
    );
  }
  if (orderId) {
    await markOrderChanged(ctx, tx, orderId);
  }
  // The other kinds accompany a transition or a payment result, which has its own notification.
  if (orderId && (kind === 'reported' || kind === 'cash_short')) {
    await notifyOfProblem(ctx, tx, 'problem_reported', { id: opened.id, orderId });
  }
  return true;
}
