import { canTransition, isOpenOrder, type Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { NoDriverBanner } from '../../components/cancellation/NoDriverBanner';
import { OpenMapsButton } from '../../components/delivery/OpenMapsButton';
import {
  AmendmentBanner,
  BillWell,
  NotificationsOffBanner,
  OrderLines,
  OrderTimeline,
  PaymentStrip,
} from '../../components/order';
import { SwitchToPickup } from '../../components/pickup/SwitchToPickup';
import { ReportProblem } from '../../components/problem/ReportProblem';
import {
  Button,
  CodeTicket,
  Column,
  DeferredContent,
  GlassHeader,
  QueryView,
  Row,
  RuledHeading,
  Screen,
  SheetHandle,
  Skeleton,
  SkeletonList,
} from '../../components/shared';
import { CancelOrder } from '../../components/tracking/CancelOrder';
import { CorrectAddress } from '../../components/tracking/CorrectAddress';
import { DoorAlert } from '../../components/tracking/DoorAlert';
import { OrderContact } from '../../components/tracking/OrderContact';
import { OrderRating } from '../../components/tracking/OrderRating';
import { OrderStops } from '../../components/tracking/OrderStops';
import { ReplacementPrompt } from '../../components/tracking/ReplacementPrompt';
import { TrackingMap } from '../../components/tracking/TrackingMap';
import { WithdrawalPrompt } from '../../components/tracking/WithdrawalPrompt';
import { useOrder } from '../../hooks/orders/useOrders';
import type { ScreenProps } from '../../navigation/routes';
import { openTab } from '../../navigation/shortcuts';
import { depth, palette, radius, space } from '../../theme';

export function TrackingScreen({ route, navigation }: ScreenProps<'Tracking'>) {
  const { t } = useTranslation('tracking');
  const { orderId } = route.params;
  const query = useOrder(orderId);
  const { data: loaded } = query;

  function nextStep(order: Order) {
    if (!isOpenOrder(order)) {
      return (
        <Row>
          <Button
            variant="quiet"
            label={t('receipt.view')}
            onPress={() => navigation.replace('Receipt', { orderId })}
            style={styles.half}
          />
          <Button
            label={t('history.browse')}
            onPress={() => openTab('NearbyStores')}
            style={styles.half}
          />
        </Row>
      );
    }
    if (order.awaitsReplacement) {
      return <ReplacementPrompt order={order} />;
    }
    if (order.doorDeadlineAt) {
      return <DoorAlert orderId={orderId} deadline={order.doorDeadlineAt} />;
    }
    return canTransition(order, 'customer', 'cancel') && <CancelOrder orderId={orderId} />;
  }

  return (
    <Screen
      ground="white"
      header={
        <GlassHeader title={t('title')} trailing={loaded && <CodeTicket code={loaded.code} />} />
      }
      footer={loaded && nextStep(loaded)}
      contentStyle={loaded && styles.edgeToEdge}
    >
      <QueryView
        query={query}
        skeleton={
          <>
            <Skeleton height={280} />
            <SkeletonList rows={2} />
          </>
        }
      >
        {order => (
          <>
            <TrackingMap order={order} />
            <Column style={styles.lip}>
              <SheetHandle />
            </Column>
            <Column gap="md" style={styles.panel}>
              <SwitchToPickup order={order} />
              <NoDriverBanner order={order} role="customer" />
              <OrderRating order={order} prompts />
              {isOpenOrder(order) && order.withdrawalDeadlineAt ? (
                <WithdrawalPrompt orderId={orderId} deadlineAt={order.withdrawalDeadlineAt} />
              ) : null}
              <AmendmentBanner order={order} />
              <OrderContact order={order} />
              {order.fulfillment === 'pickup' && isOpenOrder(order) && (
                <OpenMapsButton destination={order.store} />
              )}
              <OrderTimeline order={order} />
              <PaymentStrip order={order} />
              {isOpenOrder(order) && <NotificationsOffBanner />}
              {/* Below the fold, so it mounts after the order's status. */}
              <DeferredContent>
                <RuledHeading title={t('receipt.items')} />
                <OrderLines items={order.items} />
                <BillWell bill={order} />
                <OrderStops order={order} />
                <CorrectAddress order={order} />
                <ReportProblem order={order} role="customer" />
              </DeferredContent>
            </Column>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  edgeToEdge: { gap: space.none, paddingHorizontal: space.none, paddingTop: space.none },
  lip: {
    height: radius.sheet,
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.white,
    ...depth.sheet,
  },
  panel: { paddingHorizontal: space.lg, backgroundColor: palette.white },
  half: { flex: 1 },
});
