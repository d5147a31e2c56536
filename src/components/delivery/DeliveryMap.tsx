import { decodeLine, type Order } from '@huacal/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOwnPosition } from '../../hooks/driver/useDriverLocation';
import { useLiveRoute } from '../../hooks/orders/useLiveRoute';
import { useIsOnline } from '../../state/link';
import { depth, palette, radius, size, space } from '../../theme';
import { formatDistance } from '../../utils/distance';
import { TownMap } from '../map';
import { AppText, Row } from '../shared';

/** The ETA capsule reaches into the top of the map, and the sheet's corners cover its foot. */
const COVERED = { top: space.lg, bottom: radius.sheet };

export function DeliveryMap({ order }: { order: Order }) {
  const { t } = useTranslation('driver');
  const route = useLiveRoute(order.id);
  const isOnline = useIsOnline();
  const position = useOwnPosition(!isOnline) ?? route?.driver;
  const line = useMemo(() => route && decodeLine(route.line), [route]);
  const onward =
    route?.nextStop === 'store' && !order.pickedUpAt ? route.storeToCustomer : undefined;
  const onwardLine = useMemo(() => onward && decodeLine(onward), [onward]);
  const store = order.pickedUpAt && !order.return ? null : order.store;
  const { transfer } = order;
  const nextStop = transfer ?? store ?? order.addressSnapshot;
  const currentLeg = useMemo(
    () => [position, line, nextStop].flatMap(points => points ?? []),
    [position, line, nextStop],
  );

  return (
    <>
      <TownMap
        store={transfer ? null : store}
        previousDriver={transfer && { ...transfer, label: transfer.driverName ?? undefined }}
        customer={order.addressSnapshot && { ...order.addressSnapshot, label: undefined }}
        driver={position && { ...position, vehicle: order.driver?.vehicle }}
        route={line}
        dottedRoute={onwardLine}
        focus={currentLeg}
        padding={COVERED}
      />
      {isOnline && route?.driver && (
        <Row style={styles.eta}>
          <Navigation size={size.smallIcon} color={palette.brand} />
          <AppText weight="bold">
            {t('delivery.leg', {
              minutes: Math.max(1, Math.round(route.seconds / 60)),
              distance: formatDistance(route.meters),
            })}
          </AppText>
        </Row>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  eta: {
    position: 'absolute',
    top: space.md,
    left: space.lg,
    minHeight: size.chip,
    paddingHorizontal: space.md,
    borderRadius: radius.round,
    backgroundColor: palette.white,
    ...depth.control,
  },
});
