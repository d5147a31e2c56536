import { useQuery } from '@tanstack/react-query';
import type { Origin } from '../../services/customer/stores.service';
import { whereaboutsQuery } from '../../services/customer/whereabouts.service';
import { useChosenAddress } from './useAddresses';

/** Where the customer wants things brought. Only one with no address is asked for their location. */
export function useOrigin() {
  const { address, isPending } = useChosenAddress();
  const whereabouts = useQuery({
    ...whereaboutsQuery,
    enabled: !isPending && !address,
    notifyOnChangeProps: 'all',
  });
  const origin: Origin = address
    ? { name: `${address.lat},${address.lng}`, point: { lat: address.lat, lng: address.lng } }
    : { name: 'phone', point: whereabouts.data?.point };

  return {
    origin,
    address,
    trouble: address ? undefined : whereabouts.data?.trouble,
    isLocating: whereabouts.isFetching,
    locate: whereabouts.refetch,
  };
}
