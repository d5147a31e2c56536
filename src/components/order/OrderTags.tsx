import { formatPesos, type Order, type OrderStatus, type PaymentMethod } from '@huacal/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { getStatusKey } from '../../services/orders/statusKey';
import type { Tone } from '../../theme';
import { Tag } from '../shared';

const ENDING_TONES: Partial<Record<OrderStatus, Tone>> = {
  delivered: 'green',
  rejected: 'red',
  cancelled: 'red',
};

export const methodIcons = { cash: Banknote, card: CreditCard };

export function StatusTag({ order }: { order: Pick<Order, 'status' | 'fulfillment'> }) {
  const { t } = useTranslation('order');
  const ending = ENDING_TONES[order.status];
  return <Tag label={t(getStatusKey(order))} tone={ending ?? 'brand'} dot={!ending} />;
}

interface PaymentTagProps {
  method: PaymentMethod;
  /** For a driver: a cash order's tag then says how much to collect. */
  collectCents?: number;
}

export function PaymentTag({ method, collectCents }: PaymentTagProps) {
  const { t } = useTranslation('order');
  const isCash = method === 'cash';
  const label =
    isCash && collectCents !== undefined
      ? t('collect', { amount: formatPesos(collectCents) })
      : t(`method.${method}`);
  return <Tag label={label} tone={isCash ? 'amber' : 'green'} icon={methodIcons[method]} />;
}
