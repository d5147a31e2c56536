import type { RequestOf } from '@huacal/contract';
import { refreshMe } from '../auth/account.service';
import { api } from '../core/api';
import { queryClient } from '../core/queries';
import { driverQuery } from './driver.service';

export async function applyAsDriver(body: RequestOf<'applyAsDriver'>['body']): Promise<void> {
  queryClient.setQueryData(driverQuery.queryKey, await api('applyAsDriver', { body }));
  await refreshMe();
}
