import type { Order } from '@huacal/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showFailure } from '../../services/core/showFailure';
import { shelvesQuery, storefrontQuery } from '../../services/customer/stores.service';
import { showToast } from '../../state/toasts';
import { linesToRepeat } from '../../services/customer/cart';
import { useChosenAddress } from './useAddresses';
import { useCartFiller } from './useCartFiller';

/** Fills the cart from a past order, at today's prices. */
export function useOrderAgain({ storeId, items }: Order, onFilled: () => void) {
  const { t } = useTranslation('shopping');
  const client = useQueryClient();
  const { fill, question } = useCartFiller();
  const { address } = useChosenAddress();
  // The fee depends on the distance to this point.
  const point = address && { lat: address.lat, lng: address.lng };

  const { mutate, isPending } = useMutation({
    mutationFn: () =>
      Promise.all([
        client.fetchQuery(storefrontQuery(storeId, point)),
        client.fetchQuery(shelvesQuery(storeId)),
      ]),
    onError: showFailure,
    onSuccess: ([store, { sections }]) => {
      const { lines, missing } = linesToRepeat(
        items,
        sections.flatMap(section => section.products),
      );
      if (lines.length === 0) {
        showToast(t('again.nothingLeft'), 'amber');
        return;
      }
      const onDone = () => {
        if (missing.length > 0) {
          showToast(t('again.missing', { names: missing.join(', ') }), 'amber');
        }
        onFilled();
      };
      fill({ store, lines, replaces: true, onDone });
    },
  });

  return { start: () => mutate(), isPending, question };
}
