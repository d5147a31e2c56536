import { create } from 'zustand';

/** Reasons to keep running on a locked phone that do not follow from the person's orders and switches. */
export const useBackgroundNeeds = create(() => ({ call: false }));

export function setBackgroundNeed(need: 'call', isNeeded: boolean): void {
  useBackgroundNeeds.setState({ [need]: isNeeded });
}
