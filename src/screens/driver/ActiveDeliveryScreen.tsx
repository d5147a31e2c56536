import { formatPesos, isOpenOrder, type Order } from '@huacal/contract';
import Ban from 'lucide-react-native/icons/ban';
import Maximize2 from 'lucide-react-native/icons/maximize-2';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import PackageCheck from 'lucide-react-native/icons/package-check';
import Route from 'lucide-react-native/icons/route';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { DeliverButton, PickUpButton } from '../../components/delivery/DeliveryButtons';
import { DeliveryDetails } from '../../components/delivery/DeliveryDetails';
import { DeliveryMap } from '../../components/delivery/DeliveryMap';
import { DoorWait } from '../../components/delivery/DeliverySetbacks';
import { LocationBanner } from '../../components/delivery/LocationBanner';
import { RejectedDeliveries } from '../../components/delivery/RejectedDeliveries';
import { ReportProblem } from '../../components/problem/ReportProblem';
import {
  CodeTicket,
  EmptyState,
  GlassHeader,
  IconButton,
  QueryView,
  Screen,
  SheetHandle,
} from '../../components/shared';
import { useActiveDelivery } from '../../hooks/driver/useActiveDelivery';
import { useAndroidBack } from '../../hooks/shared/useAndroidBack';
import { useOrder } from '../../hooks/orders/useOrders';
import { openTab } from '../../navigation/shortcuts';
import { depth, palette, radius, size, space } from '../../theme';

export function ActiveDeliveryScreen() {
  const { t } = useTranslation(['driver', 'account']);
  const { query, order, endedOrderId, dismissEnding } = useActiveDelivery();
  if (order) {
    return <UnderWay key={order.id} order={order} />;
  }

  const action = {
    label: t('delivery.seeOffers'),
    onPress() {
      dismissEnding();
      openTab('Offers');
    },
  };
  return (
    <Screen header={<GlassHeader title={t('account:tab.ActiveDelivery')} back={false} />}>
      <RejectedDeliveries />
      <QueryView query={query}>
        {() =>
          endedOrderId ? (
            <Ending orderId={endedOrderId} action={action} />
          ) : (
            <Idle action={action} />
          )
        }
      </QueryView>
    </Screen>
  );
}

function UnderWay({ order }: { order: Order }) {
  const { t } = useTranslation('driver');
  const [isMapLarge, setMapLarge] = useState(false);
  useAndroidBack(isMapLarge, () => setMapLarge(false));
  const isCarrying = order.pickedUpAt !== null;
  return (
    <Screen
      scroll={false}
      ground="white"
      header={
        <GlassHeader
          title={t('delivery.title')}
          subtitle={t(isCarrying ? 'delivery.next.customer' : 'delivery.next.store')}
          trailing={<CodeTicket code={order.code} />}
          back={false}
        />
      }
      footer={isCarrying ? <DeliverButton order={order} /> : <PickUpButton order={order} />}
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
      <View style={[styles.sheet, isMapLarge ? styles.folded : styles.half]}>
        <SheetHandle />
        {/* The key returns it to the top, where each new stage's news is. */}
        <ScrollView
          key={`${isCarrying} ${order.doorDeadlineAt}`}
          contentContainerStyle={styles.details}
        >
          <RejectedDeliveries />
          <LocationBanner />
          {order.doorDeadlineAt ? <DoorWait until={order.doorDeadlineAt} /> : null}
          <DeliveryDetails order={order} />
        </ScrollView>
      </View>
    </Screen>
  );
}

interface WayOn {
  action: { label: string; onPress: () => void };
}

function Idle({ action }: WayOn) {
  const { t } = useTranslation('driver');
  return (
    <EmptyState
      icon={Route}
      title={t('delivery.none.title')}
      message={t('delivery.none.message')}
      action={action}
    />
  );
}

function Ending({ orderId, action }: WayOn & { orderId: string }) {
  const { data: order } = useOrder(orderId);
  if (!order || isOpenOrder(order)) {
    return <Idle action={action} />;
  }
  return (
    <>
      <Outcome order={order} action={action} />
      <ReportProblem order={order} role="driver" />
    </>
  );
}

function Outcome({ order, action }: WayOn & { order: Order }) {
  const { t } = useTranslation('driver');
  const { code, cancelReason } = order;
  const store = order.store.name;

  if (order.status !== 'delivered') {
    const next = order.pickedUpAt ? t('outcome.takeItBack', { store }) : t('outcome.leaveIt');
    return (
      <EmptyState
        icon={Ban}
        tone="red"
        title={t('outcome.cancelled', { code })}
        message={cancelReason ? `“${cancelReason}”\n${next}` : next}
        action={action}
      />
    );
  }
  const earned = t('outcome.earned', { amount: formatPesos(order.driverPayoutCents) });
  const owed = t('outcome.owed', { store, amount: formatPesos(order.subtotalCents) });
  return (
    <EmptyState
      icon={PackageCheck}
      tone="green"
      title={t('outcome.delivered', { code })}
      message={order.paymentMethod === 'cash' ? `${earned} ${owed}` : earned}
      action={action}
    />
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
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
