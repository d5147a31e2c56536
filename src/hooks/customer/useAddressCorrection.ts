import { zodResolver } from '@hookform/resolvers/zod';
import {
  addressForm,
  isPinCorrectable,
  issuesIn,
  refusalMessage,
  type AddressSnapshot,
  type Point,
} from '@huacal/contract';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { diffAddress, isCorrectionApplied } from '../../services/orders/addressChanges';
import { useOrderStep } from '../orders/useOrderStep';
import { useLanguage } from '../shared/useLanguage';
import { useTown } from '../shared/useTown';

const textFields = addressForm.pick({ text: true, reference: true });

export function useAddressCorrection(
  orderId: string,
  address: AddressSnapshot,
  isVisible: boolean,
  onDone: () => void,
) {
  const { t } = useTranslation('door');
  const town = useTown();
  const language = useLanguage();
  const [movedPin, setPin] = useState<Point>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(textFields, issuesIn(language)),
    defaultValues: { text: address.text, reference: address.reference ?? '' },
  });
  const step = useOrderStep('correctAddress', orderId, {
    done: t('correction.saved'),
    inModal: isVisible,
    isApplied: isCorrectionApplied,
    onDone,
  });
  const pin = movedPin ?? address;
  const isPinValid = isPinCorrectable(address, pin, town);

  return {
    control,
    pin,
    setPin,
    isDirty: formState.isDirty || movedPin !== undefined,
    error: isPinValid
      ? step.failure
      : refusalMessage('pin_too_far', language, { meters: town.pinCorrectionMeters }),
    submitButton: {
      busy: step.button.busy,
      disabled: step.button.disabled || !isPinValid,
      onPress: () => handleSubmit(fields => step.take(diffAddress(address, fields, movedPin)))(),
    },
  };
}
