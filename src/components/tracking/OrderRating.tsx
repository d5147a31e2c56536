import { canTransition, type Order } from '@huacal/contract';
import { useIsFocused } from '@react-navigation/native';
import Star from 'lucide-react-native/icons/star';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Button, Row, Well } from '../shared';
import { RateSheet } from './RateSheet';
import { GivenStars } from './Stars';

interface OrderRatingProps {
  order: Order;
  /** Opens the sheet unasked once the order is delivered. */
  prompts?: boolean;
}

/** A delivered order's rating, or the way to give it. */
export function OrderRating({ order, prompts = false }: OrderRatingProps) {
  const { t } = useTranslation('tracking');
  const [isRating, setRating] = useState(prompts);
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
          onPress={() => setRating(true)}
        />
      )}
      <RateSheet
        order={order}
        visible={isRating && isFocused && !rating}
        onClose={() => setRating(false)}
      />
    </>
  );
}
