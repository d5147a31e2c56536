import { formatPesosShort, isOpenOrder, summarizeItems, type Order } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUnreadCount } from '../../hooks/orders/useChat';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { ChatButton, OrderCard, StatusTag } from '../order';
import { AppText, Button, Column, Picture, Row, Rule } from '../shared';
import { DoorAlert } from './DoorAlert';

export const HistoryCard = memo(({ order }: { order: Order }) => {
  const { t } = useTranslation('tracking');
  const navigation = useNavigation();
  const townTime = useTownTime();
  const { id: orderId, store, items } = order;
  const hasUnreadMessages = useUnreadCount(orderId) > 0;
  const doorDeadline = isOpenOrder(order) ? order.doorDeadlineAt : null;

  return (
    <OrderCard
      code={order.code}
      urgent={doorDeadline !== null}
      tags={
        <AppText variant="caption" color="muted">
          {townTime(order.placedAt, 'dayAndTime')}
        </AppText>
      }
    >
      <Row gap="md">
        <Picture
          path={store.logoUrl}
          name={store.name}
          category={store.category}
          size={48}
          thumbnail
        />
        <Column grow gap="xxs">
          <Row spread wrap>
            <AppText weight="bold" numberOfLines={2} style={styles.storeName}>
              {store.name}
            </AppText>
            <AppText variant="title">{formatPesosShort(order.totalCents)}</AppText>
          </Row>
          <AppText variant="caption" color="muted" numberOfLines={2}>
            {summarizeItems(items)}
          </AppText>
        </Column>
      </Row>
      {doorDeadline && <DoorAlert orderId={orderId} deadline={doorDeadline} />}
      <Rule />
      <Row spread wrap>
        <StatusTag order={order} />
        {hasUnreadMessages && <ChatButton orderId={orderId} round />}
        {isOpenOrder(order) ? (
          <Button
            compact
            label={t('history.follow')}
            trailingIcon={ArrowRight}
            onPress={() => navigation.navigate('Tracking', { orderId })}
          />
        ) : (
          <Button
            compact
            variant="quiet"
            label={t('receipt.view')}
            onPress={() => navigation.navigate('Receipt', { orderId })}
          />
        )}
      </Row>
    </OrderCard>
  );
});

const styles = StyleSheet.create({
  storeName: { flexShrink: 1 },
});
