import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { addAddress, deleteAddress, listAddresses } from './addresses';
import { forgetOldCodes, sendCode, spendCode } from './codes';
import { readIdentity, saveIdentity } from './identity';
import { lockUser } from './lockUser';
import { readUser, updateUser } from './profile';
import { endIdleSignIns, endSignIn, refreshSignIn, startSignIn } from './sessions';

export const users = {
  handlers: {
    requestCode: (ctx, { body, networkAddress, language }) =>
      sendCode(ctx, { ...body, networkAddress, language }),
    verifyCode: async (ctx, { body, language }) =>
      startSignIn(ctx, { phone: await spendCode(ctx, body), language, deviceKey: body.deviceKey }),
    refreshTokens: (ctx, { body }) => refreshSignIn(ctx, body.refreshToken),
    signOut: (ctx, { body }) => endSignIn(ctx, body.refreshToken),

    getMe: ({ db }, { caller }) => readUser(db, caller.userId),
    async updateMe({ db, events, clock }, { caller, body }) {
      await updateUser(db, caller.userId, body, clock.now());
      events.publish([caller.userId], 'account:changed', {});
      return readUser(db, caller.userId);
    },

    getIdentity: (ctx, { caller }) => readIdentity(ctx.db, caller.userId),
    updateIdentity: inTransaction(async (ctx, tx, { caller, body }) => {
      await lockUser(tx, caller.userId);
      await saveIdentity(ctx, tx, caller.userId, body);
      tx.afterCommit(() => ctx.events.publish([caller.userId], 'account:changed', {}));
      return readIdentity(tx, caller.userId);
    }),
    listAddresses: async ({ db }, { caller }) => ({
      items: await listAddresses(db, caller.userId),
    }),
    addAddress: inTransaction((ctx, tx, { caller, body }) =>
      addAddress(ctx, tx, caller.userId, body),
    ),
    deleteAddress: ({ db }, { caller, params }) => deleteAddress(db, caller.userId, params.id),
  },
  jobs: [
    { name: 'forgetOldCodes', everySeconds: 600, run: forgetOldCodes },
    { name: 'endIdleSignIns', everySeconds: 3600, run: endIdleSignIns },
  ],
} satisfies Module;
