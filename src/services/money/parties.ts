import type { Holding } from '@huacal/contract';
import { translator } from '../../copy';

/** The store's name for a driver, and the driver's for a store. */
export const getOtherPartyName = (
  { driverName, storeName }: Pick<Holding, 'driverName' | 'storeName'>,
  role: 'driver' | 'store',
): string => (role === 'driver' ? storeName : (driverName ?? translator.t('order:deletedPerson')));
