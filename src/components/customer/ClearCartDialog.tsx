import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClearQuestion } from '../../hooks/customer/useCartFiller';
import { currentCart } from '../../state/cart';
import { Dialog } from '../shared';

export function ClearCartDialog(question: ClearQuestion) {
  const { t } = useTranslation('shopping');
  // The name outlasts its cart by as long as the dialog takes to fade.
  const [store, setStore] = useState('');
  const held = currentCart()?.store.name;
  if (question.visible && held && held !== store) {
    setStore(held);
  }
  return (
    <Dialog
      {...question}
      icon={ShoppingBasket}
      title={t('clear.title')}
      message={t('clear.message', { store })}
      confirmLabel={t('clear.confirm')}
      cancelLabel={t('clear.keep')}
    />
  );
}
