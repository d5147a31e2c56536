import { formatPesos, type Order, type Role } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { describeEnding } from '../../services/orders/ending';

/** `describeEnding` in the user's language. */
export function useEnding(order: Order, role: Role) {
  const { t } = useTranslation('ending');
  const { cause, goods, money } = describeEnding(order, role);
  const [moneyKey, amountCents = 0] = money;
  const values = {
    store: order.store.name,
    amount: formatPesos(amountCents),
    subtotal: formatPesos(order.subtotalCents),
    cash: formatPesos(order.cashCollectedCents ?? 0),
  };
  const causeText = t(`cause.${cause}`);
  const reason = order.rejectReason ?? order.cancelReason;
  return {
    cause: reason ? `${causeText} “${reason}”` : causeText,
    goods: goods && t(`goods.${goods}`, values),
    money: t(`money.${moneyKey}`, values),
  };
}
