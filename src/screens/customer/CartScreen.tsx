import { formatPesos } from '@huacal/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AttemptNotice } from '../../components/customer/AttemptNotice';
import { CartLineRow } from '../../components/customer/CartLineRow';
import { CartLineSheet } from '../../components/customer/CartLineSheet';
import { CartNotice } from '../../components/customer/CartNotice';
import { EmptyCart } from '../../components/customer/EmptyCart';
import { BillWell } from '../../components/order';
import {
  AppText,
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
import { useLineEditor } from '../../hooks/customer/useLineEditor';
import { useTrackingOnPlaced } from '../../hooks/customer/usePlacing';
import { useQuote } from '../../hooks/customer/useQuote';
import type { ScreenProps } from '../../navigation/routes';
import { editCart, useCart } from '../../state/cart';
import { useIsSendingOrder } from '../../state/placing';
import { space } from '../../theme';
import { countOf, getCartBill, type Cart } from '../../services/customer/cart';

export function CartScreen(props: ScreenProps<'Cart'>) {
  const cart = useCart();
  // Checkout always lies over the Cart, so this serves both.
  useTrackingOnPlaced();
  return cart ? <FilledCart {...props} cart={cart} /> : <EmptyCart />;
}

function FilledCart({ navigation, cart }: ScreenProps<'Cart'> & { cart: Cart }) {
  const { t } = useTranslation(['shopping', 'common']);
  const { store, lines } = cart;
  const review = useQuote(cart);
  const editor = useLineEditor(store.id);
  const isSending = useIsSendingOrder();
  const [isAsking, setAsking] = useState(false);
  const bill = getCartBill(cart, review.fulfillment);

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
              disabled={isSending}
              onPress={() => setAsking(true)}
            />
          }
        />
      }
      footer={
        <>
          <CartNotice review={review} editor={editor} />
          <Button
            label={t('common:continue')}
            amount={formatPesos(bill.totalCents)}
            trailingIcon={ArrowRight}
            onPress={() => navigation.navigate('ConfirmOrder')}
          />
        </>
      }
    >
      <AttemptNotice />
      <Row gap="md">
        <Picture
          path={store.logoUrl}
          name={store.name}
          category={store.category}
          size={space.huge}
          thumbnail
        />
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
          <CartLineRow
            key={line.key}
            line={line}
            category={store.category}
            isLoading={editor.loadingLineKey === line.key}
            disabled={isSending}
            onEdit={editor.open}
          />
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
        onConfirm={() => editCart(null)}
        onClose={() => setAsking(false)}
      />
      <CartLineSheet store={store} editor={editor} />
    </Screen>
  );
}
