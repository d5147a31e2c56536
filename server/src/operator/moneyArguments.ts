import { formatPesos, parsePesos } from '@huacal/contract';
import { InvalidArgumentError, Option } from 'commander';
import { z } from 'zod';
import { parties } from '../money/ledger';

const LARGEST_CENTS = 1_000_000_000;

export function pesosArgument(typed: string): number {
  const reading = parsePesos(typed);
  if ('fault' in reading && reading.fault === 'ambiguous') {
    throw new InvalidArgumentError('That could be read two ways. Write it as 1250 or 1,250.00.');
  }
  if ('fault' in reading || reading.cents === 0 || reading.cents > LARGEST_CENTS) {
    throw new InvalidArgumentError(`It takes pesos, from $0.01 to ${formatPesos(LARGEST_CENTS)}.`);
  }
  return reading.cents;
}

export function pesosOrZeroArgument(typed: string): number {
  const reading = parsePesos(typed);
  return 'cents' in reading && reading.cents === 0 ? 0 : pesosArgument(typed);
}

export function dayArgument(typed: string): string {
  const day = z.iso.date().safeParse(typed.trim());
  if (!day.success || day.data.startsWith('0000')) {
    throw new InvalidArgumentError('Write the day as 2027-01-31.');
  }
  return day.data;
}

export const partyOption = (flags: string, description: string) =>
  new Option(flags, description)
    .choices(parties)
    .argParser(typed => {
      const party = parties.find(each => each === typed.trim().toLowerCase());
      if (!party) {
        throw new InvalidArgumentError(`It is one of ${parties.join(', ')}.`);
      }
      return party;
    })
    .makeOptionMandatory();
