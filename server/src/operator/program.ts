import type { Writable } from 'node:stream';
import { Command, CommanderError } from 'commander';
import { Refusal } from '../core/refusal';
import { createDesk, type LoadEnvironment } from './desk';
import { DeskError, wordRefusal } from './errors';
import { addMoneyCommands } from './moneyCommands';
import { addOrderCommands } from './orderCommands';
import { addPeopleCommands } from './peopleCommands';
import { addRecordCommands } from './recordCommands';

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
    .configureHelp({ showGlobalOptions: true, subcommandTerm: command => command.name() })
    .showHelpAfterError('See: npm run operator -- help COMMAND')
    .exitOverride();
  const desk = createDesk(loadEnvironment, stdout);
  addPeopleCommands(program.commandsGroup('People:'), desk);
  addOrderCommands(program.commandsGroup('Orders:'), desk);
  addMoneyCommands(program.commandsGroup('Money:'), desk);
  addRecordCommands(program.commandsGroup('Records:'), desk);
  program.commandsGroup('Help:').helpCommand('help [command]', "show a command's arguments");

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      return error.exitCode;
    }
    if (error instanceof Refusal || error instanceof DeskError) {
      stderr.write(`error: ${error instanceof Refusal ? wordRefusal(error) : error.message}\n`);
      return 1;
    }
    throw error;
  }
}
