import type { Writable } from 'node:stream';
import { refusalMessage } from '@huacal/contract';
import { Command, CommanderError } from 'commander';
import { Refusal } from '../core/refusal';
import { createDesk, type LoadEnvironment } from './desk';
import { addMoneyCommands } from './moneyCommands';
import { addOrderCommands } from './orderCommands';
import { addPeopleCommands } from './peopleCommands';

/** Runs one command and returns its exit code. Help needs no settings, so they load on use. */
export async function runOperator(
  args: string[],
  loadEnvironment: LoadEnvironment,
  { stdout, stderr }: { stdout: Writable; stderr: Writable },
): Promise<number> {
  const program = new Command('npm run operator --')
    .description("The operator's desk. Every change is written to the audit table.")
    .option('--json', 'print JSON, with amounts in centavos')
    .configureOutput({ writeOut: text => stdout.write(text), writeErr: text => stderr.write(text) })
    .exitOverride();
  const desk = createDesk(loadEnvironment, stdout);
  addPeopleCommands(program, desk);
  addOrderCommands(program, desk);
  addMoneyCommands(program, desk);

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    if (error instanceof Refusal) {
      stderr.write(`error: ${refusalMessage(error.code, 'en', error.details)}\n`);
      return 1;
    }
    throw error;
  }
}
