import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { fallBackToTexts } from './fallback';
import { pruneNotices } from './forget';
import { acknowledgeNotices, missedNotices } from './inbox';
import { setPushToken } from './pushTokens';
import { sendPushes } from './pushes';
import { sendTexts } from './texts';

export const notifications = {
  handlers: {
    setPushToken: inTransaction((_ctx, tx, { caller, body }) => setPushToken(tx, caller, body)),
    listMissedNotices: async (ctx, { caller }) => ({ items: await missedNotices(ctx, caller) }),
    acknowledgeNotices: (ctx, { caller, body }) => acknowledgeNotices(ctx, caller, body.ids),
  },
  jobs: [sendPushes, fallBackToTexts, sendTexts, pruneNotices],
} satisfies Module;
