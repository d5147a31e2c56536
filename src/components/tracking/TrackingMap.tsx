import {
  decodeLine,
  isOpenOrder,
  orderStatuses,
  type EncodedLine,
  type Order,
} from '@huacal/contract';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLiveRoute } from '../../hooks/orders/useLiveRoute';
import { radius, space } from '../../theme';
import { TownMap } from '../map';
import { ArrivalCard } from './ArrivalCard';
import { OutcomeCard, PickupCard, UnknownStatusCard, WaitingCard } from './StandingCard';

const SHARE_OF_SCREEN = 0.46;
const LEAST_MAP_HEIGHT = 260;

const useDecoded = (line?: EncodedLine) => useMemo(() => line && decodeLine(line), [line]);

function selectStatusCard(order: Order) {
  if (!orderStatuses.includes(order.status)) {
    return UnknownStatusCard;
  }
  if (order.status === 'placed') {
    return WaitingCard;
  }
  if (!isOpenOrder(order)) {
    return OutcomeCard;
  }
  return order.fulfillment === 'pickup' ? PickupCard : ArrivalCard;
}

/** The map and the card over it. A driver's move redraws this and nothing else. */
export function TrackingMap({ order }: { order: Order }) {
  const route = useLiveRoute(order.id);
  const line = useDecoded(route?.line);
  const legToCome = useDecoded(route?.nextStop === 'store' ? route.storeToCustomer : undefined);
  const [cardHeight, setCardHeight] = useState(0);
  const height = Math.max(
    useWindowDimensions().height * SHARE_OF_SCREEN,
    cardHeight + LEAST_MAP_HEIGHT,
  );
  const StatusCard = selectStatusCard(order);

  return (
    <View style={{ height }}>
      <TownMap
        // The label would sit under the driver who is leaving.
        store={{
          ...order.store,
          label: order.status === 'picked_up' ? undefined : order.store.name,
        }}
        customer={order.addressSnapshot ?? undefined}
        driver={order.driver && route?.driver && { ...route.driver, vehicle: order.driver.vehicle }}
        route={line}
        dottedRoute={legToCome}
        padding={{ top: cardHeight, bottom: radius.sheet }}
      />
      <View style={styles.card} onLayout={event => setCardHeight(event.nativeEvent.layout.height)}>
        <StatusCard order={order} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { position: 'absolute', left: space.lg, right: space.lg, paddingTop: space.md },
});
