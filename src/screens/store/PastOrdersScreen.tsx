import type { Order } from '@huacal/contract';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadNextPage, NextPageFooter } from '../../components/order/NextPageFooter';
import {
  EmptyState,
  GlassHeader,
  List,
  QueryView,
  Screen,
  useBottomInset,
  usePullToRefresh,
} from '../../components/shared';
import { PastOrderCard } from '../../components/store/PastOrderCard';
import { usePastOrders } from '../../hooks/orders/useOrders';
import { space } from '../../theme';

const renderOrder = ({ item }: { item: Order }) => (
  <View style={styles.row}>
    <PastOrderCard order={item} />
  </View>
);

// Otherwise a newly closed order is inserted above the first row, out of sight.
const showNewRows = { disabled: true };

export function PastOrdersScreen() {
  const { t } = useTranslation('pastOrders');
  const query = usePastOrders('store');
  const refreshControl = usePullToRefresh(query.refetch);
  const paddingBottom = useBottomInset() + space.sm;

  const footer = (
    <QueryView query={query}>
      {orders =>
        orders.length === 0 ? (
          <EmptyState icon={ReceiptText} title={t('emptyTitle')} message={t('emptyMessage')} />
        ) : (
          <NextPageFooter query={query} />
        )
      }
    </QueryView>
  );

  return (
    <Screen header={<GlassHeader title={t('title')} />} scroll={false}>
      <List
        data={query.data}
        renderItem={renderOrder}
        keyExtractor={order => order.id}
        maintainVisibleContentPosition={showNewRows}
        onEndReached={() => loadNextPage(query)}
        refreshControl={refreshControl}
        ListFooterComponent={footer}
        ListFooterComponentStyle={styles.row}
        contentContainerStyle={{ paddingTop: space.md, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
});
