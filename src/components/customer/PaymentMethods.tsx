import type { PaymentMethod } from '@huacal/contract';
import Banknote from 'lucide-react-native/icons/banknote';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTown } from '../../hooks/shared/useTown';
import { AppText, ChoiceCard, Column, Row } from '../shared';

interface PaymentMethodsProps {
  method: PaymentMethod;
  acceptsCard: boolean;
  onChange: (method: PaymentMethod) => void;
}

export function PaymentMethods({ method, acceptsCard, onChange }: PaymentMethodsProps) {
  const { t } = useTranslation('shopping');
  const { takesCards } = useTown();
  return (
    <Column gap="sm">
      <AppText weight="bold">{t('checkout.method')}</AppText>
      <Row role="radiogroup" aria-label={t('checkout.method')} wrap>
        <ChoiceCard
          label={t('checkout.cash')}
          detail={takesCards && !acceptsCard ? t('checkout.cashOnly') : undefined}
          icon={Banknote}
          iconColor="green"
          selected={method === 'cash'}
          onPress={() => onChange('cash')}
          style={styles.choice}
        />
        {acceptsCard && (
          <ChoiceCard
            label={t('checkout.card')}
            icon={CreditCard}
            selected={method === 'card'}
            onPress={() => onChange('card')}
            style={styles.choice}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  // With large text the cards exceed half the row, and wrap.
  choice: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
});
