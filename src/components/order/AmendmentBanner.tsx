import { formatPesos, type Order } from '@huacal/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';
import { getLineState, getOriginalTotal } from '../../services/orders/amendments';
import { AppText, Banner } from '../shared';

/** Says that the store amended `order`, what it removed, and what that did to its total. */
export function AmendmentBanner({ order }: { order: Order }) {
  const { t } = useTranslation('amend');
  if (order.status === 'cancelled' || !order.items.some(item => item.original)) {
    return null;
  }
  const total = formatPesos(order.totalCents);
  const originalTotal = formatPesos(getOriginalTotal(order));
  const removedNames = order.items
    .filter(item => item.qty === 0 && getLineState(item) !== 'pending')
    .map(item => item.nameSnapshot);
  return (
    <Banner
      icon={Pencil}
      title={t('changed.title')}
      message={t(total === originalTotal ? 'changed.sameTotal' : 'changed.total', {
        total,
        originalTotal,
      })}
    >
      {removedNames.length > 0 && (
        <AppText variant="caption" weight="bold" color="amber">
          {t('changed.removed', { names: removedNames.join(', ') })}
        </AppText>
      )}
    </Banner>
  );
}
