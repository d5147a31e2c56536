import { formatPesos } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import Store from 'lucide-react-native/icons/store';
import { useTranslation } from 'react-i18next';
import type { Checkout } from '../../hooks/customer/useCheckout';
import { useIsKeyboardUp } from '../../hooks/shared/useIsKeyboardUp';
import { useSavedCard } from '../../hooks/money/useSavedCard';
import { useIsOnline } from '../../state/link';
import { NARROW_MAX_FONT_SCALE } from '../../theme';
import { AppText, Button, Column, IconDisc, Row, Tappable } from '../shared';
import { CheckoutNotice } from './CheckoutNotice';

export function CheckoutFooter({ checkout, onPlace }: { checkout: Checkout; onPlace: () => void }) {
  const { t } = useTranslation(['shopping', 'common']);
  // On a small phone the keyboard leaves room for the field or the address, not both.
  const isKeyboardUp = useIsKeyboardUp();
  const isOnline = useIsOnline();
  const savedCard = useSavedCard();
  const { address, choices, bill, isBlocked, isPickup, placing } = checkout;

  const reason = [
    !isOnline && t('common:needsConnection'),
    !isPickup && !address && t('checkout.needsAddress'),
    choices.method === 'card' && savedCard.data?.card === null && t('checkout.needsCard'),
  ].find(words => words !== false);

  return (
    <>
      <CheckoutNotice {...checkout} />
      {!isKeyboardUp && (isPickup ? <PickupRow {...checkout} /> : <DeliveryRow {...checkout} />)}
      <Button
        label={t('checkout.place')}
        amount={formatPesos(bill.totalCents)}
        trailingIcon={ArrowRight}
        busy={placing.status === 'sending'}
        disabled={reason !== undefined || isBlocked}
        reason={reason}
        onPress={onPlace}
      />
    </>
  );
}

function PickupRow({ store }: Checkout) {
  const { t } = useTranslation('pickup');
  return (
    <Row gap="md">
      <IconDisc icon={Store} square />
      <AppText weight="medium" grow numberOfLines={2} maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
        {t('checkout.collectAt', { store: store.name })}
      </AppText>
    </Row>
  );
}

function DeliveryRow({ address, placing }: Checkout) {
  const { t } = useTranslation('shopping');
  const navigation = useNavigation();
  return address ? (
    <Tappable
      label={`${t('home.deliverTo', { label: address.label })}, ${address.text}, ${t('checkout.changeAddress')}`}
      feedback="dim"
      disabled={placing.status === 'sending'}
      onPress={() => navigation.navigate('AddressBook', { choosing: true })}
    >
      <Row gap="md">
        <IconDisc icon={MapPin} square />
        <Column grow>
          <AppText weight="medium" numberOfLines={1} maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}>
            {t('home.deliverTo', { label: address.label })}
          </AppText>
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={1}
            maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}
          >
            {address.text}
          </AppText>
        </Column>
        <AppText
          variant="caption"
          weight="bold"
          color="brandText"
          maxFontSizeMultiplier={NARROW_MAX_FONT_SCALE}
        >
          {t('checkout.changeAddress')}
        </AppText>
      </Row>
    </Tappable>
  ) : (
    <Button
      variant="dashed"
      icon={MapPin}
      label={t('checkout.addAddress')}
      onPress={() => navigation.navigate('AddressEditor', { choosing: true })}
    />
  );
}
