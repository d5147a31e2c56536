import { formatPesos, type Order, type Stop } from '@huacal/contract';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getStopParty } from '../../hooks/driver/useStops';
import { useLiveRoute } from '../../hooks/orders/useLiveRoute';
import { NARROW_MAX_FONT_SCALE, palette } from '../../theme';
import { CallButton } from '../call';
import { MapMark } from '../map';
import { AmendmentBanner, CashWell, ChatButton, OrderLines } from '../order';
import { AmountRow, AppText, Banner, Button, CodeTicket, Row, Rule, Tag, Well } from '../shared';
import { OutcomeBanner } from './DeliveryOutcome';
import { DoorWait } from './DeliverySetbacks';
import { OpenMapsButton } from './OpenMapsButton';
import { Readiness } from './Readiness';

interface StopCardProps {
  stop: Stop;
  /** Its position in the route, from 1. Omitted for a single order. */
  number?: number;
  isCurrent: boolean;
  /** Its Delivered is saved on the phone, and waits for a connection. */
  isUnsent: boolean;
  /** Omitted for a stop that cannot be made the current one. */
  onSelect?: () => void;
}

/** One stop of one order. Every card repeats the order's code, so that bags are not mixed up. */
export const StopCard = memo(function StopCardBody({
  stop,
  number,
  isCurrent,
  isUnsent,
  onSelect,
}: StopCardProps) {
  const { t } = useTranslation('driver');
  const { kind, order } = stop;
  const party = getStopParty(stop);
  const name =
    (party === 'driver' ? order.transfer?.driverName : order[party].name) ?? t('customer');
  const errand = t(`stop.${party === 'driver' ? 'transfer' : kind}`);
  const destination =
    party === 'customer' ? order.addressSnapshot : (order.transfer ?? order.store);

  return (
    <Well
      role="group"
      aria-label={t('stop.label', { errand, name, code: order.code })}
      style={isCurrent && styles.current}
    >
      <Row spread wrap>
        <AppText variant="tag" color={isCurrent ? 'brandText' : 'muted'} caps>
          {number ? `${number} · ${errand}` : errand}
        </AppText>
        {number ? <CodeTicket code={order.code} /> : null}
      </Row>
      <Row>
        <MapMark kind={party} />
        <AppText weight="bold" grow maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
          {name}
        </AppText>
        <Row gap="xs">
          {(isCurrent || onSelect) && kind !== 'return' && <ChatButton orderId={order.id} round />}
          <CallButton order={order} to={party} name={name} />
        </Row>
      </Row>
      {party === 'store' && <StoreDetails order={order} />}
      {party === 'customer' && <DoorDetails order={order} />}
      {party === 'driver' && <Banner icon={MapPin} message={t('stop.transferHint')} />}
      {isCurrent && destination && <OpenMapsButton destination={destination} />}
      {isCurrent && <BagDetails stop={stop} />}
      {isUnsent && !isCurrent && (
        <Banner tone="green" icon={CloudUpload} message={t('delivery.unsent.title')} />
      )}
      {onSelect && <SelectButton order={order} onPress={onSelect} />}
    </Well>
  );
});

function StoreDetails({ order }: { order: Order }) {
  const { store, status, promisedAt } = order;
  return (
    <>
      {store.addressText ? <AppText selectable>{store.addressText}</AppText> : null}
      {order.return ? (
        <OutcomeBanner order={order} />
      ) : (
        <Readiness status={status} promisedAt={promisedAt} />
      )}
    </>
  );
}

function DoorDetails({ order }: { order: Order }) {
  const { t } = useTranslation(['driver', 'door']);
  const address = order.addressSnapshot;
  return (
    <>
      {order.doorDeadlineAt ? <DoorWait order={order} until={order.doorDeadlineAt} /> : null}
      {address?.originalPin && <Tag tone="amber" label={t('door:correction.tag')} />}
      {address ? <AppText selectable>{address.text}</AppText> : null}
      {address?.reference ? <Banner icon={MapPin} message={address.reference} /> : null}
      {order.paymentMethod === 'cash' ? (
        <CashWell totalCents={order.totalCents} payWithCents={order.cashPayWithCents} />
      ) : (
        <Banner tone="green" icon={CreditCard} message={t('delivery.paidByCard')} />
      )}
    </>
  );
}

function BagDetails({ stop: { kind, order } }: { stop: Stop }) {
  const { t } = useTranslation('driver');
  const store = order.store.name;
  return (
    <>
      <Rule dashed />
      <AmendmentBanner order={order} />
      <OrderLines items={order.items} prices={false} />
      {kind === 'dropoff' && (
        <Row>
          <AppText variant="caption" color="muted" grow>
            {t('stop.pickedUpAt', { store })}
          </AppText>
          <CallButton order={order} to="store" name={store} />
        </Row>
      )}
      {kind !== 'return' && <PickupPaymentNote order={order} />}
      {kind !== 'return' && (
        <AmountRow label={t('delivery.youEarn')} cents={order.driverPayoutCents} />
      )}
    </>
  );
}

function PickupPaymentNote({ order }: { order: Order }) {
  const { t } = useTranslation('cash');
  const amount = formatPesos(order.subtotalCents);
  if (order.pickupPayment === 'applied') {
    return <Banner tone="green" message={t('pickup.paidByYou', { amount })} />;
  }
  const canPay = order.paymentMethod === 'cash' && order.subtotalCents > 0 && !order.pickedUpAt;
  return (
    canPay && (
      <AppText variant="caption" color="amber">
        {t('pickup.offer', { amount })}
      </AppText>
    )
  );
}

function SelectButton({ order, onPress }: { order: Order; onPress: () => void }) {
  const { t } = useTranslation('driver');
  // Keeps this order's route saved, so that the stop can be selected with no signal.
  useLiveRoute(order.id);
  return (
    <Button
      compact
      variant="quiet"
      label={t('stop.select')}
      spokenLabel={`${t('stop.select')}: #${order.code}`}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  current: { borderColor: palette.brand, backgroundColor: palette.white },
});
