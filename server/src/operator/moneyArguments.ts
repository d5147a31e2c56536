import { formatPesos, parsePesos } from '@huacal/contract';
import { InvalidArgumentError } from 'commander';
import { z } from 'zod';
import { parties } from '../ledger/entries';
import { createChoiceOption } from './arguments';

const LARGEST_CENTS = 1_000_000_000;

export const PESOS_HELP = 'how much, with no $: a shell reads $150 as 50';

export const AGAIN = ['--again', 'do it though the same was done in the last 24 hours'] as const;

export function pesosArgument(typed: string): number {
  // What a shell leaves of $5.50, $1,250 and $205.
  if (/^\s*([.,]|0\d)/.test(typed)) {
    throw new InvalidArgumentError('Its start seems to be missing. Write it with no $.');
  }
  const reading = parsePesos(typed);
  if ('fault' in reading && reading.fault === 'ambiguous') {
    throw new InvalidArgumentError('That could be read two ways. Write it as 1250 or 1,250.00.');
  }
  if ('fault' in reading || reading.cents === 0 || reading.cents > LARGEST_CENTS) {
    throw new InvalidArgumentError(`It takes pesos, from $0.01 to ${formatPesos(LARGEST_CENTS)}.`);
  }
  return reading.cents;
}

/** `00` is not zero here: it is what a shell leaves of $200. */
export function pesosOrZeroArgument(typed: string): number {
  return /^\s*\$?0([.,]00?)?\s*$/.test(typed) ? 0 : pesosArgument(typed);
}

export function dayArgument(typed: string): string {
  const day = z.iso.date().safeParse(typed.trim());
  if (!day.success || day.data.startsWith('0000')) {
    throw new InvalidArgumentError('Write the day as 2027-01-31.');
  }
  return day.data;
}

export const partyOption = (flags: string, description: string) =>
  createChoiceOption(flags, description, parties);
