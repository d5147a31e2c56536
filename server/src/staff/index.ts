import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { ownStoreId } from '../stores/read';
import {
  acceptInvitation,
  declineInvitation,
  deleteExpiredInvitations,
  inviteStaff,
  listStaff,
} from './invitations';
import { leaveWorkplace, removeStaff } from './removal';

export const staff = {
  handlers: {
    listStaff: async ({ db }, call) => ({ items: await listStaff(db, ownStoreId(call)) }),
    inviteStaff: inTransaction((ctx, tx, call) =>
      inviteStaff(ctx, tx, ownStoreId(call), call.body.phone),
    ),
    removeStaff: inTransaction((ctx, tx, call) =>
      removeStaff(ctx, tx, ownStoreId(call), call.params.sid),
    ),
    acceptInvitation: inTransaction((ctx, tx, { caller, params }) =>
      acceptInvitation(ctx, tx, caller.userId, params.id),
    ),
    declineInvitation: ({ db }, { caller, params }) =>
      declineInvitation(db, caller.userId, params.id),
    leaveWorkplace: inTransaction((ctx, tx, { caller }) => leaveWorkplace(ctx, tx, caller.userId)),
  },
  jobs: [{ name: 'deleteExpiredInvitations', everySeconds: 600, run: deleteExpiredInvitations }],
} satisfies Module;
