import { straightMeters, type Order } from '@huacal/contract';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { useTown } from '../../hooks/shared/useTown';
import { getFreshPosition } from '../../services/driver/latestFix';
import { formatDistance } from '../../utils/distance';
import { Banner } from '../shared';

/** Asks a driver who is about to confirm Delivered away from the customer's pin. */
export function FarFromPinBanner({ order: { addressSnapshot, code } }: { order: Order }) {
  const { t } = useTranslation('door');
  const { doorMeters } = useTown();
  const position = getFreshPosition();
  const meters = position && addressSnapshot ? straightMeters(position, addressSnapshot) : 0;
  if (meters <= doorMeters) {
    return null;
  }
  return (
    <Banner
      icon={MapPinOff}
      title={t('far.title', { distance: formatDistance(meters) })}
      message={t('far.message', { code })}
    />
  );
}
