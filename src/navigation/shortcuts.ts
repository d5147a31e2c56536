import type { Role } from '@huacal/contract';
import { createNavigationContainerRef } from '@react-navigation/native';
import { switchRole, useRole } from '../state/role';
import type { StackParams, TabParams } from './routes';

export const navigationRef = createNavigationContainerRef<StackParams>();

let waitingMove: (() => void) | undefined;

/** A notification can be tapped before the screens of its role exist. */
function moveAs(role: Role, move: () => void) {
  if (navigationRef.isReady() && role === useRole.getState().active) {
    move();
  } else {
    waitingMove = move;
    switchRole(role);
  }
}

export function makeWaitingMove(): void {
  waitingMove?.();
  waitingMove = undefined;
}

/** Goes to one of the active role's tabs, closing whatever lies over them. */
export function openTab(screen: keyof TabParams): void {
  navigationRef.navigate('Tabs', { screen }, { pop: true });
}

/** Opens an order where the person deals with it in that role. */
export function openOrder(orderId: string, role: Role): void {
  const moves = {
    customer: () => navigationRef.navigate('Tracking', { orderId }, { pop: true }),
    store: () =>
      navigationRef.navigate(
        'Tabs',
        { screen: 'StoreDashboard', params: { orderId } },
        { pop: true },
      ),
    driver: () => openTab('ActiveDelivery'),
  };
  moveAs(role, moves[role]);
}

export function openPastOrder(orderId: string, role: Role): void {
  moveAs(role, () => {
    if (role === 'customer') {
      openTab('OrderHistory');
      navigationRef.navigate('Receipt', { orderId });
    } else {
      navigationRef.navigate('PastOrder', { orderId, role });
    }
  });
}

export function openChat(orderId: string, role: Role): void {
  moveAs(role, () => navigationRef.navigate('Chat', { orderId }, { pop: true }));
}

export function openStoreLink(slug: string): void {
  moveAs('customer', () => navigationRef.navigate('StoreLink', { slug }));
}

export function openTabAs(role: Role, screen: keyof TabParams): void {
  moveAs(role, () => openTab(screen));
}

/** Going back from a new order leads to the tabs, not to its spent checkout. */
export function showPlacedOrder(orderId: string): void {
  openTab('OrderHistory');
  navigationRef.navigate('Tracking', { orderId });
}
