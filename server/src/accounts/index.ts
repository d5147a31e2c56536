import type { Module } from '../core/module';
import { deleteAccount, finishDeletions, previewDeletion } from './deletion';
import { withdrawApplication } from './withdrawal';

export const accounts = {
  handlers: {
    previewDeletion: ({ db }, { caller }) => previewDeletion(db, caller.userId),
    deleteMe: (ctx, { caller, body }) => deleteAccount(ctx, caller.userId, body),
    withdrawApplication: (ctx, { caller }) => withdrawApplication(ctx, caller.userId),
  },
  jobs: [{ name: 'finishDeletions', everySeconds: 60, run: finishDeletions }],
} satisfies Module;
