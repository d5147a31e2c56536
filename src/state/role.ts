import type { Approval, Role, User } from '@huacal/contract';
import { createPersistedSlice } from '../services/core/persisted';

interface RoleState {
  active: Role;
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

/** An owner or driver who signs in starts at work. One who loses the role goes back to customer. */
export function settleRole(me: User): void {
  const { active, isSettled } = useRole.getState();
  if (!isSettled || active !== 'customer') {
    switchRole(workRoleOf(me) ?? 'customer');
  }
}
