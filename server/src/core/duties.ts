import type { Context } from './context';
import { DatabaseUnavailable } from './database';
import type { Duty } from './subject';

function scheduleDuty(ctx: Context, duty: Duty) {
  let latestRun: Promise<unknown> = Promise.resolve();
  let isQueued = false;
  let isStopped = false;
  let isOutageLogged = false;

  async function runDuty() {
    isQueued = false;
    try {
      await duty.run(ctx);
      isOutageLogged = false;
    } catch (error) {
      // A database outage fails every run, so only its first failure is logged.
      const isOutage = error instanceof DatabaseUnavailable;
      if (!isOutage || !isOutageLogged) {
        ctx.log.error({ err: error, duty: duty.name }, 'background job failed');
      }
      isOutageLogged = isOutage;
    }
  }

  // Runs are serialized, and at most one is queued: it processes every row due when it starts.
  function queueRun() {
    if (!isQueued && !isStopped) {
      isQueued = true;
      latestRun = latestRun.then(runDuty);
    }
    return latestRun;
  }

  const timer = setInterval(queueRun, (duty.everySeconds ?? 1) * 1000);
  function stopRuns() {
    isStopped = true;
    clearInterval(timer);
    return latestRun;
  }
  return { queueRun, stopRuns };
}

export function startDuties(ctx: Context, duties: Duty[]) {
  const scheduled = new Map(duties.map(duty => [duty.name, scheduleDuty(ctx, duty)]));
  return {
    wake(name: string): void {
      void scheduled.get(name)?.queueRun();
    },
    /** In the order given, so that a later duty carries out what an earlier one queued. */
    async runAll(): Promise<void> {
      for (const duty of scheduled.values()) {
        await duty.queueRun();
      }
    },
    async stop(): Promise<void> {
      await Promise.all([...scheduled.values()].map(duty => duty.stopRuns()));
    },
  };
}
