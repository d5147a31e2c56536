import { useMutation, useQuery } from '@tanstack/react-query';
import { addressesQuery, forgetAddress } from '../../services/customer/addresses.service';
import { useAddressChoice } from '../../state/addressChoice';

export const useAddresses = () => useQuery(addressesQuery);

/** Where orders go: the address that was last chosen on this phone, or else the newest. */
export function useChosenAddress() {
  const { data: addresses, isPending } = useAddresses();
  const chosenId = useAddressChoice(choice => choice.addressId);
  return { address: addresses?.find(({ id }) => id === chosenId) ?? addresses?.[0], isPending };
}

export const useAddressRemoval = (onRemoved: () => void) =>
  useMutation({ mutationFn: forgetAddress, onSuccess: onRemoved });
