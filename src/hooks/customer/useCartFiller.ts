import { formatGrams, limits } from '@huacal/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentCart, setCart } from '../../state/cart';
import { showToast } from '../../state/toasts';
import { limitPassedBy, withLine, type Cart } from '../../services/customer/cart';

interface Filling extends Cart {
  /** Takes the place of what the cart holds, even from the same store. */
  replaces?: boolean;
  onDone?: () => void;
  onTooMany?: (message: string) => void;
}

/** What `ClearCartDialog` needs in order to ask. */
export interface ClearQuestion {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

const warn = (message: string) => showToast(message, 'amber');

/** The one way into the cart. It holds one store's things, so another store's raise a question. */
export function useCartFiller() {
  const { t } = useTranslation('shopping');
  const [waiting, setWaiting] = useState<Filling>();

  const fill = useCallback(
    (filling: Filling) => {
      const { store, replaces, onDone, onTooMany = warn } = filling;
      const held = currentCart();
      if (held && (replaces || held.store.id !== store.id)) {
        setWaiting(filling);
        return;
      }
      const lines = filling.lines.reduce(withLine, held?.lines ?? []);
      const limit = limitPassedBy(lines);
      if (limit) {
        onTooMany(
          t(`tooMany.${limit}`, {
            quantity: limits.quantity.max,
            weight: formatGrams(limits.lineGrams),
            lines: limits.linesPerOrder,
          }),
        );
        return;
      }
      setCart({ store, lines });
      onDone?.();
    },
    [t],
  );

  const question: ClearQuestion = {
    visible: waiting !== undefined,
    onClose: () => setWaiting(undefined),
    onConfirm: () => {
      if (waiting) {
        setWaiting(undefined);
        setCart(null);
        fill(waiting);
      }
    },
  };

  return { fill, question };
}
