import { inTransaction } from '../core/inTransaction';
import type { Module } from '../core/module';
import { deleteAccount, previewDeletion } from './deletion';
import { finishDeletionsJob, replayDeletionsJob } from './deletionJobs';
import { writeDeletionLogJob } from './deletionLog';
import { withdrawApplication } from './withdrawal';

export const accounts = {
  handlers: {
    previewDeletion: ({ db }, { caller }) => previewDeletion(db, caller.userId),
    deleteMe: inTransaction((ctx, tx, { caller, body }) =>
      deleteAccount(ctx, tx, caller.userId, body),
    ),
    withdrawApplication: inTransaction((ctx, tx, { caller }) =>
      withdrawApplication(ctx, tx, caller.userId),
    ),
  },
  jobs: [replayDeletionsJob, writeDeletionLogJob, finishDeletionsJob],
} satisfies Module;
