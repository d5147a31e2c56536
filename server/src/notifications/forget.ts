import type { Sql } from '../core/database';
import type { Job } from '../core/module';
import { daysAfter } from '../core/time';

const PRUNED_AT_ONCE = 20_000;

/** For a person's deletion. Their push tokens go with their sign-ins. */
export async function forgetNotices(sql: Sql, userId: string): Promise<void> {
  await sql.run('delete from notices where user_id = $1', [userId]);
}

export const pruneNotices: Job = {
  name: 'pruneNotices',
  everySeconds: 60,
  async run({ db, clock }) {
    await db.run(
      `delete from notices where id = any (array(
         select id from notices where expires_at <= $1
         order by expires_at limit $2 for update skip locked))`,
      [clock.now(), PRUNED_AT_ONCE],
    );
    await db.run('delete from texts where created_at <= $1', [daysAfter(clock.now(), -1)]);
  },
};
