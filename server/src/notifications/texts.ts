import type { Context, OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import type { Job } from '../core/module';
import { BATCH, inBatches, leaseEnd, nextTry } from './retries';

interface NewText {
  /** Null for the operator. */
  userId: string | null;
  body: string;
  expiresAt: Date;
}

interface DueText extends NewText {
  id: number;
  phone: string | null;
  attempts: number;
}

export async function queueText(
  ctx: OperatorContext,
  tx: Transaction,
  text: NewText,
): Promise<void> {
  await tx.run(
    'insert into texts (user_id, body, expires_at, created_at, due_at) values ($1, $2, $3, $4, $4)',
    [text.userId, text.body, text.expiresAt, ctx.clock.now()],
  );
  tx.afterCommit(() => ctx.wake(sendTexts.name));
}

async function send(ctx: Context, { id, userId, phone, body, expiresAt, attempts }: DueText) {
  const to = userId ? phone : ctx.operator.phone;
  const validMinutes = Math.ceil((expiresAt.getTime() - ctx.clock.now().getTime()) / 60_000);
  try {
    if (to && validMinutes > 0) {
      await ctx.gateways.sms.send({ to, text: body, validMinutes });
    }
  } catch (err) {
    ctx.log.warn({ err, textId: id }, 'an SMS failed and will be retried');
    const retryAt = nextTry(ctx.clock.now(), attempts);
    await ctx.db.run('update texts set due_at = $2 where id = $1 and body is not null', [
      id,
      retryAt,
    ]);
    return;
  }
  await ctx.db.run('update texts set due_at = null, body = null where id = $1', [id]);
}

async function sendBatch(ctx: Context): Promise<number> {
  const now = ctx.clock.now();
  const batch = await ctx.db.rows<DueText>(
    `update texts set due_at = $2, attempts = attempts + 1
     where id = any (array(
       select id from texts where due_at <= $1 order by due_at limit $3 for update skip locked))
     returning id, user_id, body, expires_at, attempts,
       (select phone from users where users.id = user_id)`,
    [now, leaseEnd(now), BATCH],
  );
  await Promise.all(batch.map(text => send(ctx, text)));
  return batch.length;
}

export const sendTexts: Job = { name: 'texts', run: ctx => inBatches(() => sendBatch(ctx)) };
