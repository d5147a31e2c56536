import type { Order } from '@huacal/contract';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CookingPot from 'lucide-react-native/icons/cooking-pot';
import Moon from 'lucide-react-native/icons/moon';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useLayoutEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { SuspensionBanner } from '../../components/account/SuspensionBanner';
import { DashboardHeader } from '../../components/store/dashboard/DashboardHeader';
import { OrderList } from '../../components/store/dashboard/OrderList';
import { PastOrdersButton } from '../../components/store/dashboard/PastOrdersButton';
import { ReturnList } from '../../components/store/dashboard/ReturnList';
import { UnlistedBanner } from '../../components/store/UnlistedBanner';
import { StoreCancellations, NotificationsOffBanner } from '../../components/order';
import { PhoneCheckBanner } from '../../components/phone/PhoneCheckBanner';
import {
  Banner,
  EmptyState,
  QueryView,
  RuledHeading,
  Screen,
  Segments,
} from '../../components/shared';
import { dashboardStages, useStoreDashboard } from '../../hooks/store/useStoreDashboard';
import { useOwnStore } from '../../hooks/store/useOwnStore';
import { useIsStaff } from '../../hooks/store/useStaff';
import { useTabBadge } from '../../hooks/shared/useTabBadge';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';

const EMPTY_ICONS = { new: BellRing, closed: Moon, preparing: CookingPot, ready: ShoppingBag };

const isInStore = (order: Order) => order.pickedUpAt === null;

export function StoreDashboardScreen({ route, navigation }: ScreenProps<'StoreDashboard'>) {
  const { t } = useTranslation(['kitchen', 'staff']);
  const isStaff = useIsStaff();
  const { data: store, refetch: refetchStore } = useOwnStore();
  const { query, board, returns, stage, setStage, hasCards } = useStoreDashboard(route.params);
  const isClosed = store && !(store.approved && store.openNow);
  const emptyState = stage === 'new' && isClosed ? 'closed' : stage;
  useTabBadge(board.new.length);

  // The stages share one scroll view, and each has its most urgent order first.
  const scrollRef = useRef<ScrollView>(null);
  useLayoutEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [stage]);

  // Only a new order is more urgent than a return, which has no banner to announce it.
  const cards = hasCards && <Cards key={stage} orders={board[stage]} />;

  return (
    <Screen
      statusBar="light"
      scrollRef={scrollRef}
      contentStyle={styles.content}
      header={
        <>
          <DashboardHeader store={store} />
          <View style={styles.stages}>
            <Segments
              label={t('stages')}
              value={stage}
              onChange={setStage}
              options={dashboardStages.map(value => ({
                value,
                label: t(`stage.${value}`),
                count: query.data && board[value].filter(isInStore).length,
              }))}
            />
          </View>
        </>
      }
      onRefresh={() => Promise.all([query.refetch(), refetchStore()])}
    >
      <SuspensionBanner role="store" />
      {!isStaff && <UnlistedBanner onAddProducts={() => navigation.navigate('MenuEditor')} />}
      <StoreCancellations returns={returns} />
      {store?.closedByTimeouts && (
        <Banner
          title={t('closedByTimeouts.title')}
          message={t(isStaff ? 'staff:closedByTimeouts' : 'closedByTimeouts.message')}
        />
      )}
      <NotificationsOffBanner />
      <PhoneCheckBanner role="store" />
      <QueryView query={query}>
        {() => (
          <>
            {stage === 'new' && cards}
            <ReturnList
              orders={returns}
              emptyState={
                !hasCards && (
                  <EmptyState
                    icon={EMPTY_ICONS[emptyState]}
                    title={t(`empty.${emptyState}.title`)}
                    message={t(`empty.${emptyState}.message`)}
                  />
                )
              }
            />
            {stage !== 'new' && cards}
          </>
        )}
      </QueryView>
      <PastOrdersButton />
    </Screen>
  );
}

function Cards({ orders }: { orders: Order[] }) {
  const { t } = useTranslation('kitchen');
  const onTheWay = orders.filter(order => !isInStore(order));
  return (
    <>
      <OrderList orders={orders.filter(isInStore)} />
      {onTheWay.length > 0 && <RuledHeading title={t('onTheWay')} />}
      <OrderList orders={onTheWay} />
    </>
  );
}

const styles = StyleSheet.create({
  stages: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.xs },
  content: { paddingTop: space.xs },
});
