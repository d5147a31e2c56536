import { isOpenOrder, type Order } from '@huacal/contract';
import Ban from 'lucide-react-native/icons/ban';
import PackageCheck from 'lucide-react-native/icons/package-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrder } from '../../hooks/orders/useOrders';
import { dismissEndedOrders } from '../../state/delivery';
import { OrderEnding } from '../order';
import { ReportProblem } from '../problem/ReportProblem';
import { Banner, Button, EmptyState, Well } from '../shared';
import type { Action } from '../shared/Button';

/** Undefined until the order is known to be closed, and for one that went to another driver. */
function useEndedOrder(orderId: string): Order | undefined {
  const { data: order } = useOrder(orderId);
  return order && !isOpenOrder(order) ? order : undefined;
}

function useOutcomeHeading({ status, code }: Order) {
  const { t } = useTranslation('driver');
  return status === 'delivered'
    ? ({ icon: PackageCheck, tone: 'green', title: t('outcome.delivered', { code }) } as const)
    : ({ icon: Ban, tone: 'red', title: t('outcome.cancelled', { code }) } as const);
}

export function OutcomeBanner({ order, onDismiss }: { order: Order; onDismiss?: () => void }) {
  return (
    <Banner {...useOutcomeHeading(order)} onDismiss={onDismiss}>
      <OrderEnding order={order} role="driver" hidesCause={order.status === 'delivered'} />
    </Banner>
  );
}

interface DeliveryOutcomeBannerProps {
  orderId: string;
  /** On the road, only a cancellation is worth the space above the next stop. */
  hidesDelivered?: boolean;
}

/** How an order ended, for a driver whose screen has other things to show too. */
export function DeliveryOutcomeBanner({ orderId, hidesDelivered }: DeliveryOutcomeBannerProps) {
  const order = useEndedOrder(orderId);
  if (!order || (hidesDelivered && order.status === 'delivered')) {
    return null;
  }
  return <OutcomeBanner order={order} onDismiss={() => dismissEndedOrders([orderId])} />;
}

interface DeliveryOutcomeProps {
  orderId: string;
  action: Action;
  fallback: ReactNode;
}

/** How the driver's last order ended. */
export function DeliveryOutcome({ orderId, action, fallback }: DeliveryOutcomeProps) {
  const order = useEndedOrder(orderId);
  return order ? <OutcomePage order={order} action={action} /> : fallback;
}

function OutcomePage({ order, action }: { order: Order; action: Action }) {
  return (
    <>
      <EmptyState {...useOutcomeHeading(order)}>
        <Well style={styles.fullWidth}>
          <OrderEnding order={order} role="driver" hidesCause={order.status === 'delivered'} />
        </Well>
        <Button {...action} style={styles.fullWidth} />
      </EmptyState>
      <ReportProblem order={order} role="driver" />
    </>
  );
}

const styles = StyleSheet.create({
  fullWidth: { alignSelf: 'stretch' },
});
