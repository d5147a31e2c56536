import { billOf, describeChange, formatPesos } from '@huacal/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CartLineRow } from '../../components/customer/CartLineRow';
import { EmptyCart } from '../../components/customer/EmptyCart';
import { BillWell } from '../../components/order';
import {
  AppText,
  Banner,
  Button,
  Column,
  Dialog,
  GlassHeader,
  IconButton,
  Picture,
  Row,
  Rule,
  Screen,
} from '../../components/shared';
import { useLanguage } from '../../hooks/shared/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { setCart, useCart } from '../../state/cart';
import { space } from '../../theme';
import { countOf, shortfallOf } from '../../services/customer/cart';

export function CartScreen({ navigation }: ScreenProps<'Cart'>) {
  const { t } = useTranslation(['shopping', 'common']);
  const language = useLanguage();
  const cart = useCart();
  const [isAsking, setAsking] = useState(false);

  if (!cart) {
    return <EmptyCart />;
  }
  const { store, lines } = cart;
  const bill = billOf(lines, store.deliveryFeeCents, 0);
  const shortfall = shortfallOf(cart);

  return (
    <Screen
      ground="white"
      header={
        <GlassHeader
          title={t('cart.title')}
          trailing={
            <IconButton
              icon={Trash}
              variant="plain"
              label={t('cart.clear')}
              onPress={() => setAsking(true)}
            />
          }
        />
      }
      footer={
        <>
          {shortfall && <Banner message={describeChange(shortfall, language)} />}
          <Button
            label={t('common:continue')}
            amount={formatPesos(bill.totalCents)}
            trailingIcon={ArrowRight}
            onPress={() => navigation.navigate('ConfirmOrder')}
          />
        </>
      }
    >
      <Row gap="md">
        <Picture path={store.logoUrl} category={store.category} size={space.huge} thumbnail />
        <Column grow>
          <AppText role="heading" variant="title">
            {store.name}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('products', { count: countOf(lines) })}
          </AppText>
        </Column>
      </Row>
      <Rule dashed />
      <Column role="list" gap="lg">
        {lines.map(line => (
          <CartLineRow key={line.key} line={line} category={store.category} />
        ))}
      </Column>
      <Button
        variant="dashed"
        compact
        icon={Plus}
        label={t('cart.addMore')}
        onPress={() => navigation.popTo('StoreMenu', { storeId: store.id })}
      />
      <BillWell bill={bill} itemCount={countOf(lines)} />
      <Dialog
        visible={isAsking}
        icon={Trash}
        tone="red"
        title={t('clear.title')}
        message={t('cart.clearMessage', { store: store.name })}
        confirmLabel={t('cart.clear')}
        onConfirm={() => setCart(null)}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
