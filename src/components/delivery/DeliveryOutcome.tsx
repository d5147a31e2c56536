import { formatPesos, isOpenOrder } from '@huacal/contract';
import Ban from 'lucide-react-native/icons/ban';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOrder } from '../../hooks/orders/useOrders';
import { dismissEndedOrders } from '../../state/delivery';
import { ReportProblem } from '../problem/ReportProblem';
import { Banner, EmptyState } from '../shared';
import type { Action } from '../shared/Button';

/** Null until the order is known to be closed, and for one that went to another driver. */
function useDeliveryOutcome(orderId: string) {
  const { t } = useTranslation('driver');
  const { data: order } = useOrder(orderId);
  if (!order || isOpenOrder(order)) {
    return null;
  }
  const { code, cancelReason } = order;
  const store = order.store.name;

  if (order.status !== 'delivered') {
    const next = order.pickedUpAt ? t('outcome.takeItBack', { store }) : t('outcome.leaveIt');
    const title = t('outcome.cancelled', { code });
    const message = cancelReason ? `“${cancelReason}”\n${next}` : next;
    return { order, summary: { icon: Ban, tone: 'red', title, message } as const };
  }
  const earned = t('outcome.earned', { amount: formatPesos(order.driverPayoutCents) });
  const owed = t('outcome.owed', { store, amount: formatPesos(order.subtotalCents) });
  const title = t('outcome.delivered', { code });
  const message = order.paymentMethod === 'cash' ? `${earned} ${owed}` : earned;
  return { order, summary: { icon: PackageCheck, tone: 'green', title, message } as const };
}

interface DeliveryOutcomeBannerProps {
  orderId: string;
  /** On the road, only a cancellation is worth the space above the next stop. */
  hidesDelivered?: boolean;
}

/** How an order ended, for a driver whose screen has other things to show too. */
export function DeliveryOutcomeBanner({ orderId, hidesDelivered }: DeliveryOutcomeBannerProps) {
  const outcome = useDeliveryOutcome(orderId);
  if (!outcome || (hidesDelivered && outcome.order.status === 'delivered')) {
    return null;
  }
  return <Banner {...outcome.summary} onDismiss={() => dismissEndedOrders([orderId])} />;
}

interface DeliveryOutcomeProps {
  orderId: string;
  action: Action;
  fallback: ReactNode;
}

/** How the driver's last order ended. */
export function DeliveryOutcome({ orderId, action, fallback }: DeliveryOutcomeProps) {
  const outcome = useDeliveryOutcome(orderId);
  return outcome ? (
    <>
      <EmptyState {...outcome.summary} action={action} />
      <ReportProblem order={outcome.order} role="driver" />
    </>
  ) : (
    fallback
  );
}
