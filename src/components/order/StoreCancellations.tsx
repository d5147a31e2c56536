import { isActiveOrder, summarizeItems, type Order } from '@huacal/contract';
import Ban from 'lucide-react-native/icons/ban';
import { useOrder } from '../../hooks/orders/useOrders';
import { dismissCancellation, useCancellations, type Cancellation } from '../../state/notices';
import { AppText, Banner, Column } from '../shared';
import { OrderEnding } from './OrderEnding';

/**
 * Each cancelled order stays before the kitchen until someone dismisses it.
 * An order in `returns` has a card of its own, so its banner waits until the return closes.
 */
export function StoreCancellations({ returns }: { returns: Order[] }) {
  const cancellations = useCancellations(state => state.items).filter(
    ({ orderId }) => !returns.some(({ id }) => id === orderId),
  );
  if (cancellations.length === 0) {
    return null;
  }
  return (
    <Column gap="sm">
      {cancellations.map(cancellation => (
        <CancelledOrder key={cancellation.orderId} {...cancellation} />
      ))}
    </Column>
  );
}

function CancelledOrder({ orderId, title, body }: Cancellation) {
  const { data: order } = useOrder(orderId);
  // The notification's own text stands in until the ending has loaded.
  const endedOrder = order && !isActiveOrder(order, ['store']) ? order : undefined;
  // A cook knows an order by its dishes and its customer, not by its code.
  const dishes = order && summarizeItems(order.items);
  return (
    <Banner
      {...(order?.deliveredAt ? { tone: 'green' } : { tone: 'red', icon: Ban })}
      title={title}
      message={endedOrder ? undefined : body}
      onDismiss={() => dismissCancellation(orderId)}
    >
      {endedOrder && <OrderEnding order={endedOrder} role="store" />}
      {order && (
        <AppText variant="caption" weight="medium" numberOfLines={3}>
          {[order.customer.name, dishes].filter(Boolean).join(' · ')}
        </AppText>
      )}
    </Banner>
  );
}
