import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { queryClient } from '../../services/core/queries';
import { followOffers, offersQuery } from '../../services/driver/driver.service';

export function useOffers() {
  useEffect(followOffers, []);
  return useQuery(offersQuery);
}

export const refreshOffers = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: offersQuery.queryKey });
