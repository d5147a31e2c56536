import { formatPesosShort, type Order } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import Flag from 'lucide-react-native/icons/flag';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { OrderCard, StatusTag } from '../order';
import { AppText, Button, Row, Tag } from '../shared';

export const PastOrderCard = memo(function PastOrderCardBody({ order }: { order: Order }) {
  const { t } = useTranslation(['pastOrders', 'order']);
  const navigation = useNavigation();
  const townTime = useTownTime();

  return (
    <OrderCard
      code={order.code}
      heading={order.customer.name ?? t('order:deletedPerson')}
      caption={townTime(order.placedAt, 'dayAndTime')}
      tags={order.problems.length > 0 && <Tag label={t('hasProblem')} tone="amber" icon={Flag} />}
      aside={<AppText variant="title">{formatPesosShort(order.subtotalCents)}</AppText>}
    >
      <Row spread wrap>
        <StatusTag order={order} />
        <Button
          compact
          variant="quiet"
          label={t('view')}
          onPress={() => navigation.navigate('PastOrder', { orderId: order.id, role: 'store' })}
        />
      </Row>
    </OrderCard>
  );
});
