import type { Product } from '@huacal/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showFailure } from '../../services/core/showFailure';
import type { CartLine } from '../../services/customer/cart';
import { shelvesQuery } from '../../services/customer/stores.service';
import { findProduct } from '../../services/store/storeEdit';
import { useIsOnline } from '../../state/link';
import { showToast } from '../../state/toasts';
import { useSheet } from '../shared/useSheet';

/** Opens a cart line in the Item sheet, with its product's current options. */
export function useLineEditor(storeId: string) {
  const { t } = useTranslation('shopping');
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const sheet = useSheet<{ line: CartLine; product: Product }>();

  const { mutate, isPending, variables } = useMutation({
    async mutationFn(line: CartLine) {
      const query = shelvesQuery(storeId);
      const menu = await (isOnline ? client.fetchQuery(query) : client.ensureQueryData(query));
      return findProduct(menu.sections, line.productId);
    },
    onError: showFailure,
    onSuccess: (product, line) =>
      product
        ? sheet.open({ line, product })
        : showToast(t('again.missing', { names: line.name }), 'amber'),
  });

  return { sheet, open: mutate, loadingLineKey: isPending ? variables.key : undefined };
}

export type LineEditor = ReturnType<typeof useLineEditor>;
