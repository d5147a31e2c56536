import { setTimeout as sleep } from 'node:timers/promises';

const CHECK_TIMEOUT_MS = 30_000;

export interface Check {
  name: string;
  /** Returns what it found in order. */
  run(): Promise<string>;
  /** What to do about any error of `run` other than a `CheckError`. */
  defaultFix: string;
}

export type CheckResult = { name: string; finding: string } & (
  { status: 'passed' } | { status: 'failed'; fix: string }
);

export class CheckError extends Error {
  constructor(
    finding: string,
    readonly fix: string,
  ) {
    super(finding);
  }
}

async function rejectAfterTimeout(): Promise<never> {
  await sleep(CHECK_TIMEOUT_MS, undefined, { ref: false });
  throw new Error(`No response in ${CHECK_TIMEOUT_MS / 1000} seconds.`);
}

function describeError(error: unknown): string {
  // Node reports a host with several addresses this way, with no message of its own.
  if (error instanceof AggregateError) {
    return describeError(error.errors[0]);
  }
  return error instanceof Error ? error.message || error.constructor.name : String(error);
}

export async function runCheck({ name, run, defaultFix }: Check): Promise<CheckResult> {
  try {
    return { name, status: 'passed', finding: await Promise.race([run(), rejectAfterTimeout()]) };
  } catch (error) {
    const fix = error instanceof CheckError ? error.fix : defaultFix;
    return { name, status: 'failed', finding: describeError(error), fix };
  }
}

export const formatResult = (result: CheckResult): string =>
  result.status === 'passed'
    ? `ok    ${result.name}: ${result.finding}`
    : `FAIL  ${result.name}: ${result.finding}\n      Fix: ${result.fix}`;
