import { formatPesosShort, type Store } from '@huacal/contract';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Motorbike from 'lucide-react-native/icons/motorbike';
import Star from 'lucide-react-native/icons/star';
import { useTranslation } from 'react-i18next';
import { palette, size } from '../../theme';
import { AppText, Row, Tag } from '../shared';

export function Fact({
  icon: Icon,
  label,
  value,
}: {
  icon: LucideIcon;
  label?: string;
  value: string;
}) {
  return (
    <Row gap="xs">
      <Icon size={size.inlineIcon} color={palette.brand} />
      <AppText variant="caption" color="muted">
        {label ? `${label} ` : null}
        <AppText variant="caption" weight="bold">
          {value}
        </AppText>
      </AppText>
    </Row>
  );
}

export function DeliveryFacts({
  etaMinutes,
  deliveryFeeCents,
}: {
  etaMinutes: number | null;
  deliveryFeeCents: number;
}) {
  const { t } = useTranslation('shopping');
  return (
    <>
      {etaMinutes !== null && (
        <Fact icon={Clock} value={t('store.minutes', { minutes: etaMinutes })} />
      )}
      <Fact
        icon={Motorbike}
        label={t('store.fee')}
        value={deliveryFeeCents === 0 ? t('store.free') : formatPesosShort(deliveryFeeCents)}
      />
    </>
  );
}

export function OpenTag({ openNow }: { openNow: boolean }) {
  const { t } = useTranslation('shopping');
  return openNow ? (
    <Tag tone="green" dot label={t('store.open')} />
  ) : (
    <Tag label={t('store.closed')} />
  );
}

export function RatingFact({ rating }: Pick<Store, 'rating'>) {
  const { t } = useTranslation('shopping');
  if (!rating) {
    return null;
  }
  const average = rating.average.toFixed(1);
  return (
    <Row
      gap="xs"
      accessible
      role="img"
      aria-label={t('store.rating', { average, count: rating.count })}
    >
      <Star size={size.inlineIcon} color={palette.star} fill={palette.star} />
      <AppText variant="caption" weight="bold">
        {average}
      </AppText>
    </Row>
  );
}
