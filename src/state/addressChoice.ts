import { keptSlice } from '../services/core/kept';

export const useAddressChoice = keptSlice<{ addressId: string | null }>('addressChoice', 1, () => ({
  addressId: null,
}));

export function chooseAddress(addressId: string): void {
  useAddressChoice.setState({ addressId });
}
