import type { Order, OrderStatus } from '@huacal/contract';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { getStatusKey } from '../../services/orders/statusKey';
import { palette, radius, size, space } from '../../theme';
import { AppText, Row } from '../shared';

type Progress = 'done' | 'current' | 'pending' | 'stopped';

interface Step {
  status: OrderStatus;
  at: string | null;
  progress: Progress;
}

const TEXT_COLORS = {
  done: 'ink',
  current: 'brandText',
  pending: 'muted',
  stopped: 'red',
} as const;

function stepsOf(order: Order): Step[] {
  const path: [OrderStatus, string | null][] = [
    ['placed', order.placedAt],
    ['accepted', order.acceptedAt],
    ['preparing', order.preparingAt],
    ['ready', order.readyAt],
    ['picked_up', order.pickedUpAt],
    ['delivered', order.deliveredAt],
  ];
  const steps = path
    .filter(([status]) => status !== 'picked_up' || order.fulfillment !== 'pickup')
    .map(([status, at]): Step => {
      const isCurrent = status === order.status && status !== 'delivered';
      return { status, at, progress: isCurrent ? 'current' : at ? 'done' : 'pending' };
    });
  const stoppedAt = order.rejectedAt ?? order.cancelledAt;
  return stoppedAt
    ? [
        ...steps.filter(step => step.at),
        { status: order.status, at: stoppedAt, progress: 'stopped' },
      ]
    : steps;
}

export function OrderTimeline({ order }: { order: Order }) {
  const { t } = useTranslation('order');
  const townTime = useTownTime();
  const steps = stepsOf(order);
  return (
    <View role="list" aria-label={t('timeline.label')}>
      {steps.map(({ status, at, progress }, index) => {
        const name = t(getStatusKey({ status, fulfillment: order.fulfillment }));
        const time = at && townTime(at);
        const isLatest = progress === 'current' || progress === 'stopped';
        const color = TEXT_COLORS[progress];
        return (
          <Row
            key={status}
            gap="md"
            accessible
            role="listitem"
            aria-label={`${name}, ${time ?? t('timeline.pending')}`}
            style={styles.step}
          >
            <View style={styles.rail}>
              <Link to={index > 0 ? progress : undefined} />
              <Dot progress={progress} />
              <Link to={steps[index + 1]?.progress} />
            </View>
            <AppText weight={isLatest ? 'bold' : at ? 'medium' : 'regular'} color={color} grow>
              {name}
            </AppText>
            <AppText
              variant="caption"
              weight={isLatest ? 'bold' : 'regular'}
              color={isLatest ? color : 'muted'}
            >
              {time}
            </AppText>
          </Row>
        );
      })}
    </View>
  );
}

/** Half of the line between two dots, coloured by the later one. */
function Link({ to }: { to?: Progress }) {
  return <View style={[styles.link, to && (to === 'pending' ? styles.ahead : styles.done)]} />;
}

function Dot({ progress }: { progress: Progress }) {
  const Mark = progress === 'done' ? Check : progress === 'stopped' ? X : null;
  return (
    <View style={[styles.dot, styles[progress]]}>
      {Mark && <Mark size={12} strokeWidth={3.5} color={palette.white} />}
      {progress === 'current' && <View style={styles.core} />}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { minHeight: 30, paddingHorizontal: space.sm },
  rail: { alignSelf: 'stretch', alignItems: 'center' },
  link: { flex: 1, width: 2 },
  ahead: { backgroundColor: palette.line },
  dot: {
    width: size.icon,
    height: size.icon,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  done: { backgroundColor: palette.brand },
  current: {
    borderWidth: 2,
    borderColor: palette.brand,
    boxShadow: `0 0 0 4px ${palette.brandEdge}`,
  },
  pending: { borderWidth: 2, borderColor: palette.handle },
  stopped: { backgroundColor: palette.redFill },
  core: {
    width: space.sm,
    height: space.sm,
    borderRadius: radius.round,
    backgroundColor: palette.brand,
  },
});
