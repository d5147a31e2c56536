import type { Order } from '@huacal/contract';
import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageCheck from 'lucide-react-native/icons/package-check';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { useTranslation } from 'react-i18next';
import { useOutcome } from '../../hooks/customer/useOutcome';
import { useHasPassed } from '../../hooks/shared/useHasPassed';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { tones, type Tone } from '../../theme';
import { atTime } from '../../services/orders/eta';
import { AppText, Card, Column, IconDisc, Row } from '../shared';

interface StandingCardProps {
  icon: LucideIcon;
  tone: Tone;
  title: string;
  detail: string;
}

/** Where an order stands when it has no arrival time to show. */
function StandingCard({ icon, tone, title, detail }: StandingCardProps) {
  const { wash, edge, text } = tones[tone];
  return (
    <Card role="status" aria-live="polite" style={{ backgroundColor: wash, borderColor: edge }}>
      <Row gap="md">
        <IconDisc icon={icon} tone={tone} size={48} />
        <Column grow gap="xxs">
          <AppText variant="title" color={text}>
            {title}
          </AppText>
          <AppText variant="caption">{detail}</AppText>
        </Column>
      </Row>
    </Card>
  );
}

export function WaitingCard({ order }: { order: Order }) {
  const { t } = useTranslation('tracking');
  const detail = t('waiting.deadline', atTime(useTownTime()(order.answerBy)));
  return <StandingCard icon={Hourglass} tone="brand" title={t('waiting.title')} detail={detail} />;
}

/** For an accepted pickup order: when it will be ready, and then until when the store keeps it. */
export function PickupCard({ order: { code, collectBy, promisedAt, placedAt } }: { order: Order }) {
  const { t } = useTranslation('pickup');
  const dueAt = collectBy ?? promisedAt ?? placedAt;
  const dueTime = atTime(useTownTime()(dueAt));
  const isOverdue = useHasPassed(Date.parse(dueAt));
  return collectBy ? (
    <StandingCard
      icon={ShoppingBag}
      tone={isOverdue ? 'amber' : 'green'}
      title={t('tracking.ready')}
      detail={isOverdue ? t('tracking.overdueHint') : t('tracking.readyHint', { ...dueTime, code })}
    />
  ) : (
    <StandingCard
      icon={Hourglass}
      tone={isOverdue ? 'amber' : 'brand'}
      title={isOverdue ? t('tracking.late') : t('tracking.preparing', dueTime)}
      detail={t('tracking.preparingHint')}
    />
  );
}

export function UnknownStatusCard() {
  const { t } = useTranslation('update');
  return (
    <StandingCard icon={Download} tone="amber" title={t('orderChanged')} detail={t('suggestion')} />
  );
}

export function OutcomeCard({ order }: { order: Order }) {
  const outcome = useOutcome(order);
  return order.status === 'delivered' ? (
    <StandingCard icon={PackageCheck} tone="green" {...outcome} />
  ) : (
    <StandingCard icon={CircleX} tone="red" {...outcome} />
  );
}
