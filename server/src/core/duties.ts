import type { Context } from './context';
import type { Duty } from './subject';

function schedule(ctx: Context, duty: Duty) {
  let last: Promise<unknown> = Promise.resolve();
  let isQueued = false;
  let isStopped = false;

  // One run at a time, and at most one waiting: it will see whatever fell due meanwhile.
  function runNext() {
    if (!isQueued && !isStopped) {
      isQueued = true;
      last = last
        .then(() => {
          isQueued = false;
          return duty.run(ctx);
        })
        .catch(err => ctx.log.error({ err, duty: duty.name }, 'a duty failed'));
    }
    return last;
  }

  const timer = setInterval(runNext, (duty.everySeconds ?? 1) * 1000);
  function stop() {
    isStopped = true;
    clearInterval(timer);
    return last;
  }
  return { runNext, stop };
}

export function startDuties(ctx: Context, duties: Duty[]) {
  const scheduled = new Map(duties.map(duty => [duty.name, schedule(ctx, duty)]));
  return {
    wake(name: string): void {
      void scheduled.get(name)?.runNext();
    },
    /** In the order given, so that a later duty carries out what an earlier one queued. */
    async runAll(): Promise<void> {
      for (const duty of scheduled.values()) {
        await duty.runNext();
      }
    },
    async stop(): Promise<void> {
      await Promise.all([...scheduled.values()].map(duty => duty.stop()));
    },
  };
}
