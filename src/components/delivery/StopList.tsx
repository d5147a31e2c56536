import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useTranslation } from 'react-i18next';
import { getStopKey, type DeliveryStops } from '../../hooks/driver/useStops';
import { Banner, RuledHeading } from '../shared';
import { StopSetbackActions } from './StopActions';
import { StopCard } from './StopCard';

/** The current stop, the other stops in their planned sequence, and the current stop's setbacks. */
export function StopList({ stops, currentStop, isUnsent, canSelect, selectStop }: DeliveryStops) {
  const { t } = useTranslation('driver');
  const hasSeveralOrders = stops.some(stop => stop.order !== currentStop.order);
  // Their cards move to the end of the list, out of sight.
  const unsentStops = stops.filter(stop => stop !== currentStop && isUnsent(stop));
  return (
    <>
      {unsentStops.map(({ order }) => (
        <Banner
          key={order.id}
          tone="green"
          icon={CloudUpload}
          message={`#${order.code} · ${t('delivery.unsent.title')}`}
        />
      ))}
      {stops.map((stop, index) => (
        <StopCard
          key={getStopKey(stop)}
          stop={stop}
          number={hasSeveralOrders ? index + 1 : undefined}
          isCurrent={stop === currentStop}
          isUnsent={isUnsent(stop)}
          onSelect={canSelect(stop) ? () => selectStop(stop) : undefined}
        />
      ))}
      {hasSeveralOrders && (
        <RuledHeading title={t('stop.setbacks', { code: currentStop.order.code })} />
      )}
      <StopSetbackActions key={getStopKey(currentStop)} stop={currentStop} />
    </>
  );
}
