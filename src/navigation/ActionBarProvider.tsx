import type { Role } from '@huacal/contract';
import type { Route } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionBarContext, type ActionBarItem } from '../components/shared/ActionBar';
import { useMe } from '../hooks/account/useMe';
import { usePendingActions } from '../hooks/orders/usePendingActions';
import { markEndingRead, useUnreadEndings } from '../state/notices';
import { switchRole, useRole, workRoleOf } from '../state/role';
import { openOrder } from './shortcuts';

const ORDER_SCREENS = { customer: 'Tracking', store: 'StoreDashboard', driver: 'ActiveDelivery' };
const APPLICATION_SCREENS = { store: 'StoreApplication', driver: 'DriverApplication' };

/** A constant, so that no screen renders again while nothing is pending. */
const NO_ITEMS: ActionBarItem[] = [];

function isOrderScreen({ name, params = {} }: Route<string>, orderId: string, role: Role) {
  const isSameOrder = 'orderId' in params && params.orderId === orderId;
  return name === ORDER_SCREENS[role] && (role !== 'customer' || isSameOrder);
}

function useOrderItems(): ActionBarItem[] {
  const { t } = useTranslation('notices');
  const activeRole = useRole(state => state.active);
  return usePendingActions()
    .filter(({ name }) => name !== 'delivery' || activeRole !== 'driver')
    .map(({ name, role, orderId, count }) => ({
      key: `${name} ${orderId}`,
      label: t(`pending.${name}`, { count }),
      onPress: () => openOrder(orderId, role),
      isShownOn: route =>
        isOrderScreen(route, orderId, role) || (name === 'door' && route.name === 'OrderHistory'),
    }));
}

function useEndingItems(): ActionBarItem[] {
  const workRole = workRoleOf(useMe());
  return useUnreadEndings(state => state.items)
    .filter(({ role }) => role === 'customer' || role === workRole)
    .map(({ orderId, role, title }) => ({
      key: `ending ${orderId}`,
      label: title,
      onPress: () => openOrder(orderId, role),
      isShownOn: route => isOrderScreen(route, orderId, role),
      onShown: () => markEndingRead(orderId),
    }));
}

function useApprovalItems(): ActionBarItem[] {
  const { t } = useTranslation('notices');
  const workRole = workRoleOf(useMe());
  const isSettled = useRole(state => state.isSettled);
  if (!workRole || isSettled) {
    return [];
  }
  return [
    {
      key: 'approved',
      label: t(`pending.approved.${workRole}`),
      onPress: () => switchRole(workRole),
      isShownOn: route => route.name === APPLICATION_SCREENS[workRole],
    },
  ];
}

/** Derives the action bar's items from state, so they need no notification and outlast a restart. */
export function ActionBarProvider({ children }: { children: ReactNode }) {
  const items = [...useOrderItems(), ...useEndingItems(), ...useApprovalItems()];
  return (
    <ActionBarContext value={items.length > 0 ? items : NO_ITEMS}>{children}</ActionBarContext>
  );
}
