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

export function useFeeWords(deliveryFeeCents: number): string {
  const { t } = useTranslation('shopping');
  return deliveryFeeCents === 0 ? t('store.free') : formatPesosShort(deliveryFeeCents);
}

export function DeliveryFacts({
  etaMinutes,
  deliveryFeeCents,
}: {
  etaMinutes: number | null;
  deliveryFeeCents: number;
}) {
  const { t } = useTranslation('shopping');
  const fee = useFeeWords(deliveryFeeCents);
  return (
    <>
      {etaMinutes !== null && (
        <Fact icon={Clock} value={t('store.minutes', { minutes: etaMinutes })} />
      )}
      <Fact icon={Motorbike} label={t('store.fee')} value={fee} />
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

export const spokenRating = ({ rating }: Pick<Store, 'rating'>) =>
  rating && `${rating.average.toFixed(1)} ★`;

export function RatingFact({ rating }: Pick<Store, 'rating'>) {
  return (
    rating && (
      <Row gap="xs">
        <Star size={size.inlineIcon} color={palette.star} fill={palette.star} />
        <AppText variant="caption" weight="bold">
          {rating.average.toFixed(1)}
        </AppText>
      </Row>
    )
  );
}
