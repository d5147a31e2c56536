import type { Order } from '@huacal/contract';
import type { LucideIcon } from 'lucide-react-native';
import CircleX from 'lucide-react-native/icons/circle-x';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import PackageCheck from 'lucide-react-native/icons/package-check';
import { useTranslation } from 'react-i18next';
import { useOutcome } from '../../hooks/customer/useOutcome';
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
