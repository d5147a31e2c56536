import { randomUUID } from 'node:crypto';
import { deleteAccount } from '@huacal/server/accounts/deletion';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { act, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

const HISTORY_SIZE = 5000;

let server, fixture;

/** Copies `order` many times, each with text in the columns that a deletion searches. */
async function seedHistory({ db }, order) {
  await db.run(
    `insert into orders
     select copy.* from orders o, generate_series(1, $2::int) n, jsonb_populate_record(o,
       jsonb_build_object('id', gen_random_uuid(), 'code', lpad(n::text, 6, '0'),
         'idempotency_key', n, 'cancel_reason', 'Sin luz ' || n)) copy
     where o.id = $1`,
    [order.id, HISTORY_SIZE],
  );
  for (const statement of [
    `insert into messages (id, order_id, position, sender_id, sender_role, body, sent_at)
     select gen_random_uuid(), id, 1, customer_id, 'customer', cancel_reason, created_at`,
    `insert into order_history (order_id, at, move, actor, note)
     select id, created_at, 'abort', 'admin', cancel_reason`,
    `insert into problems (kind, order_id, reporter_id, note, opened_at, settled_at, resolution)
     select 'reported', id, customer_id, cancel_reason, created_at, created_at, cancel_reason`,
    `insert into ledger_entries (kind, at, day, order_id, note)
     select 'adjustment', created_at, created_at, id, cancel_reason`,
    `insert into refunds (provider_ref, order_id, amount_cents, bearer, reason, state, created_at)
     select code, id, 1, 'platform', cancel_reason, 'paid', created_at`,
    `insert into operator_actions (at, operator, command, arguments)
     select created_at, 'ana', 'cancel', jsonb_build_object('reason', cancel_reason)`,
  ]) {
    await db.run(`${statement} from orders where cancel_reason is not null`);
  }
  await db.run('vacuum analyze');
}

beforeAll(async () => {
  server = await startTestServer();
  const other = await orderAt(server, 'placed');
  await act(other.customer, 'cancelOrder', other.order);
  fixture = await orderAt(server, 'claimed');
  await act(fixture.customer, 'sendMessage', fixture.order, { id: randomUUID(), body: 'Hola' });
  await act(fixture.driver, 'pickUpOrder', fixture.order);
  await act(fixture.driver, 'deliverOrder', fixture.order, {
    cashCollectedCents: fixture.order.totalCents,
  });
  await seedHistory(server.ctx, other.order);
});
afterAll(() => server.close());

const listRowsRead = tx =>
  tx.rows(
    `select relname, seq_tup_read + coalesce(idx_tup_fetch, 0) as row_count
     from pg_stat_xact_user_tables order by relname`,
  );

test.each(['customer', 'driver', 'owner'])(
  "deleting the %s does not read other people's history",
  async role => {
    const scannedTables = await server.ctx.db.transaction(async tx => {
      const before = await listRowsRead(tx);
      await deleteAccount(server.ctx, tx, fixture[role].id, { acceptOpenBalance: true });
      const after = await listRowsRead(tx);
      return after.filter(
        ({ rowCount }, index) => rowCount - before[index].rowCount > HISTORY_SIZE / 10,
      );
    });
    expect(scannedTables).toEqual([]);
  },
);
