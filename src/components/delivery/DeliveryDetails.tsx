import { canTransition, type Order } from '@huacal/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NARROW_MAX_FONT_SCALE } from '../../theme';
import { CallButton } from '../call';
import { MapMark } from '../map';
import { CashWell, ChatButton, OrderLines } from '../order';
import { ReportProblem } from '../problem/ReportProblem';
import { AmountRow, AppText, Banner, Column, Row, Rule, Well } from '../shared';
import { NobodyAtDoor, ReleaseOrder } from './DeliverySetbacks';
import { Readiness } from './Readiness';

interface StopProps {
  order: Order;
  kind: 'store' | 'customer';
  errand: string;
  name: string;
  address?: string | null;
  isNext: boolean;
  children?: ReactNode;
}

function Stop({ order, kind, errand, name, address, isNext, children }: StopProps) {
  return (
    <Well role="group" aria-label={errand}>
      <Row>
        <MapMark kind={kind} />
        <Column grow>
          <AppText variant="tag" color={isNext ? 'brandText' : 'muted'} caps>
            {errand}
          </AppText>
          <AppText weight="bold" maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
            {name}
          </AppText>
        </Column>
        <Row gap="xs">
          {isNext && <ChatButton orderId={order.id} round />}
          <CallButton order={order} to={kind} name={name} />
        </Row>
      </Row>
      {address ? <AppText selectable>{address}</AppText> : null}
      {children}
    </Well>
  );
}

/** The next stop first, then the money, the bag and the other stop. */
export function DeliveryDetails({ order }: { order: Order }) {
  const { t } = useTranslation('driver');
  const isCarrying = order.pickedUpAt !== null;
  const reference = order.addressSnapshot?.reference;

  const store = (
    <Stop
      order={order}
      kind="store"
      errand={t(isCarrying ? 'delivery.pickedUpAt' : 'delivery.pickUpAt')}
      name={order.store.name}
      address={order.store.addressText}
      isNext={!isCarrying}
    >
      {!isCarrying && <Readiness status={order.status} promisedAt={order.promisedAt} />}
    </Stop>
  );
  const door = (
    <Stop
      order={order}
      kind="customer"
      errand={t('delivery.deliverTo')}
      name={order.customer.name ?? t('customer')}
      address={order.addressSnapshot?.text}
      isNext={isCarrying}
    >
      {reference ? <Banner icon={MapPin} message={reference} /> : null}
    </Stop>
  );

  return (
    <>
      {isCarrying ? door : store}
      {order.paymentMethod === 'cash' ? (
        <CashWell totalCents={order.totalCents} payWithCents={order.cashPayWithCents} />
      ) : (
        <Banner tone="green" icon={CreditCard} message={t('delivery.paidByCard')} />
      )}
      <OrderLines items={order.items} prices={false} />
      <Rule dashed />
      <AmountRow label={t('delivery.youEarn')} cents={order.driverPayoutCents} />
      {isCarrying ? store : door}
      {canTransition(order, 'driver', 'release') && <ReleaseOrder order={order} />}
      {canTransition(order, 'driver', 'reportNobody') && <NobodyAtDoor order={order} />}
      <ReportProblem order={order} role="driver" />
    </>
  );
}
