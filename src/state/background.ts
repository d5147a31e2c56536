import { create } from 'zustand';

const initialNeeds = { call: false, goingOnline: false, openingStore: false, testOrder: false };
type Need = keyof typeof initialNeeds;

/** Reasons to keep running on a locked phone that do not follow from the person's orders and switches. */
export const useBackgroundNeeds = create(() => initialNeeds);

export function setBackgroundNeed(need: Need, isNeeded: boolean): void {
  useBackgroundNeeds.setState({ [need]: isNeeded });
}

/** Android starts a service only while the app is visible, and the phone may be locked during `task`. */
export function runWithBackgroundNeed<Result>(need: Need, task: () => Promise<Result>) {
  setBackgroundNeed(need, true);
  return task().finally(() => setBackgroundNeed(need, false));
}
