import type { Order } from '@huacal/contract';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadNextPage, NextPageFooter } from '../../components/order/NextPageFooter';
import {
  EmptyState,
  GlassHeader,
  List,
  QueryView,
  RuledHeading,
  Screen,
  SkeletonList,
  useBottomInset,
  usePullToRefresh,
} from '../../components/shared';
import { HistoryCard } from '../../components/tracking/HistoryCard';
import { useOpenOrders, usePastOrders } from '../../hooks/orders/useOrders';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';

type HistoryRow = Order | string;

const section = (heading: string, orders: Order[]): HistoryRow[] =>
  orders.length > 0 ? [heading, ...orders] : [];

const drawRow = ({ item }: { item: HistoryRow }) => (
  <View style={styles.row}>
    {typeof item === 'string' ? <RuledHeading title={item} /> : <HistoryCard order={item} />}
  </View>
);

// Otherwise a new order is inserted above the first row, out of sight.
const showNewRows = { disabled: true };

export function CustomerOrdersScreen({ navigation }: ScreenProps<'OrderHistory'>) {
  const { t } = useTranslation(['tracking', 'common']);
  const open = useOpenOrders('customer');
  const past = usePastOrders('customer');
  const refreshControl = usePullToRefresh(() => Promise.all([open.refetch(), past.refetch()]));
  const paddingBottom = useBottomInset() + space.sm;

  // Under open orders, a heading says what the skeleton or the error below it is about.
  const awaitedPast = open.data?.length ? [t('history.past')] : [];
  const rows = [
    ...section(t('history.open'), open.data ?? []),
    ...(past.data ? section(t('history.past'), past.data) : awaitedPast),
  ];

  function endOfList() {
    if (past.isFetching && rows.length === 0) {
      return <SkeletonList rows={1} />;
    }
    if (past.isFetchingNextPage || past.isError) {
      return <NextPageFooter query={past} />;
    }
    return (
      rows.length === 0 && (
        <EmptyState
          icon={ShoppingBag}
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{
            label: t('history.browse'),
            onPress: () => navigation.navigate('NearbyStores'),
          }}
        />
      )
    );
  }

  return (
    <Screen header={<GlassHeader title={t('history.title')} back={false} />} scroll={false}>
      <List
        data={rows}
        renderItem={drawRow}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        maintainVisibleContentPosition={showNewRows}
        onEndReached={() => loadNextPage(past)}
        refreshControl={refreshControl}
        ListFooterComponent={<QueryView query={open.data ? past : open}>{endOfList}</QueryView>}
        ListFooterComponentStyle={[
          styles.row,
          rows.length === 0 && !past.isFetching && styles.alone,
        ]}
        contentContainerStyle={{ paddingTop: space.md, paddingBottom }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingBottom: space.md },
  alone: { paddingTop: '30%' },
});
