import type { Vehicle } from '@huacal/contract';
import { refreshMe } from '../auth/account.service';
import { api } from '../core/api';
import { queryClient } from '../core/queries';
import { driverQuery } from './driver.service';

export async function applyAsDriver(vehicle: Vehicle): Promise<void> {
  queryClient.setQueryData(driverQuery.queryKey, await api('applyAsDriver', { body: { vehicle } }));
  await refreshMe();
}
