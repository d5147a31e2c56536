import { useTranslation } from 'react-i18next';
import { getStopKey, type DeliveryStops } from '../../hooks/driver/useStops';
import { RuledHeading } from '../shared';
import { StopSetbackActions } from './StopActions';
import { StopCard } from './StopCard';

/** The current stop, the other stops in their planned sequence, and the current stop's setbacks. */
export function StopList({ stops, currentStop, isUnsent, canSelect, selectStop }: DeliveryStops) {
  const { t } = useTranslation('driver');
  const hasSeveralOrders = stops.some(stop => stop.order !== currentStop.order);
  return (
    <>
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
