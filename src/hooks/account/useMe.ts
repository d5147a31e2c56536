import type { User } from '@huacal/contract';
import { useResident } from './useResident';

/** The signed-in person. */
export const useMe = (): User => useResident().me;
