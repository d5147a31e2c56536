import { formatPesosShort, type DriverAvailability, type Store } from '@huacal/contract';
import type { LucideIcon } from 'lucide-react-native';
import Clock from 'lucide-react-native/icons/clock';
import Footprints from 'lucide-react-native/icons/footprints';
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

export function useDriverShortageLabel(availability: DriverAvailability | null): string | null {
  const { t } = useTranslation('shopping');
  return availability === 'busy' || availability === 'none'
    ? t(`drivers.${availability}.label`)
    : null;
}

export function DeliveryFacts({
  etaMinutes,
  driverAvailability,
  deliveryFeeCents,
  allowsPickup,
}: {
  allowsPickup: boolean;
  driverAvailability: DriverAvailability | null;
  etaMinutes: number | null;
  deliveryFeeCents: number;
}) {
  const { t } = useTranslation(['shopping', 'pickup']);
  const fee = useFeeWords(deliveryFeeCents);
  const shortage = useDriverShortageLabel(driverAvailability);
  return (
    <>
      {etaMinutes !== null && driverAvailability !== 'none' && (
        <Fact icon={Clock} value={t('store.minutes', { minutes: etaMinutes })} />
      )}
      <Fact icon={Motorbike} label={t('store.fee')} value={fee} />
      {allowsPickup && <Fact icon={Footprints} value={t('pickup:offered')} />}
      {shortage && (
        <AppText variant="caption" weight="medium" color="amber">
          {shortage}
        </AppText>
      )}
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
