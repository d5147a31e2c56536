import { formatGrams, limits } from '@huacal/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentCart, editCart } from '../../state/cart';
import { showToast } from '../../state/toasts';
import { limitPassedBy, withLine, withLineReplaced, type Cart } from '../../services/customer/cart';

interface Filling extends Cart {
  /** Takes the place of what the cart holds, even from the same store. */
  replaces?: boolean;
  /** The key of the cart line that `lines` is an edit of. */
  editedKey?: string;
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
      const { store, replaces, editedKey, onDone, onTooMany = warn } = filling;
      const held = currentCart();
      if (held && (replaces || held.store.id !== store.id)) {
        setWaiting(filling);
        return;
      }
      const lines = filling.lines.reduce(
        (result, line) =>
          editedKey ? withLineReplaced(result, editedKey, line) : withLine(result, line),
        held?.lines ?? [],
      );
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
      // The cart keeps the fee that it began with, so that the quote reports a new one.
      const { deliveryFeeCents } = held?.store ?? store;
      if (editCart({ store: { ...store, deliveryFeeCents }, lines })) {
        onDone?.();
      }
    },
    [t],
  );

  const question: ClearQuestion = {
    visible: waiting !== undefined,
    onClose: () => setWaiting(undefined),
    onConfirm: () => {
      setWaiting(undefined);
      if (waiting && editCart(null)) {
        fill(waiting);
      }
    },
  };

  return { fill, question };
}
