import { useMutation, useQuery } from '@tanstack/react-query';
import { showFailure } from '../../services/core/showFailure';
import { refreshMoney, storeHandoversQuery } from '../../services/money/money.service';
import {
  acceptInvitation,
  declineInvitation,
  inviteStaff,
  leaveWorkplace,
  refreshStaff,
  removeStaff,
  staffQuery,
} from '../../services/store/staff.service';
import { useMe } from '../account/useMe';
import { useRefreshOn } from '../shared/useRefreshOn';
import { useOwnStoreId } from './useOwnStore';

/** Staff hold the store role without the owner's prices, settings, Payouts and staff. */
export const useIsStaff = (): boolean => Boolean(useMe().workplace);

export function useStaffList() {
  useRefreshOn('staff:changed', refreshStaff);
  return useQuery({ ...staffQuery(useOwnStoreId()), refetchOnMount: 'always' });
}

export function useInviteStaff(onSuccess: () => void) {
  const storeId = useOwnStoreId();
  return useMutation({ mutationFn: (phone: string) => inviteStaff(storeId, phone), onSuccess });
}

export function useRemoveStaff(onSuccess: () => void) {
  const storeId = useOwnStoreId();
  return useMutation({ mutationFn: (staffId: string) => removeStaff(storeId, staffId), onSuccess });
}

export function useInvitationAnswer(invitationId: string) {
  return {
    accept: useMutation({ mutationFn: () => acceptInvitation(invitationId), onError: showFailure }),
    decline: useMutation({
      mutationFn: () => declineInvitation(invitationId),
      onError: showFailure,
    }),
  };
}

export const useLeaveWorkplace = () => useMutation({ mutationFn: leaveWorkplace });

export function useStoreHandovers() {
  useRefreshOn('money:changed', refreshMoney);
  return useQuery(storeHandoversQuery(useOwnStoreId()));
}
