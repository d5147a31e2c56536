/**
 * A nullable column that can hold personal data. Its SQL conditions may use:
 * - `deleted_user_id`, and `deleted_store_id` for the store that they own;
 * - `placed_order_ids`, their orders as a customer;
 * - `related_order_ids`, the orders in which they took part in any role.
 *
 * Each condition must be served by an index, so that a deletion never scans the town's history.
 */
export interface PersonalColumn {
  table: string;
  column: string;
  /** The column that references the row's order. A row of an open order is left until it closes. */
  orderColumn?: string;
  /** Selects what the person wrote or provided. The value becomes null. */
  eraseWhere?: string;
  /** Selects what others wrote. The person's full name, number and e-mail become an ellipsis. */
  redactWhere?: string;
}

const IS_ON_PLACED_ORDER = 'order_id = any (placed_order_ids)';
const IS_ON_RELATED_ORDER = 'order_id = any (related_order_ids)';

/** For a text about anyone. `column` needs a trigram index on `compact_text(column)`. */
const containsMention = (column: string) => `compact_text(${column}) like any (mention_filters)`;

/** Every column that a deletion scrubs, outside the rows of the account itself. */
export const PERSONAL_COLUMNS: PersonalColumn[] = [
  {
    table: 'messages',
    column: 'body',
    orderColumn: 'order_id',
    eraseWhere: 'sender_id = deleted_user_id',
    redactWhere: IS_ON_RELATED_ORDER,
  },
  {
    table: 'order_items',
    column: 'note',
    orderColumn: 'order_id',
    eraseWhere: IS_ON_PLACED_ORDER,
    redactWhere: IS_ON_RELATED_ORDER,
  },
  {
    table: 'ratings',
    column: 'comment',
    orderColumn: 'order_id',
    eraseWhere: IS_ON_PLACED_ORDER,
    redactWhere: IS_ON_RELATED_ORDER,
  },
  {
    table: 'payment_records',
    column: 'raw',
    orderColumn: 'order_id',
    eraseWhere: 'customer_id = deleted_user_id and order_id is not null',
  },
  {
    table: 'problems',
    column: 'note',
    orderColumn: 'order_id',
    eraseWhere: 'reporter_id = deleted_user_id',
    redactWhere: `${IS_ON_RELATED_ORDER} or handover_id = any (array(
      select id from handovers where driver_id = deleted_user_id or store_id = deleted_store_id))`,
  },
  {
    table: 'orders',
    column: 'reject_reason',
    orderColumn: 'id',
    eraseWhere: 'store_id = deleted_store_id',
    redactWhere: 'id = any (related_order_ids)',
  },
  {
    table: 'order_history',
    column: 'note',
    orderColumn: 'order_id',
    redactWhere: IS_ON_RELATED_ORDER,
  },
  {
    table: 'handovers',
    column: 'note',
    eraseWhere: 'store_id = deleted_store_id',
    redactWhere: 'driver_id = deleted_user_id',
  },

  // The operator's reasons and notes.
  {
    table: 'orders',
    column: 'cancel_reason',
    orderColumn: 'id',
    redactWhere: containsMention('cancel_reason'),
  },
  {
    table: 'problems',
    column: 'resolution',
    orderColumn: 'order_id',
    redactWhere: containsMention('resolution'),
  },
  { table: 'handovers', column: 'ruling', redactWhere: containsMention('ruling') },
  { table: 'refunds', column: 'reason', redactWhere: containsMention('reason') },
  { table: 'ledger_entries', column: 'note', redactWhere: containsMention('note') },
  // These two tables do not grow with the number of orders.
  { table: 'stores', column: 'approval_reason', redactWhere: 'true' },
  { table: 'drivers', column: 'approval_reason', redactWhere: 'true' },
];

/** The options of operator commands that hold free text, as keys of `operator_actions.arguments`. */
export const AUDIT_TEXT_KEYS = ['reason', 'note', 'answer'];
