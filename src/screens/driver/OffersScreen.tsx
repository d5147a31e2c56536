import { formatPesosShort, type Vehicle } from '@huacal/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import Route from 'lucide-react-native/icons/route';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SuspensionBanner } from '../../components/account/SuspensionBanner';
import { DeliveryOutcomeBanner } from '../../components/delivery/DeliveryOutcome';
import { LocationBanner } from '../../components/delivery/LocationBanner';
import { LocationDisclosure } from '../../components/delivery/LocationDisclosure';
import { RejectedDeliveries } from '../../components/delivery/RejectedDeliveries';
import { ReleasedOrders } from '../../components/delivery/ReleasedOrders';
import { OfferList } from '../../components/delivery/OfferList';
import { getVehicleIcon } from '../../components/map';
import { NotificationsOffBanner } from '../../components/order';
import { PhoneCheckBanner } from '../../components/phone/PhoneCheckBanner';
import {
  AppText,
  Band,
  Banner,
  Button,
  EmptyState,
  FigureTile,
  InitialDisc,
  QueryView,
  Row,
  Screen,
  ToggleRow,
} from '../../components/shared';
import { useActiveDelivery } from '../../hooks/driver/useActiveDelivery';
import { useEarnings } from '../../hooks/driver/useEarnings';
import { useMe } from '../../hooks/account/useMe';
import { useIsShortWindow } from '../../hooks/shared/useIsShortWindow';
import { useShift } from '../../hooks/driver/useShift';
import { useTown } from '../../hooks/shared/useTown';
import { openTab } from '../../navigation/shortcuts';
import { refreshOffers } from '../../services/driver/offers.service';
import { useIsOnline } from '../../state/link';
import { isSuspended } from '../../state/role';
import { palette, radius, size, space } from '../../theme';

/** A longer first name needs the width of the vehicle's label. */
const MAX_SHORT_NAME_LENGTH = 7;

export function OffersScreen() {
  const { t } = useTranslation(['driver', 'common']);
  const me = useMe();
  const name = me.name ?? '';
  const firstName = name.split(' ')[0] ?? name;
  const km = useTown().driverRadiusMeters / 1000;
  const shift = useShift();
  const driver = shift.query.data;
  const { orders, endedOrderIds } = useActiveDelivery();
  const hasOrders = orders.length > 0;
  // On a small phone the figures yield their space to a third offer.
  const isShortWindow = useIsShortWindow();
  const isConnected = useIsOnline();
  const failure = shift.obstacle === 'notFound' ? t('location.notFound') : shift.failure;

  const band = (
    <Band
      title={t('greeting', { name: firstName })}
      leading={<InitialDisc name={name} variant="white" />}
      trailing={
        driver && (
          <VehicleCapsule
            vehicle={driver.vehicle}
            isIconOnly={firstName.length > MAX_SHORT_NAME_LENGTH}
          />
        )
      }
    >
      {driver && (
        <ToggleRow
          icon={Navigation}
          label={t(driver.online ? 'online' : 'offline')}
          detail={driver.online ? t('within', { km }) : t('noOffers')}
          value={driver.online}
          disabled={!isConnected || shift.isChanging || isSuspended(me)}
          onChange={shift.setOnline}
        />
      )}
    </Band>
  );

  return (
    <Screen
      statusBar="light"
      header={band}
      onRefresh={() => Promise.all([shift.query.refetch(), refreshOffers()])}
    >
      <SuspensionBanner role="driver" />
      <RejectedDeliveries />
      <ReleasedOrders />
      {endedOrderIds.map(orderId => (
        <DeliveryOutcomeBanner key={orderId} orderId={orderId} hidesDelivered />
      ))}
      {failure ? <Banner tone="red" message={failure} /> : null}
      {(driver?.online || shift.obstacle === 'refused') && (
        <LocationBanner wasRefused={shift.obstacle === 'refused'} />
      )}
      <NotificationsOffBanner />
      <PhoneCheckBanner role="driver" />
      {hasOrders && (
        <Button
          compact
          variant="soft"
          icon={Route}
          label={t('seeDelivery')}
          onPress={() => openTab('ActiveDelivery')}
        />
      )}
      {!isShortWindow && <DayFigures />}
      <QueryView query={shift.query}>
        {({ online }) =>
          online ? (
            <OfferList hasOrders={hasOrders} />
          ) : (
            !isSuspended(me) && (
              <EmptyState
                icon={Navigation}
                title={t('resting.title')}
                message={t('resting.message')}
                action={{
                  label: t('resting.action'),
                  busy: shift.isChanging,
                  disabled: !isConnected,
                  onPress: () => shift.setOnline(true),
                }}
              />
            )
          )
        }
      </QueryView>
      {isShortWindow && <DayFigures />}
      <LocationDisclosure
        visible={shift.obstacle === 'unexplained'}
        onContinue={shift.askForLocation}
        onDecline={shift.dismissObstacle}
      />
    </Screen>
  );
}

function VehicleCapsule({ vehicle, isIconOnly }: { vehicle: Vehicle; isIconOnly: boolean }) {
  const { t } = useTranslation('driver');
  const Icon = getVehicleIcon(vehicle);
  const label = t(`vehicle.${vehicle}`);
  return (
    <Row accessible role="img" aria-label={label} gap="xs" style={styles.vehicle}>
      <Icon size={size.smallIcon} color={palette.white} />
      {!isIconOnly && (
        <AppText variant="caption" weight="medium" color="white" maxFontSizeMultiplier={1.2}>
          {label}
        </AppText>
      )}
    </Row>
  );
}

function DayFigures() {
  const { t } = useTranslation('driver');
  const { data } = useEarnings();
  const pesos = (cents?: number) => (cents === undefined ? '—' : formatPesosShort(cents));
  return (
    <Row wrap>
      <FigureTile tone="green" label={t('figures.today')} value={pesos(data?.todayCents)} />
      <FigureTile label={t('figures.deliveries')} value={data?.todayDeliveries ?? '—'} />
      <FigureTile tone="amber" label={t('figures.cash')} value={pesos(data?.cashHeldCents)} />
    </Row>
  );
}

const styles = StyleSheet.create({
  vehicle: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: palette.brandText,
  },
});
