import { billOf, describeChange, formatPesos } from '@huacal/contract';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BasketLineRow } from '../../components/customer/BasketLineRow';
import { EmptyBasket } from '../../components/customer/EmptyBasket';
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
import { useLanguage } from '../../hooks/useLanguage';
import type { ScreenProps } from '../../navigation/routes';
import { setBasket, useBasket } from '../../state/basket';
import { space } from '../../theme';
import { countOf, shortfallOf } from '../../utils/basket';

export function BasketScreen({ navigation }: ScreenProps<'Basket'>) {
  const { t } = useTranslation(['shopping', 'common']);
  const language = useLanguage();
  const basket = useBasket();
  const [isAsking, setAsking] = useState(false);

  if (!basket) {
    return <EmptyBasket />;
  }
  const { store, lines } = basket;
  const bill = billOf(lines, store.deliveryFeeCents, 0);
  const shortfall = shortfallOf(basket);

  return (
    <Screen
      ground="white"
      header={
        <GlassHeader
          title={t('basket.title')}
          trailing={
            <IconButton
              icon={Trash}
              variant="plain"
              label={t('basket.clear')}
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
          <BasketLineRow key={line.key} line={line} category={store.category} />
        ))}
      </Column>
      <Button
        variant="dashed"
        compact
        icon={Plus}
        label={t('basket.addMore')}
        onPress={() => navigation.popTo('StoreMenu', { storeId: store.id })}
      />
      <BillWell bill={bill} itemCount={countOf(lines)} />
      <Dialog
        visible={isAsking}
        icon={Trash}
        tone="red"
        title={t('clear.title')}
        message={t('basket.clearMessage', { store: store.name })}
        confirmLabel={t('basket.clear')}
        onConfirm={() => setBasket(null)}
        onClose={() => setAsking(false)}
      />
    </Screen>
  );
}
