import { straightMeters, type LiveRoute, type Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLiveRoute } from '../../hooks/orders/useLiveRoute';
import { useNow } from '../../hooks/shared/useNow';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { useIsOnline } from '../../state/link';
import { space } from '../../theme';
import {
  atTime,
  estimateEta,
  isOrderLate,
  stalenessOf,
  type EtaEstimate,
} from '../../services/orders/eta';
import { formatDistance } from '../../utils/distance';
import { AppText, Card, Column, Row, Tag } from '../shared';

const NEARLY_THERE_METERS = 50;

export function ArrivalCard({ order }: { order: Order }) {
  const { t } = useTranslation('tracking');
  const route = useLiveRoute(order.id);
  const now = useNow(5_000);
  const estimate = estimateEta(order, route, now);

  return (
    <Card role="group" aria-label={t('eta.label')} style={styles.card}>
      <Row gap="md">
        {estimate && <Countdown estimate={estimate} isLate={isOrderLate(order, now)} />}
        <Column grow gap="sm" style={styles.driver}>
          {order.driver && route?.seenAt && <Freshness seenAt={route.seenAt} now={now} />}
          <AppText variant="caption" color="muted" align="right">
            <Whereabouts order={order} route={route} />
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

function Countdown({ estimate, isLate }: { estimate: EtaEstimate; isLate: boolean }) {
  const { t } = useTranslation('tracking');
  const townTime = useTownTime();
  if (estimate.kind === 'atDoor') {
    return (
      <AppText variant="heading" color="green" style={styles.countdown}>
        {t('eta.atDoor')}
      </AppText>
    );
  }
  const minutesKey = estimate.kind === 'earliest' ? 'eta.minutesAtLeast' : 'eta.minutes';
  const isUnknown = !isLate && (estimate.kind === 'noSignal' || estimate.kind === 'stopped');
  return (
    <Column style={styles.countdown}>
      <AppText variant="caption" color="muted">
        {'etaAt' in estimate
          ? t(`eta.${estimate.kind}`, atTime(townTime(estimate.etaAt)))
          : t(`eta.${estimate.kind}`)}
      </AppText>
      {'minutes' in estimate ? (
        <>
          <AppText variant="display" color="brand">
            {t(minutesKey, { minutes: estimate.minutes })}
          </AppText>
          {isLate && <Tag tone="amber" label={t('eta.late')} />}
        </>
      ) : (
        <AppText variant="heading" color="amber">
          {t(isUnknown ? 'eta.noEstimate' : 'eta.late')}
        </AppText>
      )}
    </Column>
  );
}

function Freshness({ seenAt, now }: { seenAt: string; now: number }) {
  const { t } = useTranslation('tracking');
  const isOnline = useIsOnline();
  const stale = stalenessOf(seenAt, now);
  if (stale) {
    return <Tag tone="amber" label={t(`eta.${stale.unit}Old`, { age: stale.age })} />;
  }
  return isOnline && <Tag tone="green" dot label={t('eta.live')} />;
}

function Whereabouts({ order, route }: { order: Order; route?: LiveRoute }) {
  const { t } = useTranslation('tracking');
  if (!order.driver) {
    return t('eta.noDriver');
  }
  if (route?.stopsBefore) {
    return t('eta.stopsBefore', { count: route.stopsBefore });
  }
  if (!route?.driver) {
    // With `seenAt`, the position is known but withheld, because it is near another customer.
    return t(route?.seenAt ? 'eta.withheld' : 'eta.noPosition');
  }
  if (route.nextStop === 'store') {
    return t('eta.toStore');
  }
  // In a straight line: by road, a step past the door on a one-way street is a block away.
  return order.addressSnapshot &&
    straightMeters(route.driver, order.addressSnapshot) < NEARLY_THERE_METERS
    ? t('eta.near')
    : t('eta.away', { distance: formatDistance(route.meters) });
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.lg },
  countdown: { maxWidth: '55%' },
  driver: { alignItems: 'flex-end' },
});
