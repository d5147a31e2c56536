import type { WeekHours } from '@huacal/contract';
import { createPersistedSlice } from '../services/core/persisted';

/** The hours that each weekday had when it was last switched off on this phone. */
export const useClosedDayHours = createPersistedSlice<WeekHours>('closedDayHours', () => ({}));
