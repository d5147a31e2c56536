import { formatPesos, formatPesosShort } from '@huacal/contract';
import Coins from 'lucide-react-native/icons/coins';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';
import { likelyPayments } from '../../services/customer/banknotes';
import type { PaymentChoices } from '../../state/cart';
import { Banner, Chip, ChipRow, Column, PesoField } from '../shared';

interface CashPaymentProps {
  totalCents: number;
  payWith: PaymentChoices['payWith'];
  onChange: (payWith: PaymentChoices['payWith']) => void;
  error: string | undefined;
  fieldRef: Ref<TextInput>;
}

/** What the customer will hand over, so that the driver can bring change. */
export function CashPayment({ totalCents, payWith, onChange, error, fieldRef }: CashPaymentProps) {
  const { t } = useTranslation('shopping');
  const cents = payWith === 'exact' ? totalCents : payWith;
  const changeCents = (cents ?? -1) - totalCents;
  return (
    <Column gap="sm">
      <PesoField
        ref={fieldRef}
        large
        label={t('checkout.payWith')}
        cents={cents}
        onChangeCents={onChange}
        error={error}
      />
      <ChipRow label={t('checkout.usualAmounts')}>
        <Chip
          grow
          label={t('checkout.exact')}
          selected={changeCents === 0}
          onPress={() => onChange('exact')}
        />
        {likelyPayments(totalCents).map(sum => (
          <Chip
            key={sum}
            grow
            label={formatPesosShort(sum)}
            selected={sum === cents}
            onPress={() => onChange(sum)}
          />
        ))}
      </ChipRow>
      {!error && changeCents >= 0 && (
        <Banner
          tone="green"
          icon={Coins}
          message={
            changeCents === 0
              ? t('checkout.noChange')
              : t('checkout.change', { amount: formatPesos(changeCents) })
          }
        />
      )}
    </Column>
  );
}
