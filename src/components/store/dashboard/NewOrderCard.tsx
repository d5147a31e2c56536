import { canTransition, formatPesos, limits, type Order } from '@huacal/contract';
import Check from 'lucide-react-native/icons/check';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useIsShortWindow } from '../../../hooks/shared/useIsShortWindow';
import { useOrderStep } from '../../../hooks/orders/useOrderStep';
import { useTownTime } from '../../../hooks/shared/useTownTime';
import { ChatButton, OrderCard, OrderLines, PaymentTag } from '../../order';
import { PickupTag } from '../../pickup/PickupTag';
import { AppText, Button, Chip, ChipRow, Column, Row, Rule, Stepper, Tag } from '../../shared';
import { CountdownRing } from './CountdownRing';
import { RejectOrder } from './RejectOrder';

const USUAL_MINUTES = [10, 15, 20, 30];
const DEFAULT_PREP_MINUTES = 20;
/** On a narrower phone, Accept fits beside Reject only without its icon. */
const MIN_WIDTH_FOR_ICON = 380;

export const NewOrderCard = memo(function NewOrderCardBody({
  order,
  isFirst,
}: {
  order: Order;
  isFirst: boolean;
}) {
  const { t } = useTranslation(['kitchen', 'cash']);
  const townTime = useTownTime();
  const isWideWindow = useWindowDimensions().width >= MIN_WIDTH_FOR_ICON;
  const isShortWindow = useIsShortWindow();
  const [minutes, setMinutes] = useState(DEFAULT_PREP_MINUTES);
  const accept = useOrderStep('acceptOrder', order.id, {
    done: t('accepted', { code: order.code }),
  });
  // A short window has no room for another row of tags, and the countdown shows the deadline too.
  const caption =
    order.isNewCustomer && isShortWindow
      ? t('cash:newCustomer')
      : t('answerBy', { time: townTime(order.answerBy) });

  return (
    <OrderCard
      code={order.code}
      tags={
        <>
          <PaymentTag method={order.paymentMethod} />
          <PickupTag order={order} />
          {order.isNewCustomer && !isShortWindow && (
            <Tag tone="neutral" label={t('cash:newCustomer')} />
          )}
        </>
      }
      heading={order.customer.name}
      caption={caption}
      aside={<CountdownRing from={order.placedAt} to={order.answerBy} />}
      urgent={isFirst}
    >
      <Rule dashed />
      <OrderLines items={order.items} />
      {!isShortWindow && (
        <>
          <Rule dashed />
          <NetAmountRow order={order} />
        </>
      )}
      <PrepMinutes minutes={minutes} onChange={setMinutes} />
      <Row top wrap>
        {canTransition(order, 'store', 'reject') && <RejectOrder order={order} />}
        {canTransition(order, 'store', 'accept') && (
          <Button
            label={t('accept', { minutes })}
            icon={isWideWindow ? Check : undefined}
            style={styles.main}
            onPress={() => accept.take({ prepMinutes: minutes })}
            {...accept.button}
          />
        )}
      </Row>
      {isShortWindow && <NetAmountRow order={order} />}
    </OrderCard>
  );
});

function NetAmountRow({ order }: { order: Order }) {
  const { t } = useTranslation('kitchen');
  return (
    <Row>
      <Column grow>
        <AppText variant="caption">
          {t('youGet')}{' '}
          <AppText variant="title" color="green">
            {formatPesos(order.storeNetCents)}
          </AppText>
        </AppText>
        <AppText variant="caption" color="muted">
          {t('lessCommission', {
            amount: formatPesos(order.subtotalCents),
            percent: order.commissionBasisPoints / 100,
          })}
        </AppText>
      </Column>
      <ChatButton orderId={order.id} round />
    </Row>
  );
}

function PrepMinutes({ minutes, onChange }: { minutes: number; onChange: (next: number) => void }) {
  const { t } = useTranslation('kitchen');
  const [isOther, setOther] = useState(false);
  return (
    <Column gap="xs">
      <AppText variant="tag" color="muted" caps>
        {t('prepMinutes')}
      </AppText>
      <ChipRow label={t('prepMinutes')}>
        {USUAL_MINUTES.map(usual => (
          <Chip
            key={usual}
            label={String(usual)}
            spokenLabel={t('inMinutes', { minutes: usual })}
            selected={!isOther && usual === minutes}
            grow
            onPress={() => {
              setOther(false);
              onChange(usual);
            }}
          />
        ))}
        <Chip label={t('otherMinutes')} selected={isOther} grow onPress={() => setOther(true)} />
      </ChipRow>
      {isOther && (
        <Stepper
          label={t('prepMinutes')}
          value={minutes}
          {...limits.prepMinutes}
          step={5}
          format={value => t('inMinutes', { minutes: value })}
          onChange={onChange}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  main: { flexGrow: 1 },
});
