import { canTransition, type Order } from '@huacal/contract';
import Check from 'lucide-react-native/icons/check';
import Motorbike from 'lucide-react-native/icons/motorbike';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOrderStep } from '../../../hooks/orders/useOrderStep';
import { useTown } from '../../../hooks/shared/useTown';
import { useTownTime } from '../../../hooks/shared/useTownTime';
import { size } from '../../../theme';
import { CallButton } from '../../call';
import { NoDriverBanner } from '../../cancellation/NoDriverBanner';
import { ChatButton, OrderCard, PaymentTag, PersonWell } from '../../order';
import { CollectionActions } from '../../pickup/CollectionActions';
import { PickupTag } from '../../pickup/PickupTag';
import { ReportProblem } from '../../problem/ReportProblem';
import { AppText, Banner, Button, IconDisc, Row, Rule, Well } from '../../shared';
import { AmendableLines } from '../amend/AmendableLines';
import { CountdownRing } from './CountdownRing';
import { PickupPayment } from './PickupPayment';

function useMilestone({ pickedUpAt, readyAt, promisedAt }: Order): string | undefined {
  const { t } = useTranslation('kitchen');
  const townTime = useTownTime();
  if (pickedUpAt) {
    return t('leftAt', { time: townTime(pickedUpAt) });
  }
  if (readyAt) {
    return t('readySince', { time: townTime(readyAt) });
  }
  return promisedAt ? t('promisedFor', { time: townTime(promisedAt) }) : undefined;
}

/** An order from the stove until it reaches the customer. */
export const AcceptedOrderCard = memo(function AcceptedOrderCardBody({ order }: { order: Order }) {
  const { t } = useTranslation(['kitchen', 'amend']);
  const { code, acceptedAt, promisedAt, readyAt, prepMinutes } = order;
  const isPickup = order.fulfillment === 'pickup';
  const minutes = useTown().extraPrepMinutes;
  const extend = useOrderStep('extendOrder', order.id, { done: t('extended') });
  const ready = useOrderStep('readyOrder', order.id, { done: t('markedReady', { code }) });

  return (
    <OrderCard
      code={code}
      tags={
        <>
          <PaymentTag
            method={order.paymentMethod}
            collectCents={isPickup ? order.totalCents : undefined}
          />
          <PickupTag order={order} />
        </>
      }
      heading={order.customer.name}
      caption={useMilestone(order)}
      aside={
        acceptedAt && promisedAt && !readyAt ? (
          <CountdownRing from={acceptedAt} to={promisedAt} />
        ) : null
      }
    >
      <Rule dashed />
      <AmendableLines order={order} />
      {order.awaitsReplacement && <Banner message={t('amend:waiting')} />}
      <DriverWell order={order} />
      <NoDriverBanner order={order} role="store" />
      {!isPickup && order.paymentMethod === 'cash' && <PickupPayment order={order} />}
      {canTransition({ ...order, awaitsReplacement: false }, 'store', 'ready') && (
        <Row top wrap>
          {canTransition(order, 'store', 'extend') && (
            <Button
              label={t('extend', { minutes })}
              variant="quiet"
              onPress={() => extend.take({ fromPrepMinutes: prepMinutes ?? undefined })}
              {...extend.button}
            />
          )}
          <Button
            label={t('markReady')}
            icon={Check}
            style={styles.main}
            onPress={() => ready.take()}
            {...ready.button}
            disabled={ready.button.disabled || order.awaitsReplacement}
          />
        </Row>
      )}
      <CollectionActions order={order} />
      <ReportProblem order={order} role="store" />
    </OrderCard>
  );
});

function DriverWell({ order }: { order: Order }) {
  const { t } = useTranslation(['kitchen', 'pickup']);
  const isPickup = order.fulfillment === 'pickup';
  const chat = <ChatButton orderId={order.id} round />;
  if (!order.driver) {
    return (
      <Well>
        <Row gap="md">
          <IconDisc icon={isPickup ? ShoppingBag : Motorbike} tone="neutral" size={size.touch} />
          <AppText weight="medium" color="muted" grow>
            {t(isPickup ? 'pickup:store.customerComing' : 'findingDriver')}
          </AppText>
          {chat}
        </Row>
      </Well>
    );
  }
  return (
    <PersonWell
      role="driver"
      name={order.driver.name}
      detail={t(order.pickedUpAt ? 'driverCarrying' : 'driverComing')}
    >
      {chat}
      <CallButton order={order} to="driver" name={order.driver.name ?? ''} />
    </PersonWell>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1 },
});
