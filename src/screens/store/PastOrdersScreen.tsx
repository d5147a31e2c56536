import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { PagedListScreen } from '../../components/order/PagedListScreen';
import { EmptyState } from '../../components/shared';
import { PastOrderCard } from '../../components/store/PastOrderCard';
import { usePastOrders } from '../../hooks/orders/useOrders';

export function PastOrdersScreen() {
  const { t } = useTranslation('pastOrders');
  return (
    <PagedListScreen
      title={t('title')}
      query={usePastOrders('store')}
      renderItem={order => <PastOrderCard order={order} />}
      emptyState={
        <EmptyState icon={ReceiptText} title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
}
