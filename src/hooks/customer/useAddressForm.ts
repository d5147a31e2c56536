import { zodResolver } from '@hookform/resolvers/zod';
import { addressForm, isInBox, issuesIn, type Address, type Point } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { getPorts } from '../../services/core/ports';
import {
  keepAddress,
  updateAddress,
  type AddressBody,
} from '../../services/customer/addresses.service';
import { useLanguage } from '../shared/useLanguage';
import { useTown } from '../shared/useTown';

const writtenPart = addressForm.omit({ lat: true, lng: true });

interface AddressFormOptions {
  /** Undefined for a new address. */
  address?: Address;
  firstLabel: string;
  onSaved: (address: Address) => void;
}

export function useAddressForm({ address, firstLabel, onSaved }: AddressFormOptions) {
  const { box } = useTown();
  const [id] = useState(() => address?.id ?? getPorts().device.randomId());
  const [movedPin, setPin] = useState<Point>();
  const { control, handleSubmit, formState, setFocus } = useForm({
    resolver: zodResolver(writtenPart, issuesIn(useLanguage())),
    defaultValues: {
      label: address?.label ?? firstLabel,
      text: address?.text ?? '',
      reference: address?.reference ?? '',
    },
  });
  const save = useMutation({
    mutationFn: (body: AddressBody) => (address ? updateAddress(address, body) : keepAddress(body)),
  });

  const pin = movedPin ?? address ?? null;
  const isPinGood = pin !== null && isInBox(pin, box);
  const pinFault = pin ? ('pinOutside' as const) : ('pinMissing' as const);
  // A new address gets its pin from the phone unasked, which alone is nothing to lose.
  const hasChanges = formState.isDirty || (address !== undefined && movedPin !== undefined);

  return {
    control,
    setFocus,
    pin,
    setPin,
    pinFault: formState.isSubmitted && !isPinGood ? pinFault : undefined,
    submit: () =>
      handleSubmit(written => {
        if (isPinGood) {
          save.mutate({ ...written, id, lat: pin.lat, lng: pin.lng }, { onSuccess: onSaved });
        }
      })(),
    isSaving: save.isPending,
    isUnsaved: hasChanges && !save.isSuccess,
    failure: save.error,
  };
}

export type AddressFormState = ReturnType<typeof useAddressForm>;
