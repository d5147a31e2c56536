import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { sendMessage } from './send';
import { readThread } from './thread';
import { markRead, unreadCounts } from './unread';

export const chat = {
  handlers: {
    listMessages: async ({ db }, { caller, params }) => ({
      items: await readThread(db, caller, params.id),
    }),
    sendMessage: inTransaction((ctx, tx, { caller, params, body }) =>
      sendMessage(ctx, tx, caller, params.id, body),
    ),
    markMessagesRead: ({ db }, { caller, params, body }) =>
      markRead(db, caller, params.id, body.position),
    listUnreadCounts: async ({ db }, { caller }) => ({ items: await unreadCounts(db, caller) }),
  },
} satisfies Module;
