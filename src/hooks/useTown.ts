import type { TownFacts } from '@huacal/contract';
import { useResident } from './useResident';

export const useTown = (): TownFacts => useResident().town;
