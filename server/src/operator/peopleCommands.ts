import type { Command } from 'commander';
import { decideOnDriver } from '../accounts/driverApproval';
import { decideOnStore, type StoreVerdict } from '../accounts/storeApproval';
import { restoreAccount, suspendAccount } from '../accounts/suspension';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import type { CommandActions } from './actions';
import { reasonArgument } from './arguments';
import { listDrivers } from './drivers';
import { OperatorError } from './errors';
import { requireUndeleted } from './lookups';
import {
  describeIdentity,
  findPeople,
  listApplications,
  listDeletions,
  personWithId,
} from './people';
import { createReferenceParser, REFERENCE_HELP } from './references';

/** Each returns the id of the person concerned. */
const DECIDE_ON = {
  store: async (ctx: OperatorContext, tx: Transaction, storeId: string, verdict: StoreVerdict) =>
    (await decideOnStore(ctx, tx, storeId, verdict)).ownerId,
  async driver(
    ctx: OperatorContext,
    tx: Transaction,
    userId: string,
    { approval, reason }: StoreVerdict,
  ) {
    await decideOnDriver(ctx, tx, userId, approval, reason);
    return userId;
  },
};

const VERDICTS = [
  ['approve', 'approved', 'approve a ROLE, or lift its suspension'],
  ['refuse', 'refused', "refuse a ROLE's application; they may apply again"],
  ['suspend', 'suspended', 'stop a ROLE from taking new orders; open ones can be finished'],
] as const;

/** Refusing would shut down an approved store or driver, and let a suspended one apply again. */
async function requireApplication(sql: Sql, role: keyof typeof DECIDE_ON, id: string) {
  const { approval } = await sql.one<{ approval: string }>(
    'select approval from stores where id = $1 union all select approval from drivers where user_id = $1',
    [id],
  );
  if (approval === 'approved' || approval === 'suspended') {
    throw new OperatorError(
      `That ${role} is ${approval}, so it has no application to refuse. See \`suspend-${role}\`.`,
    );
  }
}

function addVerdicts(
  program: Command,
  actions: CommandActions,
  role: keyof typeof DECIDE_ON,
): void {
  for (const [verb, approval, description] of VERDICTS) {
    const command = program
      .command(`${verb}-${role}`)
      .description(description.replace('ROLE', role))
      .argument(`<${role}>`, REFERENCE_HELP, createReferenceParser(role));
    if (approval !== 'approved') {
      command.requiredOption('--reason <text>', 'why; they read it', reasonArgument);
    }
    command.action(
      actions.change(async (ctx, tx, id: string, { reason }: { reason: string }) => {
        await requireUndeleted(tx, id, role);
        if (approval === 'refused') {
          await requireApplication(tx, role, id);
        }
        const userId = await DECIDE_ON[role](
          ctx,
          tx,
          id,
          approval === 'approved' ? { approval } : { approval, reason },
        );
        const person = await personWithId(tx, userId);
        // A store would take orders that its owner could not sign in to answer.
        if (approval === 'approved' && person.accountSuspendedAt) {
          throw new OperatorError(`Their account is suspended. First run: restore ${userId}`);
        }
        return person;
      }),
    );
  }
}

export function addPeopleCommands(program: Command, actions: CommandActions): void {
  program
    .command('applications')
    .description('list the stores and drivers that await a decision')
    .action(actions.report(ctx => listApplications(ctx.db)));

  program
    .command('find')
    .description('find people and stores')
    .argument('<text...>', 'a phone number, an id or part of a name')
    .action(actions.report((ctx, words: string[]) => findPeople(ctx.db, words.join(' '))));

  program
    .command('identity')
    .description('show the legal, bank and emergency details of a driver or a store’s owner')
    .argument('<person>', REFERENCE_HELP, createReferenceParser('person'))
    .action(
      actions.report(async ({ db }, userId: string) => {
        await requireUndeleted(db, userId, 'person');
        return describeIdentity(db, userId);
      }),
    );

  program
    .command('drivers')
    .description('list who is online, what they carry and how much cash they hold')
    .action(actions.report(listDrivers));

  addVerdicts(program, actions, 'store');
  addVerdicts(program, actions, 'driver');

  program
    .command('suspend')
    .description('sign a person out everywhere and keep them out, in every role')
    .argument('<person>', REFERENCE_HELP, createReferenceParser('person'))
    .requiredOption('--reason <text>', 'why', reasonArgument)
    .action(
      actions.change(async (ctx, tx, userId: string, { reason }: { reason: string }) => {
        await requireUndeleted(tx, userId, 'person');
        await suspendAccount(ctx, tx, userId, reason);
        return personWithId(tx, userId);
      }),
    );

  program
    .command('restore')
    .description('let a suspended person sign in again, as a customer')
    .argument('<person>', REFERENCE_HELP, createReferenceParser('person'))
    .action(
      actions.change(async (_ctx, tx, userId: string) => {
        await requireUndeleted(tx, userId, 'person');
        await restoreAccount(tx, userId);
        return personWithId(tx, userId);
      }),
    );

  program
    .command('deletions')
    .description('list deleted accounts, with name and number while money is still owed')
    .action(actions.report(listDeletions));
}
