import type { Order } from '@huacal/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { getLatestOrder } from '../../../services/orders/orderCache';
import { StableList } from '../../shared';
import { ReturnCard } from './ReturnCard';

export function ReturnList({ orders, emptyState }: { orders: Order[]; emptyState: ReactNode }) {
  const { t } = useTranslation(['cancellation', 'kitchen']);

  function getRemovalReason({ id, code }: Order) {
    const order = getLatestOrder(id);
    const outcome = order?.status === 'delivered' ? 'delivered' : order?.return?.status;
    switch (outcome) {
      case 'received':
      case 'delivered':
        return { message: t(`return.outcome.${outcome}`, { code }), tone: 'green' } as const;
      case 'lost':
      case 'reported_delivered':
        return { message: t(`return.outcome.${outcome}`, { code }), tone: 'amber' } as const;
      default:
        return { message: t('kitchen:noLongerOpen', { code }), tone: 'neutral' } as const;
    }
  }

  return (
    <StableList
      items={orders}
      renderItem={order => <ReturnCard order={order} />}
      getRemovalReason={getRemovalReason}
      emptyState={emptyState}
    />
  );
}
