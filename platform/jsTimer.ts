import type { ScheduleTask } from '../src/ports/timers';

export const scheduleWithJsTimer: ScheduleTask = (task, delayMs) => {
  const timer = setTimeout(task, delayMs);
  return () => clearTimeout(timer);
};
