import { createInterface } from 'node:readline';
import type { Readable, Writable } from 'node:stream';
import { formatPesos } from '@huacal/contract';
import type { Command } from 'commander';
import { OperatorError } from './errors';

export interface Streams {
  stdin?: Readable & { isTTY?: boolean };
  stdout: Writable;
  stderr: Writable;
}

/** Returns the value of the argument or option that `command` declares as `pesos`, if given. */
function findAmountCents(command: Command): number | undefined {
  const option = command.options.find(({ flags }) => flags.includes('<pesos>'));
  const index = command.registeredArguments.findIndex(argument => argument.name() === 'pesos');
  const value: unknown = option
    ? command.getOptionValue(option.attributeName())
    : command.processedArgs[index];
  return typeof value === 'number' ? value : undefined;
}

async function readLine(input: Readable): Promise<string> {
  const lines = createInterface({ input });
  const { value = '' } = await lines[Symbol.asyncIterator]().next();
  lines.close();
  return value;
}

/** Asks a yes-or-no `question` if `stdin` is a terminal. A script is not asked, and counts as yes. */
export async function askToConfirm({ stdin, stderr }: Streams, question: string): Promise<boolean> {
  if (!stdin?.isTTY) {
    return true;
  }
  stderr.write(`${question} (y/n) `);
  return /^\s*(y|yes|s|s[ií])\s*$/i.test(await readLine(stdin));
}

/**
 * When `stdin` is a terminal, shows the parsed amount, and a reason or note that has a number, and
 * throws unless the operator confirms them. A shell expands `$150` to `50`, also in double quotes,
 * which no parser can detect, and neither a ledger entry nor a notification can be taken back.
 */
export async function confirmAmount(command: Command, streams: Streams): Promise<void> {
  const amountCents = findAmountCents(command);
  const { reason, note } = command.opts<{ reason?: string; note?: string }>();
  const text = reason ?? note ?? '';
  const subjects = [
    amountCents !== undefined && `${formatPesos(amountCents)} the right amount`,
    /\d/.test(text) && `"${text}" the right text`,
  ].filter(Boolean);
  if (subjects.length === 0) {
    return;
  }
  if (!(await askToConfirm(streams, `${command.name()}: is ${subjects.join(', and ')}?`))) {
    throw new OperatorError('Nothing was changed. Write the amount with no $.');
  }
}
