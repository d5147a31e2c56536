export type CancelTask = () => void;

/** Runs `task` once after `delayMs`. Unlike `setTimeout`, it also fires in the background. */
export type ScheduleTask = (task: () => void, delayMs: number) => CancelTask;
