import { formatPesosShort, type Earning } from '@huacal/contract';
import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { formatWorked } from '../../services/money/statement';
import { PaymentTag } from '../order';
import { AppText, Card, CodeTicket, Column, IconButton, Row, Tag } from '../shared';

export function EarningRow({ item }: { item: Earning }) {
  const { t } = useTranslation(['money', 'problem', 'pastOrders', 'cancellation']);
  const navigation = useNavigation();
  const townTime = useTownTime();
  return (
    <Card>
      <Column gap="sm">
        <Row accessible>
          <Row grow wrap>
            <CodeTicket code={item.code} />
            {item.isReturn ? (
              <Tag tone="neutral" label={t('cancellation:return.tag')} />
            ) : (
              <PaymentTag method={item.paymentMethod} />
            )}
            {item.shortfallCents > 0 && (
              <Tag
                tone="red"
                label={t('problem:shortfall.tag', {
                  amount: formatPesosShort(item.shortfallCents),
                })}
              />
            )}
          </Row>
          <AppText variant="title" color="green">
            +{formatPesosShort(item.driverPayoutCents)}
          </AppText>
        </Row>
        <Row>
          <Column accessible grow gap="xxs">
            <AppText weight="bold" numberOfLines={2}>
              {item.storeName}
            </AppText>
            <AppText variant="caption" color="muted">
              {townTime(item.deliveredAt, 'dayAndTime')} · {formatWorked(item.workedSeconds)}
            </AppText>
            <AppText variant="caption" color="muted">
              {item.isReturn
                ? t('balance.kind.return_fee')
                : t('earnings.feeAndTip', {
                    fee: formatPesosShort(item.deliveryFeeCents),
                    tip: formatPesosShort(item.tipCents),
                  })}
            </AppText>
          </Column>
          <IconButton
            icon={ChevronRight}
            label={t('pastOrders:view')}
            onPress={() =>
              navigation.navigate('PastOrder', { orderId: item.orderId, role: 'driver' })
            }
          />
        </Row>
      </Column>
    </Card>
  );
}
