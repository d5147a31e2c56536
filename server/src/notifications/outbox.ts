import type { NoticeKind, Role } from '@huacal/contract';
import type { OperatorContext } from '../core/context';
import type { Transaction } from '../core/database';
import { daysAfter, minutesAfter, secondsAfter } from '../core/time';
import type { CauseData } from './causeWording';
import { policyOf } from './policy';
import { sendPushes } from './pushes';
import { queueText } from './texts';
import { formatSmsBody, wordNotice, type StoredNotice } from './wording';

export interface NewNotification extends CauseData {
  userId: string;
  role: Role;
  kind: NoticeKind;
  order?: { id: string; code: string };
  minutes?: number;
  amountCents?: number;
}

/** Tells people of a change if, and only if, `tx` commits. Their notification settings apply. */
export async function queueNotification(
  ctx: OperatorContext,
  tx: Transaction,
  ...notifications: NewNotification[]
): Promise<void> {
  if (notifications.length === 0) {
    return;
  }
  const now = ctx.clock.now();
  const wanted = notifications.map(({ userId, role, kind, order, ...data }, place) => {
    const { setting, lifeMinutes, matters } = policyOf({ kind, role });
    return {
      place,
      user_id: userId,
      role,
      kind,
      setting,
      order_id: order?.id,
      facts: { code: order?.code, ...data },
      expires_at: minutesAfter(now, lifeMinutes),
      text_due_at: matters && secondsAfter(now, ctx.rules.smsFallbackSeconds),
    };
  });
  const queued = await tx.rows<StoredNotice & { userId: string; hasPush: boolean }>(
    `insert into notices
       (user_id, role, kind, order_id, facts, expires_at, text_due_at, unseen_by, push_to, push_due_at)
     select w.user_id, w.role, w.kind, w.order_id, w.facts, w.expires_at, w.text_due_at,
       coalesce(phones.signed_in, '{}'), coalesce(phones.with_push, '{}'),
       case when phones.with_push is not null then $2::timestamptz end
     from jsonb_to_recordset($1) as w (place int, user_id uuid, role text, kind text, setting text,
       order_id uuid, facts jsonb, expires_at timestamptz, text_due_at timestamptz)
     cross join lateral (
       select array_agg(s.id) as signed_in, array_agg(s.id) filter (
         where (select true from push_tokens where sign_in_id = s.id)) as with_push
       from sign_ins s where s.user_id = w.user_id
     ) phones
     where (
       select deletion_requested_at is null and case w.setting
         when 'orderUpdates' then notify_order_updates
         when 'chat' then notify_chat
         when 'offers' then notify_offers
         else true end
       from users where id = w.user_id)
     order by w.place
     returning id, user_id, role, kind, order_id, facts, push_due_at is not null as has_push,
       (select language from users where users.id = user_id)`,
    [JSON.stringify(wanted), now],
  );
  for (const notification of queued) {
    const { alwaysSms, lifeMinutes } = policyOf(notification);
    if (alwaysSms) {
      await queueText(ctx, tx, {
        userId: notification.userId,
        body: formatSmsBody(notification),
        expiresAt: minutesAfter(now, lifeMinutes),
      });
    }
  }
  tx.afterCommit(() => {
    queued.forEach(notice => ctx.events.publish([notice.userId], 'notice', wordNotice(notice)));
    // A progress update waits for the job's next run, by which time an open app has acknowledged it.
    if (queued.some(notice => notice.hasPush && policyOf(notice).setting !== 'orderUpdates')) {
      ctx.wake(sendPushes.name);
    }
  });
}

/** Sent whole, whatever its length, and retried for a day. No budget holds it back. */
export const textOperator = (ctx: OperatorContext, tx: Transaction, text: string): Promise<void> =>
  queueText(ctx, tx, { userId: null, body: text, expiresAt: daysAfter(ctx.clock.now(), 1) });
