import { formatPesos, type Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useTown } from '../shared/useTown';

/** What follows for the driver if `order` is cancelled at the door. */
export function useReturnTerms({ store, deliveryFeeCents }: Order): string {
  const { t } = useTranslation('cancellation');
  const amount = formatPesos(Math.min(deliveryFeeCents, useTown().returnFeeLimitCents));
  return t('startReturn.message', { store: store.name, amount });
}
