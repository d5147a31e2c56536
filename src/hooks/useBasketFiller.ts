import { limits } from '@huacal/contract';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { currentBasket, setBasket } from '../state/basket';
import { showToast } from '../state/toasts';
import { limitPassedBy, withLine, type Basket } from '../utils/basket';

interface Filling extends Basket {
  /** Takes the place of what the basket holds, even from the same store. */
  replaces?: boolean;
  onDone?: () => void;
  onTooMany?: (message: string) => void;
}

/** What `ClearBasketDialog` needs in order to ask. */
export interface ClearQuestion {
  visible: boolean;
  onConfirm: () => void;
  onClose: () => void;
}

const warn = (message: string) => showToast(message, 'amber');

/** The one way into the basket. It holds one store's things, so another store's raise a question. */
export function useBasketFiller() {
  const { t } = useTranslation('shopping');
  const [waiting, setWaiting] = useState<Filling>();

  const fill = useCallback(
    (filling: Filling) => {
      const { store, replaces, onDone, onTooMany = warn } = filling;
      const held = currentBasket();
      if (held && (replaces || held.store.id !== store.id)) {
        setWaiting(filling);
        return;
      }
      const lines = filling.lines.reduce(withLine, held?.lines ?? []);
      const limit = limitPassedBy(lines);
      if (limit) {
        onTooMany(
          t(`tooMany.${limit}`, { quantity: limits.quantity.max, lines: limits.linesPerOrder }),
        );
        return;
      }
      setBasket({ store, lines });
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
        setBasket(null);
        fill(waiting);
      }
    },
  };

  return { fill, question };
}
