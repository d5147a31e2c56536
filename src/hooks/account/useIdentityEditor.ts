import type { IdentityChanges, Vehicle } from '@huacal/contract';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { updateIdentity } from '../../services/auth/identity.service';
import { messageOf } from '../../services/core/ApiError';
import { driverQuery, updateDriver } from '../../services/driver/driver.service';
import { useIdentityForm } from './useIdentityForm';
import { useMe } from './useMe';

/** Corrects what an application gave, and a driver's vehicle. */
export function useIdentityEditor(onSaved: () => void) {
  const isDriver = useMe().driver !== null;
  const form = useIdentityForm({ requiresLegalName: false });
  const driver = useQuery({ ...driverQuery, enabled: isDriver });
  const [chosenVehicle, chooseVehicle] = useState<Vehicle>();
  const isVehicleChanged = chosenVehicle !== undefined && chosenVehicle !== driver.data?.vehicle;
  const save = useMutation({
    async mutationFn(changes: IdentityChanges) {
      // First, since the server refuses a vehicle that is too small for the orders in hand.
      if (isVehicleChanged) {
        await updateDriver({ vehicle: chosenVehicle });
      }
      await updateIdentity(changes);
    },
    onSuccess: onSaved,
  });

  return {
    role: isDriver ? ('driver' as const) : ('store' as const),
    query: form.query,
    control: form.control,
    vehicle: isDriver ? (chosenVehicle ?? driver.data?.vehicle) : undefined,
    chooseVehicle,
    submit: () => form.submit(save.mutate),
    isSaving: save.isPending,
    isUnsaved: (form.isDirty || isVehicleChanged) && !save.isSuccess,
    failure: save.error && messageOf(save.error),
  };
}
