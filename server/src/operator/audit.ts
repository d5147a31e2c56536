import { userInfo } from 'node:os';
import { formatPesos, formatTownTime } from '@huacal/contract';
import type { Command } from 'commander';
import type { OperatorContext } from '../core/context';
import type { Sql, Transaction } from '../core/database';
import { daysAfter } from '../core/time';
import { OperatorError } from './errors';

interface Action {
  at: Date;
  operator: string;
  command: string;
  arguments: { values: unknown[] } & Record<string, unknown>;
}

/** Uses the parsed values of `command`, so that `50` and `$50.00` serialize identically. */
function serializeArguments(command: Command): Action['arguments'] {
  const formatValue = (name: string, value: unknown) =>
    name.includes('pesos') && typeof value === 'number' ? formatPesos(value) : value;
  const values = command.registeredArguments.map((argument, index) =>
    formatValue(argument.name(), command.processedArgs[index]),
  );
  const options = command.options.map(option => [
    option.attributeName(),
    formatValue(option.flags, command.getOptionValue(option.attributeName())),
  ]);
  return { values: values.filter(value => value !== undefined), ...Object.fromEntries(options) };
}

async function rejectDuplicate(
  ctx: OperatorContext,
  tx: Transaction,
  action: Action,
): Promise<void> {
  // The lock serializes concurrent commands, so the second one sees the audit row of the first.
  await tx.run(`select pg_advisory_xact_lock(hashtext('operator_actions'))`);
  const earlier = await tx.row<Action>(
    `select at, operator from operator_actions
     where command = $1 and at > $2 and arguments - $4::text[] = $3::jsonb - $4::text[]
     order by id desc limit 1`,
    [action.command, daysAfter(action.at, -1), action.arguments, ['reason', 'note', 'again']],
  );
  if (earlier) {
    const when = formatTownTime(earlier.at, ctx.town.timeZone, 'en', 'full');
    throw new OperatorError(
      `The same ${action.command} was run by ${earlier.operator} on ${when}, so nothing was changed. Add --again if you mean a second one.`,
    );
  }
}

/**
 * Runs `work` and inserts its audit row in one transaction. A command that takes
 * `--again` is refused without it if it was run in the last day.
 */
export function runWithAudit<Result>(
  ctx: OperatorContext,
  command: Command,
  work: (tx: Transaction) => Promise<Result>,
) {
  const action: Action = {
    at: ctx.clock.now(),
    operator: process.env.SUDO_USER ?? userInfo().username,
    command: command.name(),
    arguments: serializeArguments(command),
  };
  return ctx.db.transaction(async tx => {
    if ('again' in action.arguments && !action.arguments.again) {
      await rejectDuplicate(ctx, tx, action);
    }
    await tx.run(
      'insert into operator_actions (at, operator, command, arguments) values ($1, $2, $3, $4)',
      [action.at, action.operator, action.command, action.arguments],
    );
    return work(tx);
  });
}

export async function listAudit(sql: Sql, count: number) {
  const actions = await sql.rows<Action>(
    'select at, operator, command, arguments from operator_actions order by id desc limit $1',
    [count],
  );
  return actions.map(({ arguments: { values, reason, note, ...options }, ...action }) => {
    const flags = Object.entries(options).map(([name, value]) =>
      value === true ? `--${name}` : `--${name} ${value}`,
    );
    return { ...action, arguments: [...values, ...flags].join(' '), note: reason ?? note ?? null };
  });
}
