import { queryOptions } from '@tanstack/react-query';
import { switchRole } from '../../state/role';
import { meQuery, refreshMe } from '../auth/account.service';
import { api } from '../core/api';
import { queryClient } from '../core/queries';

export const staffQuery = (id: string) =>
  queryOptions({
    queryKey: ['staff', id],
    queryFn: async ({ signal }) => (await api('listStaff', { params: { id }, signal })).items,
  });

export const refreshStaff = (): Promise<void> =>
  queryClient.invalidateQueries({ queryKey: ['staff'] });

// Each action refetches after a failure too, since only the response may have been lost.

export const inviteStaff = (id: string, phone: string) =>
  api('inviteStaff', { params: { id }, body: { phone } }).finally(refreshStaff);

export const removeStaff = (id: string, staffId: string) =>
  api('removeStaff', { params: { id, sid: staffId } }).finally(refreshStaff);

export async function acceptInvitation(id: string): Promise<void> {
  await api('acceptInvitation', { params: { id } }).finally(refreshMe);
  if (queryClient.getQueryData(meQuery.queryKey)?.workplace) {
    switchRole('store');
  }
}

export const declineInvitation = (id: string) =>
  api('declineInvitation', { params: { id } }).finally(refreshMe);

export const leaveWorkplace = () => api('leaveWorkplace').finally(refreshMe);
