import type { DriverAvailability } from '@huacal/contract';
import Motorbike from 'lucide-react-native/icons/motorbike';
import { useTranslation } from 'react-i18next';
import { Banner } from '../shared';

/** Draws only when drivers are busy or absent. */
export function DriverAvailabilityBanner({
  availability,
}: {
  availability: DriverAvailability | null | undefined;
}) {
  const { t } = useTranslation('shopping');
  return availability === 'busy' || availability === 'none' ? (
    <Banner
      icon={Motorbike}
      title={t(`drivers.${availability}.title`)}
      message={t(`drivers.${availability}.message`)}
    />
  ) : null;
}
