import type { Approval, Role, User } from '@huacal/contract';
import { createPersistedSlice } from '../services/core/persisted';

interface RoleState {
  active: Role;
  /** False until a user with a work role has been put in a role, or has chosen one. */
  isSettled: boolean;
}

export const useRole = createPersistedSlice<RoleState>('role', () => ({
  active: 'customer',
  isSettled: false,
}));

/** A suspension stops only new work: open orders and money stay within reach. */
export const grantsRole = (approval?: Approval): boolean =>
  approval === 'approved' || approval === 'suspended';

export const isSuspended = ({ store, workplace, driver }: User): boolean =>
  (store ?? workplace ?? driver)?.approval === 'suspended';

/** The one role beside customer that the person may work in, if any. */
export const workRoleOf = (me: User) =>
  me.workplace
    ? 'store'
    : (['store', 'driver'] as const).find(role => grantsRole(me[role]?.approval));

export function switchRole(active: Role): void {
  useRole.setState({ active, isSettled: true });
}

/**
 * An owner or driver starts at work after signing in or being approved. Only `isFirstLoad` switches
 * a customer, so that an approval interrupts nothing. One who loses the role goes back to customer.
 */
export function settleRole(me: User, isFirstLoad: boolean): void {
  const { active, isSettled } = useRole.getState();
  const workRole = workRoleOf(me);
  if (!workRole) {
    useRole.setState({ active: 'customer', isSettled: false });
  } else if (active !== 'customer' || (isFirstLoad && !isSettled)) {
    switchRole(workRole);
  }
}
