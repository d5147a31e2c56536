import type { TownFacts } from '@huacal/contract';
import { useResident } from '../account/useResident';

export const useTown = (): TownFacts => useResident().town;
