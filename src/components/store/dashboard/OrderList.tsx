import type { Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { getLatestOrder } from '../../../services/orders/orderCache';
import { getStatusKey } from '../../../services/orders/statusKey';
import { StableList } from '../../shared';
import { AcceptedOrderCard } from './AcceptedOrderCard';
import { NewOrderCard } from './NewOrderCard';

export function OrderList({ orders }: { orders: Order[] }) {
  const { t } = useTranslation(['kitchen', 'order']);

  function getRemovalReason({ id, code, fulfillment, status: lastStatus }: Order) {
    const status = getLatestOrder(id)?.status ?? lastStatus;
    if (status === lastStatus) {
      return { message: t('noLongerOpen', { code }), tone: 'neutral' } as const;
    }
    return {
      message: t('newStatus', {
        code,
        status: t(`order:${getStatusKey({ status, fulfillment })}`),
      }),
      tone: status === 'rejected' || status === 'cancelled' ? 'red' : 'green',
    } as const;
  }

  return (
    <StableList
      items={orders}
      getRemovalReason={getRemovalReason}
      renderItem={order =>
        order.acceptedAt ? (
          <AcceptedOrderCard order={order} />
        ) : (
          <NewOrderCard order={order} isFirst={order === orders[0]} />
        )
      }
    />
  );
}
