import type { RelayAccess } from '@huacal/contract';

/** The TURN server that carries a call's sound, so that neither phone learns the other's address. */
export interface CallRelay {
  accessUntil(expiry: Date): RelayAccess;
}
