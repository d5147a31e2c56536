import { formatPesos, type Order } from '@huacal/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { getOriginalTotal } from '../../services/orders/amendments';
import { Banner } from '../shared';

/** Says that the store amended `order`, and what that did to its total. */
export function AmendmentBanner({ order }: { order: Order }) {
  const { t } = useTranslation('amend');
  if (order.status === 'cancelled' || !order.items.some(item => item.original)) {
    return null;
  }
  const total = formatPesos(order.totalCents);
  const originalTotal = formatPesos(getOriginalTotal(order));
  return (
    <Banner
      icon={Pencil}
      title={t('changed.title')}
      message={t(total === originalTotal ? 'changed.sameTotal' : 'changed.total', {
        total,
        originalTotal,
      })}
    />
  );
}
