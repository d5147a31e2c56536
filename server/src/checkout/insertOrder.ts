import { randomInt } from 'node:crypto';
import {
  commissionOf,
  type AddressSnapshot,
  type Bill,
  type Fulfillment,
  type PaymentMethod,
} from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { minutesAfter } from '../core/time';
import type { Line } from './quote';

interface NewOrder {
  customerId: string;
  isNewCustomer: boolean;
  storeId: string;
  idempotencyKey: string;
  requestHash: string;
  fulfillment: Fulfillment;
  /** This and `distanceMeters` are null for pickup. */
  address: AddressSnapshot | null;
  distanceMeters: number | null;
  lines: Line[];
  bill: Bill;
  paymentMethod: PaymentMethod;
  payWithCents: number | null;
}

// Codes are read aloud across a counter, so there is no 0, O, 1, I or L.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const generateOrderCode = () =>
  Array.from({ length: 6 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');

/** Inserts a validated `order` with its lines and first history row. Returns its id. */
export async function insertOrder(ctx: Context, tx: Transaction, order: NewOrder): Promise<string> {
  const { address, lines, bill, paymentMethod } = order;
  const { commissionBasisPoints, storeAnswerMinutes } = ctx.rules;
  const now = ctx.clock.now();
  const columns = {
    code: generateOrderCode(),
    customer_id: order.customerId,
    is_new_customer: order.isNewCustomer,
    idempotency_key: order.idempotencyKey,
    request_hash: order.requestHash,
    fulfillment: order.fulfillment,
    address_snapshot: address,
    area: address && ctx.town.areaName(address),
    distance_meters: order.distanceMeters ?? 0,
    status: 'placed',
    payment_method: paymentMethod,
    payment_status: paymentMethod === 'cash' ? 'cash_due' : 'authorized',
    cash_pay_with_cents: order.payWithCents,
    subtotal_cents: bill.subtotalCents,
    delivery_fee_cents: bill.deliveryFeeCents,
    tip_cents: bill.tipCents,
    total_cents: bill.totalCents,
    driver_payout_cents: bill.driverPayoutCents,
    commission_basis_points: commissionBasisPoints,
    commission_cents: commissionOf(bill.subtotalCents, commissionBasisPoints),
    created_at: now,
    answer_by: minutesAfter(now, storeAnswerMinutes),
  };
  const columnNames = Object.keys(columns);
  const inserted = await tx.row<{ id: string }>(
    `with placed as (
       insert into orders
         (store_id, store_name, store_address_text, store_lat, store_lng, ${columnNames.join()})
       select id, name, address_text, lat, lng,
         ${columnNames.map((_, index) => `$${index + 3}`).join()}
       from stores where id = $2
       on conflict (code) do nothing
       returning id, created_at
     ), items as (
       insert into order_items
         (order_id, position, product_id, name_snapshot, unit_price_cents, qty, note, options,
          section_name, grams, kilo_price_cents)
       select id, line.* from placed, jsonb_to_recordset($1) as line (
         position int, "productId" uuid, name text, "unitPriceCents" int, qty int, note text,
         options jsonb, "sectionName" text, grams int, "kiloPriceCents" int
       )
     ), recorded as (
       insert into order_history (order_id, at, move, status, actor)
       select id, created_at, 'place', 'placed', 'customer' from placed
     )
     select id from placed`,
    [
      JSON.stringify(lines.map((line, position) => ({ ...line, position }))),
      order.storeId,
      ...Object.values(columns),
    ],
  );
  // With a million orders, about one code in 900 collides and is retried.
  return inserted?.id ?? insertOrder(ctx, tx, order);
}
