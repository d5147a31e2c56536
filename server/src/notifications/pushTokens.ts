import type { ParsedRequestOf } from '@huacal/contract';
import type { Transaction } from '../core/database';
import type { Caller } from '../core/module';

export async function setPushToken(
  tx: Transaction,
  { userId, signInId }: Caller,
  { token, appBuild }: ParsedRequestOf<'setPushToken'>['body'],
) {
  // Every release of the app makes this request at each launch, even with notifications refused.
  await tx.run('update users set uses_v1_app = $2 where id = $1 and uses_v1_app <> $2', [
    userId,
    appBuild === undefined,
  ]);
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
