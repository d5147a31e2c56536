import { limits, lineOfText } from '@huacal/contract';
import { InvalidArgumentError, Option } from 'commander';

/** As people read it off a screen: `#k7m4qd` is `K7M4QD`. */
export const orderCodeArgument = (typed: string): string =>
  typed.replace(/[#\s]/g, '').toUpperCase();

export function reasonArgument(typed: string): string {
  const parsed = lineOfText(limits.reason).safeParse(typed);
  if (!parsed.success) {
    throw new InvalidArgumentError(`It takes 1 to ${limits.reason} printable characters.`);
  }
  return parsed.data;
}

export function parseWholeNumber(typed: string): number {
  const [, digits] = /^\s*#?(\d{1,15})\s*$/.exec(typed) ?? [];
  if (!digits) {
    throw new InvalidArgumentError('That is not a whole number.');
  }
  return Number(digits);
}

export const createChoiceParser =
  <Choice extends string>(choices: readonly Choice[]) =>
  (typed: string): Choice => {
    const choice = choices.find(each => each === typed.trim().toLowerCase());
    if (!choice) {
      throw new InvalidArgumentError(`It is one of ${choices.join(', ')}.`);
    }
    return choice;
  };

/** A mandatory option that takes one of `choices`. */
export const createChoiceOption = (
  flags: string,
  description: string,
  choices: readonly string[],
) =>
  new Option(flags, description)
    .choices(choices)
    .argParser(createChoiceParser(choices))
    .makeOptionMandatory();
