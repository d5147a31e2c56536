import { cancelAsOperator } from '@huacal/server/fulfillment/operator';

/** Leaves `server` with no open order, no online driver and no cached forecast. */
export async function resetDispatch(server) {
  const { db } = server.ctx;
  await db.run('update drivers set online = false');
  for (const { id } of await db.rows('select id from orders where closed_at is null')) {
    await db.transaction(tx => cancelAsOperator(server.ctx, tx, id, 'Test'));
  }
  await server.advance(5);
}

export async function countNotifications(server, user, kind) {
  return server.ctx.db.run('select from notices where user_id = $1 and kind = $2', [user.id, kind]);
}
