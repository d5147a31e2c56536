import type { TownFacts, User } from '@huacal/contract';
import { createContext, useContext } from 'react';

/** Who is signed in, and in which town. No signed-in screen is drawn until both are known. */
export interface Resident {
  me: User;
  town: TownFacts;
}

export const ResidentContext = createContext<Resident | null>(null);

export function useResident(): Resident {
  const resident = useContext(ResidentContext);
  if (!resident) {
    throw new Error('This component is only for signed-in screens.');
  }
  return resident;
}
