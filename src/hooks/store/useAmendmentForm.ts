import {
  amendLine,
  getAgreedValues,
  getLineTotal,
  priceLine,
  priceReplacement,
  type LineAmendment,
  type Order,
  type OrderItem,
  type Product,
  type ReplacementChoice,
} from '@huacal/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getPorts } from '../../services/core/ports';
import { isLastLine, parseGrams } from '../../services/orders/amendments';
import { markSoldOut } from '../../services/store/menuEditing.service';
import { useOrderStep } from '../orders/useOrderStep';

type Mode = 'quantity' | 'weight' | 'replace' | 'remove';

export interface ReplacementDraft extends ReplacementChoice {
  product: Product & { sectionName: string };
}

function listModes(item: OrderItem): Mode[] {
  const agreed = getAgreedValues(item);
  const measure = agreed.grams === null ? 'quantity' : 'weight';
  if (item.qty === 0 && item.proposal?.status !== 'pending') {
    return [measure, 'replace'];
  }
  const isAdjustable = measure === 'weight' || agreed.qty > 1;
  return isAdjustable ? [measure, 'replace', 'remove'] : ['remove', 'replace'];
}

/** The store's change to one line: its inputs, its preview and its submission. */
export function useAmendmentForm(
  order: Order,
  item: OrderItem,
  isVisible: boolean,
  onClose: () => void,
) {
  const { t } = useTranslation('amend');
  const agreed = getAgreedValues(item);
  // Fixed when the sheet opens, so that it does not change while the sheet slides away.
  const [modes] = useState(() => listModes(item));
  const [mode, setMode] = useState<Mode>(modes[0] ?? 'remove');
  const [qty, setQty] = useState(item.qty || agreed.qty);
  const [gramsText, setGramsText] = useState(String(item.grams ?? ''));
  const [draft, setDraft] = useState<ReplacementDraft & { proposalId: string }>();
  const [isSoldOut, setSoldOut] = useState(false);
  const [isSubmitted, setSubmitted] = useState(false);

  const grams = parseGrams(gramsText);
  const amendments: Record<Mode, LineAmendment | null> = {
    quantity: { qty },
    weight: grams === null ? null : { qty: 1, grams },
    remove: { qty: 0 },
    replace: null,
  };
  const amendment = amendments[mode];
  const preview =
    mode === 'replace'
      ? draft && priceReplacement(item, draft.product, draft)
      : amendment && amendLine(item, amendment);
  const offersSoldOut = mode === 'quantity' ? qty < agreed.qty : mode !== 'weight';
  const cancelsOrder = mode === 'remove' && isLastLine(order, item);

  function finish() {
    if (offersSoldOut && isSoldOut) {
      markSoldOut(item.productId, item.nameSnapshot);
    }
    onClose();
  }

  const options = { inModal: isVisible, done: t('sheet.saved'), onDone: finish };
  const amend = useOrderStep('amendOrder', order.id, options);
  const restore = useOrderStep('amendOrder', order.id, { ...options, onDone: onClose });
  const propose = useOrderStep('proposeReplacement', order.id, {
    ...options,
    done: t('replace.sent'),
  });
  const step = mode === 'replace' ? propose : amend;

  function submit() {
    setSubmitted(true);
    if (amendment) {
      void amend.take({ items: [{ id: item.id, ...amendment }] });
    } else if (mode === 'replace' && draft) {
      const { product, proposalId, ...choice } = draft;
      if (priceLine(product, choice.optionIds).faults.length === 0) {
        void propose.take({ ...choice, id: proposalId, itemId: item.id, productId: product.id });
      }
    }
  }

  return {
    modes,
    mode,
    setMode,
    agreed,
    qty,
    setQty,
    gramsText,
    setGramsText,
    grams,
    draft,
    // A retry of the same draft keeps its id, so the server makes one proposal of it.
    setDraft: (next?: ReplacementDraft) =>
      setDraft(next && { ...next, proposalId: getPorts().device.randomId() }),
    isSubmitted,
    soldOut: offersSoldOut ? { value: isSoldOut, onChange: setSoldOut } : undefined,
    cancelsOrder,
    preview: preview && {
      line: preview,
      totalCents: order.totalCents - getLineTotal(item) + getLineTotal(preview),
    },
    failure: step.failure ?? restore.failure,
    submitButton: {
      ...step.button,
      disabled: step.button.disabled || (mode === 'replace' && !draft),
      onPress: submit,
    },
    restoreButton: {
      ...restore.button,
      onPress: () => restore.take({ items: [{ id: item.id, restore: true }] }),
    },
  };
}

export type AmendmentForm = ReturnType<typeof useAmendmentForm>;
