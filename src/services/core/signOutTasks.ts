import { listeners } from './listeners';

const tasks = listeners();

/** Registers clean-up for whatever a module holds of the account. */
export const onSignOut = (task: () => unknown): (() => void) => tasks.add(async () => task());

/** One task that fails does not keep the others from running. */
export async function runSignOutTasks(): Promise<void> {
  await Promise.allSettled(tasks.emit());
}
