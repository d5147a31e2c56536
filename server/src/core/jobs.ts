import type { Context } from './context';
import { DatabaseUnavailable } from './database';
import type { Job } from './module';

function scheduleJob(ctx: Context, job: Job) {
  let latestRun: Promise<unknown> = Promise.resolve();
  let isQueued = false;
  let isStopped = false;
  let isOutageLogged = false;

  async function runJob() {
    isQueued = false;
    try {
      await job.run(ctx);
      isOutageLogged = false;
    } catch (error) {
      // A database outage fails every run, so only its first failure is logged.
      const isOutage = error instanceof DatabaseUnavailable;
      if (!isOutage || !isOutageLogged) {
        ctx.log.error({ err: error, job: job.name }, 'background job failed');
      }
      isOutageLogged = isOutage;
    }
  }

  // Runs are serialized, and at most one is queued: it processes every row due when it starts.
  function queueRun() {
    if (!isQueued && !isStopped) {
      isQueued = true;
      latestRun = latestRun.then(runJob);
    }
    return latestRun;
  }

  const { everySeconds = 1 } = job;
  const intervalSeconds = typeof everySeconds === 'number' ? everySeconds : everySeconds(ctx.rules);
  const timer = setInterval(queueRun, intervalSeconds * 1000);
  function stopRuns() {
    isStopped = true;
    clearInterval(timer);
    return latestRun;
  }
  return { queueRun, stopRuns };
}

export function startJobs(ctx: Context, jobs: Job[]) {
  const scheduled = new Map(jobs.map(job => [job.name, scheduleJob(ctx, job)]));
  return {
    /** Runs the job now. It never rejects: a failure is logged. */
    async wake(name: string): Promise<void> {
      await scheduled.get(name)?.queueRun();
    },
    /** In the order given, so that a later job carries out what an earlier one queued. */
    async runAll(): Promise<void> {
      for (const job of scheduled.values()) {
        await job.queueRun();
      }
    },
    async stop(): Promise<void> {
      await Promise.all([...scheduled.values()].map(job => job.stopRuns()));
    },
  };
}
