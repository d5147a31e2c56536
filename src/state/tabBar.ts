import { create } from 'zustand';

/** Home tucks the tab bar away while its list scrolls down. */
export const useTabBar = create(() => ({ isTucked: false }));
