import { canTransition, type Order } from '@huacal/contract';
import { useIsFocused } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCall } from '../../hooks/orders/useCall';
import { useOpenOrders } from '../../hooks/orders/useOrders';
import { AppText, Button, Row, Well } from '../shared';
import { RateSheet } from './RateSheet';
import { GivenStars } from './Stars';

interface OrderRatingProps {
  order: Order;
  /** Opens the sheet unasked once the order is delivered and nothing more urgent is going on. */
  prompts?: boolean;
}

/** A delivered order's rating, or the way to give it. */
export function OrderRating({ order, prompts = false }: OrderRatingProps) {
  const { t } = useTranslation('tracking');
  const [openedBy, setOpenedBy] = useState<'prompt' | 'user' | null>(prompts ? 'prompt' : null);
  const isInCall = useCall() !== undefined;
  const isDriverAtDoor = useOpenOrders('customer').data?.some(other => other.doorDeadlineAt);
  const isRating = openedBy === 'user' || (openedBy === 'prompt' && !isInCall && !isDriverAtDoor);
  // The sheet must not rise over the chat that covers this screen.
  const isFocused = useIsFocused();
  if (!canTransition(order, 'customer', 'rate')) {
    return null;
  }
  const { rating } = order;

  return (
    <>
      {rating ? (
        <Well>
          <Row spread wrap>
            <AppText weight="bold">{t('rate.yours')}</AppText>
            <GivenStars stars={rating.stars} />
          </Row>
          {rating.comment ? <AppText color="muted">{rating.comment}</AppText> : null}
        </Well>
      ) : (
        <Button
          variant="soft"
          icon={Star}
          label={t('rate.action')}
          onPress={() => setOpenedBy('user')}
        />
      )}
      <RateSheet
        order={order}
        visible={isRating && isFocused && !rating}
        onClose={() => setOpenedBy(null)}
      />
    </>
  );
}
