import { formatPesosShort, type Earning } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { useTownTime } from '../../hooks/shared/useTownTime';
import { formatWorked } from '../../services/money/statement';
import { PaymentTag } from '../order';
import { AppText, Card, CodeTicket, Column, Row } from '../shared';

export function EarningRow({ item }: { item: Earning }) {
  const { t } = useTranslation('money');
  const townTime = useTownTime();
  return (
    <Card accessible>
      <Column gap="sm">
        <Row>
          <Row grow wrap>
            <CodeTicket code={item.code} />
            <PaymentTag method={item.paymentMethod} />
          </Row>
          <AppText variant="title" color="green">
            +{formatPesosShort(item.driverPayoutCents)}
          </AppText>
        </Row>
        <Column gap="xxs">
          <AppText weight="bold" numberOfLines={2}>
            {item.storeName}
          </AppText>
          <AppText variant="caption" color="muted">
            {townTime(item.deliveredAt, 'dayAndTime')} · {formatWorked(item.workedSeconds)}
          </AppText>
          <AppText variant="caption" color="muted">
            {t('earnings.feeAndTip', {
              fee: formatPesosShort(item.deliveryFeeCents),
              tip: formatPesosShort(item.tipCents),
            })}
          </AppText>
        </Column>
      </Column>
    </Card>
  );
}
