import type { Vehicle } from '@huacal/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { messageOf } from '../../services/core/ApiError';
import { applyAsDriver } from '../../services/driver/application.service';
import { driverQuery } from '../../services/driver/driver.service';
import { useIdentityForm } from '../account/useIdentityForm';
import { useMe } from '../account/useMe';

export function useDriverApplication() {
  const application = useMe().driver;
  const sent = useQuery({ ...driverQuery, enabled: application?.approval === 'refused' });
  const [chosen, choose] = useState<Vehicle>();
  const vehicle = chosen ?? sent.data?.vehicle ?? 'motorbike';
  const identity = useIdentityForm({ requiresLegalName: true });
  const sending = useMutation({ mutationFn: applyAsDriver });
  return {
    application,
    vehicle,
    choose,
    control: identity.control,
    submit: () => identity.submit(changes => sending.mutate({ vehicle, ...changes })),
    isUnsaved: identity.isDirty && !sending.isSuccess,
    isSending: sending.isPending,
    failure: sending.error && messageOf(sending.error),
  };
}
