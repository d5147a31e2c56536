import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { CashPayment } from '../../components/customer/CashPayment';
import { CheckoutFooter } from '../../components/customer/CheckoutFooter';
import { EmptyBasket } from '../../components/customer/EmptyBasket';
import { PaymentMethods } from '../../components/customer/PaymentMethods';
import { TipChoice } from '../../components/customer/TipChoice';
import { CardOnFile } from '../../components/money/CardOnFile';
import { BillWell } from '../../components/order';
import { GlassHeader, Screen } from '../../components/shared';
import { useCheckout } from '../../hooks/useCheckout';
import { useBasket } from '../../state/basket';
import { space } from '../../theme';
import { countOf, type Basket } from '../../utils/basket';

export function ConfirmOrderScreen() {
  const basket = useBasket();
  return basket ? <OrderForm basket={basket} /> : <EmptyBasket />;
}

function OrderForm({ basket }: { basket: Basket }) {
  const { t } = useTranslation('shopping');
  const checkout = useCheckout(basket);
  const { choices, choose, bill, acceptsCard } = checkout;
  const fields = { payWith: useRef<TextInput>(null), tip: useRef<TextInput>(null) };

  function place() {
    const faulty = checkout.place();
    if (faulty) {
      fields[faulty].current?.focus();
    }
  }

  return (
    <Screen
      ground="white"
      header={<GlassHeader title={t('checkout.title')} subtitle={basket.store.name} />}
      footer={<CheckoutFooter checkout={checkout} onPlace={place} />}
      contentStyle={styles.form}
    >
      <PaymentMethods
        method={choices.method}
        acceptsCard={acceptsCard}
        onChange={method => choose({ method })}
      />
      {choices.method === 'cash' && (
        <CashPayment
          totalCents={bill.totalCents}
          payWith={choices.payWith}
          onChange={payWith => choose({ payWith })}
          error={checkout.payWithError}
          fieldRef={fields.payWith}
        />
      )}
      {choices.method === 'card' && acceptsCard && <CardOnFile />}
      <TipChoice
        tipCents={choices.tipCents}
        onChange={tipCents => choose({ tipCents })}
        error={checkout.tipError}
        fieldRef={fields.tip}
      />
      <BillWell bill={bill} itemCount={countOf(basket.lines)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.xl },
});
