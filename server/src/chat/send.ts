import { randomUUID } from 'node:crypto';
import { limits, type Message } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import type { Caller } from '../core/module';
import { stopDoorTimer } from '../fulfillment/door';
import { queueNotification } from '../notifications/outbox';
import { enterThread, messagesFrom } from './thread';

export async function sendMessage(
  ctx: Context,
  tx: Transaction,
  caller: Caller,
  orderId: string,
  { id = randomUUID(), body }: { id?: string; body: string },
): Promise<Message> {
  // The lock gives each message its place, and holds off a closing or a change of driver.
  await tx.run('select from orders where id = $1 for no key update', [orderId]);
  const { order, members, me } = await enterThread(tx, orderId, caller.userId);
  const thread = await tx.one<{ length: number; mine: number; repeatOf: number | null }>(
    `select count(*) as length, count(*) filter (where sender_id = $2) as mine,
       min(position) filter (where sender_id = $2 and id = $3) as repeat_of
     from messages where order_id = $1`,
    [orderId, me.userId, id],
  );
  const messageAt = async (position: number) =>
    requireFound((await messagesFrom(tx, orderId, position))[0]);

  // Before the refusals: a message whose answer was lost did arrive, even if the order has closed.
  if (thread.repeatOf) {
    return messageAt(thread.repeatOf);
  }
  if (order.isClosed) {
    throw new DomainError('chat_closed');
  }
  if (thread.mine >= limits.messagesPerOrder) {
    throw new DomainError('too_many_messages', { limit: limits.messagesPerOrder });
  }
  const isStored = await tx.run(
    `insert into messages (id, order_id, position, sender_id, sender_role, body, sent_at)
     values ($1, $2, $3, $4, $5, $6, $7) on conflict (id) do nothing`,
    [id, orderId, thread.length + 1, me.userId, me.role, body, ctx.clock.now()],
  );
  if (!isStored) {
    throw new DomainError('message_id_taken');
  }

  const message = await messageAt(thread.length + 1);
  const userIds = members.map(member => member.userId);
  tx.afterCommit(() => ctx.events.publish(userIds, 'chat:message', message));
  const others = members.filter(member => member.role !== me.role);
  await queueNotification(
    ctx,
    tx,
    ...others.map(member => ({ ...member, kind: 'chat_message' as const, order })),
  );
  await stopDoorTimer(ctx, tx, orderId, me.userId);
  return message;
}
