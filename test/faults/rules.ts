import { NO_CASH_LIMITS } from '../support/server';

const STORE_ANSWER_SECONDS = 15;
/**
 * The deadlines that apps count down to: the door, a replacement and a collection. Well above the
 * time of a restart, which counts as uptime and would hide a penalty that came too early.
 */
export const COUNTDOWN_SECONDS = 12;
/** The deadlines that only a background job enforces. */
export const JOB_DEADLINE_SECONDS = 20;
/** Longer than each of those, and than the 15 s heartbeat gap that still counts as uptime. */
export const OUTAGE_SECONDS = 21;

export const rules = {
  storeAnswerMinutes: STORE_ANSWER_SECONDS / 60,
  doorWaitMinutes: COUNTDOWN_SECONDS / 60,
  replacementMinutes: COUNTDOWN_SECONDS / 60,
  collectMinutes: COUNTDOWN_SECONDS / 60,
  silentDriverMinutes: JOB_DEADLINE_SECONDS / 60,
  noDriverMinutes: JOB_DEADLINE_SECONDS / 60,
  doorCancelMinutes: JOB_DEADLINE_SECONDS / 60,
  uncollectedHours: JOB_DEADLINE_SECONDS / 3600,

  // These limits must never trigger.
  ...NO_CASH_LIMITS,
  timeoutsToClose: 1000,
  accessTokenMinutes: 10_000,
  requestsPerPersonPerMinute: 10_000,
  requestsPerNetworkPerMinute: 1_000_000,
  cancellationsPerHour: 10_000,
};
