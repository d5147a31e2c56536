import { formatDistinctLine, formatPesos, getLineTotal, type Order } from '@huacal/contract';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getPorts } from '../../services/core/ports';
import { showFailure } from '../../services/core/showFailure';
import { summarizePayment } from '../../services/orders/paymentSummary';
import { useOutcome } from './useOutcome';
import { useTownTime } from '../shared/useTownTime';

const amountLine = (label: string, cents: number) => `${label}: ${formatPesos(cents)}`;

/** Shares the receipt as text, without the customer's address. */
export function useShareReceipt(order: Order) {
  const { t } = useTranslation(['tracking', 'order']);
  const townTime = useTownTime();
  const outcome = useOutcome(order);

  function shareReceipt() {
    const title = t('receipt.sharedTitle', { code: order.code });
    const paragraphs = [
      [title, order.store.name, townTime(order.placedAt, 'full'), outcome.title],
      order.items
        .filter(item => item.qty > 0)
        .map(item => {
          const line = formatDistinctLine(item, order.items).replace(/\u00A0/g, ' ');
          const names = [line, ...item.options.map(option => option.name)];
          return amountLine(names.join(', '), getLineTotal(item));
        }),
      [
        amountLine(t('order:bill.subtotal'), order.subtotalCents),
        ...(order.fulfillment === 'pickup'
          ? []
          : [
              amountLine(t('order:bill.fee'), order.deliveryFeeCents),
              amountLine(t('order:bill.tip'), order.tipCents),
            ]),
        `${amountLine(t('order:bill.total'), order.totalCents)} (${t(`order:method.${order.paymentMethod}`)})`,
      ],
      summarizePayment(order).lines.map(({ key, cents }) => {
        const label = t(`order:payment.${key}`);
        return cents === undefined ? label : amountLine(label, cents);
      }),
    ];
    return getPorts().files.shareText(
      title,
      paragraphs.map(lines => lines.join('\n')).join('\n\n'),
    );
  }

  return useMutation({ mutationFn: shareReceipt, onError: showFailure });
}
