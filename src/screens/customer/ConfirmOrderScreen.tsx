import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type TextInput } from 'react-native';
import { PinPreview } from '../../components/address/PinPreview';
import { CardVerificationStep } from '../../components/customer/CardVerificationStep';
import { CartLineSheet } from '../../components/customer/CartLineSheet';
import { CashPayment } from '../../components/customer/CashPayment';
import { CheckoutFooter } from '../../components/customer/CheckoutFooter';
import { DriverAvailabilityBanner } from '../../components/customer/DriverAvailabilityBanner';
import { EmptyCart } from '../../components/customer/EmptyCart';
import { PaymentMethods } from '../../components/customer/PaymentMethods';
import { TipChoice } from '../../components/customer/TipChoice';
import { CardOnFile } from '../../components/money/CardOnFile';
import { BillWell } from '../../components/order';
import { FulfillmentChoice } from '../../components/pickup/FulfillmentChoice';
import { Banner, GlassHeader, Screen } from '../../components/shared';
import { useCheckout } from '../../hooks/customer/useCheckout';
import { useCardVerification } from '../../state/cardVerification';
import { useCart } from '../../state/cart';
import { space } from '../../theme';
import { countOf, type Cart } from '../../services/customer/cart';

export function ConfirmOrderScreen() {
  const cart = useCart();
  return cart ? <OrderForm cart={cart} /> : <EmptyCart />;
}

function OrderForm({ cart }: { cart: Cart }) {
  const { t } = useTranslation(['shopping', 'pickup']);
  const checkout = useCheckout(cart);
  const verification = useCardVerification(({ pending }) => pending);
  const { choices, choose, bill, acceptsCard, isPickup } = checkout;
  const fields = { payWith: useRef<TextInput>(null), tip: useRef<TextInput>(null) };

  function place() {
    const faulty = checkout.place();
    if (faulty) {
      fields[faulty].current?.focus();
    }
  }

  if (verification) {
    return <CardVerificationStep {...verification} />;
  }
  return (
    <Screen
      ground="white"
      header={<GlassHeader title={t('checkout.title')} subtitle={cart.store.name} />}
      footer={<CheckoutFooter checkout={checkout} onPlace={place} />}
      contentStyle={styles.form}
    >
      {(checkout.allowsPickup || isPickup) && (
        <FulfillmentChoice
          value={bill.fulfillment}
          onChange={fulfillment => choose({ fulfillment })}
        />
      )}
      <DriverAvailabilityBanner availability={checkout.driverAvailability} />
      {checkout.address && <PinPreview address={checkout.address} />}
      <PaymentMethods
        method={choices.method}
        acceptsCard={acceptsCard}
        onChange={method => choose({ method })}
      />
      {choices.method === 'cash' && isPickup && (
        <Banner tone="green" message={t('pickup:checkout.payAtStore')} />
      )}
      {checkout.needsPayWith && (
        <CashPayment
          totalCents={bill.totalCents}
          payWith={choices.payWith}
          onChange={payWith => choose({ payWith })}
          error={checkout.payWithError}
          fieldRef={fields.payWith}
        />
      )}
      {choices.method === 'card' && acceptsCard && <CardOnFile />}
      {!isPickup && (
        <TipChoice
          tipCents={choices.tipCents}
          onChange={tipCents => choose({ tipCents })}
          error={checkout.tipError}
          fieldRef={fields.tip}
        />
      )}
      <BillWell bill={bill} itemCount={countOf(cart.lines)} />
      <CartLineSheet store={cart.store} editor={checkout.lineEditor} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: space.xl },
});
