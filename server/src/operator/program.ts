import { Command, CommanderError } from 'commander';
import { DomainError } from '../core/errors';
import { createCommandActions, type LoadEnvironment } from './actions';
import { addCardCommands } from './cardCommands';
import { addCashCommands } from './cashCommands';
import type { Streams } from './confirmation';
import { formatDomainError, OperatorError } from './errors';
import { addMoneyCommands } from './moneyCommands';
import { addOrderCommands } from './orderCommands';
import { addPeopleCommands } from './peopleCommands';
import { addRecordCommands } from './recordCommands';
import { addReturnCommands } from './returnCommands';
import { addSettlementCommands } from './settlementCommands';
import { addSurchargeCommands } from './surchargeCommands';

// The errors that result when a shell takes `#K7M4QD` for the start of a comment.
const MISSING_INPUT_CODES = [
  'commander.missingArgument',
  'commander.missingMandatoryOptionValue',
  'commander.optionMissingArgument',
];

/** Runs one command and returns its exit code. Help needs no settings, so they load on use. */
export async function runOperator(
  args: string[],
  loadEnvironment: LoadEnvironment,
  streams: Streams,
): Promise<number> {
  const { stdout, stderr } = streams;
  const program = new Command('npm run operator --')
    .description("The operator's desk. Every change is written to the audit table.")
    .option('--json', 'print JSON, with amounts in centavos; use `npm run -s`')
    .configureOutput({ writeOut: text => stdout.write(text), writeErr: text => stderr.write(text) })
    .configureHelp({ showGlobalOptions: true, subcommandTerm: command => command.name() })
    .showHelpAfterError('See: npm run operator -- help COMMAND')
    .exitOverride();
  const actions = createCommandActions(loadEnvironment, streams);
  addPeopleCommands(program.commandsGroup('People:'), actions);
  addOrderCommands(program.commandsGroup('Orders:'), actions);
  addReturnCommands(program, actions);
  addSurchargeCommands(program, actions);
  addSettlementCommands(program.commandsGroup('The week:'), actions);
  addMoneyCommands(program.commandsGroup('Money:'), actions);
  addCashCommands(program.commandsGroup('Cash:'), actions);
  addCardCommands(program.commandsGroup('Cards:'), actions);
  addRecordCommands(program.commandsGroup('Records:'), actions);
  program.commandsGroup('Help:').helpCommand('help [command]', "show a command's arguments");

  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) {
      if (MISSING_INPUT_CODES.includes(error.code)) {
        stderr.write('If you typed a #, leave it out: a shell drops it and all that follows.\n');
      }
      return error.exitCode;
    }
    if (error instanceof DomainError || error instanceof OperatorError) {
      stderr.write(
        `error: ${error instanceof DomainError ? formatDomainError(error) : error.message}\n`,
      );
      return 1;
    }
    throw error;
  }
}
