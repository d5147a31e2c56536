import type { Transaction } from '../core/database';

export async function setPushToken(tx: Transaction, signInId: string, token: string | null) {
  // A phone that signed out with no signal may still hold the token under its last account.
  await tx.run('delete from push_tokens where sign_in_id = $1 or token = $2', [signInId, token]);
  if (token) {
    await tx.run(
      `insert into push_tokens (sign_in_id, token)
         select id, $2 from sign_ins where id = $1 for key share
         on conflict do nothing`,
      [signInId, token],
    );
  }
}
