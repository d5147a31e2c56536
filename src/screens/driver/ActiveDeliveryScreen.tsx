import type { Order } from '@huacal/contract';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { DeliveryMap } from '../../components/delivery/DeliveryMap';
import { DeliveryOutcome, DeliveryOutcomeBanner } from '../../components/delivery/DeliveryOutcome';
import { LocationBanner } from '../../components/delivery/LocationBanner';
import { RejectedDeliveries } from '../../components/delivery/RejectedDeliveries';
import { ReleasedOrders } from '../../components/delivery/ReleasedOrders';
import { StopActions } from '../../components/delivery/StopActions';
import { StopList } from '../../components/delivery/StopList';
import {
  CodeTicket,
  EmptyState,
  FormScroll,
  GlassHeader,
  IconButton,
  QueryView,
  Screen,
  SheetHandle,
} from '../../components/shared';
import { useActiveDelivery } from '../../hooks/driver/useActiveDelivery';
import { getStopKey, getStopParty, useStops } from '../../hooks/driver/useStops';
import { useAndroidBack } from '../../hooks/shared/useAndroidBack';
import { openTab } from '../../navigation/shortcuts';
import { dismissEndedOrders } from '../../state/delivery';
import { depth, palette, radius, size, space } from '../../theme';

export function ActiveDeliveryScreen() {
  const { t } = useTranslation(['driver', 'account']);
  const { query, orders, endedOrderIds } = useActiveDelivery();
  if (orders.length > 0) {
    return <UnderWay orders={orders} endedOrderIds={endedOrderIds} />;
  }

  const lastOrderId = endedOrderIds.at(-1);
  const action = {
    label: t('delivery.seeOffers'),
    onPress() {
      dismissEndedOrders(endedOrderIds);
      openTab('Offers');
    },
  };
  const idle = (
    <EmptyState
      icon={Route}
      title={t('delivery.none.title')}
      message={t('delivery.none.message')}
      action={action}
    />
  );
  return (
    <Screen header={<GlassHeader title={t('account:tab.ActiveDelivery')} back={false} />}>
      <RejectedDeliveries />
      <ReleasedOrders />
      <QueryView query={query}>
        {() =>
          lastOrderId ? (
            <DeliveryOutcome orderId={lastOrderId} action={action} fallback={idle} />
          ) : (
            idle
          )
        }
      </QueryView>
      {endedOrderIds.slice(0, -1).map(orderId => (
        <DeliveryOutcomeBanner key={orderId} orderId={orderId} />
      ))}
    </Screen>
  );
}

function UnderWay({ orders, endedOrderIds }: { orders: Order[]; endedOrderIds: string[] }) {
  const { t } = useTranslation('driver');
  const [isMapLarge, setMapLarge] = useState(false);
  useAndroidBack(isMapLarge, () => setMapLarge(false));
  const route = useStops(orders);
  const { currentStop } = route;
  const { order } = currentStop;
  const stopKey = getStopKey(currentStop);
  const subtitle =
    orders.length > 1
      ? t('delivery.summary', { orders: orders.length, stops: route.stops.length })
      : t(`delivery.next.${getStopParty(currentStop)}`);
  const sheetStyle = orders.length > 1 ? styles.tall : styles.half;
  return (
    <Screen
      scroll={false}
      ground="white"
      header={
        <GlassHeader
          title={t('delivery.title')}
          subtitle={subtitle}
          trailing={<CodeTicket code={order.code} />}
          back={false}
        />
      }
      footer={<StopActions key={stopKey} stop={currentStop} />}
    >
      <View style={styles.half}>
        <DeliveryMap order={order} />
        <IconButton
          icon={isMapLarge ? Minimize2 : Maximize2}
          label={t(isMapLarge ? 'delivery.shrinkMap' : 'delivery.enlargeMap')}
          style={styles.resize}
          onPress={() => setMapLarge(!isMapLarge)}
        />
      </View>
      <View style={[styles.sheet, isMapLarge ? styles.folded : sheetStyle]}>
        <SheetHandle />
        {/* The key returns it to the top, where each new stage's news is. */}
        <FormScroll
          key={`${stopKey} ${order.doorDeadlineAt} ${endedOrderIds.length}`}
          contentContainerStyle={styles.details}
        >
          <RejectedDeliveries />
          <ReleasedOrders />
          <LocationBanner />
          {endedOrderIds.map(orderId => (
            <DeliveryOutcomeBanner key={orderId} orderId={orderId} hidesDelivered />
          ))}
          <StopList {...route} />
        </FormScroll>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  tall: { flex: 1.7 },
  folded: { height: 2 * size.touch },
  resize: { position: 'absolute', top: space.sm, right: space.md },
  sheet: {
    marginTop: -radius.sheet,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: palette.white,
    ...depth.sheet,
  },
  details: { gap: space.md, padding: space.lg, paddingTop: space.xs },
});
