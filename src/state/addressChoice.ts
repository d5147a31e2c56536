import { createPersistedSlice } from '../services/core/persisted';

export const useAddressChoice = createPersistedSlice<{ addressId: string | null }>(
  'addressChoice',
  () => ({
    addressId: null,
  }),
);

export function chooseAddress(addressId: string): void {
  useAddressChoice.setState({ addressId });
}
