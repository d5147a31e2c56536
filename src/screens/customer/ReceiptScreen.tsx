import type { Order } from '@huacal/contract';
import Share from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { OrderAgainButton } from '../../components/customer/OrderAgainButton';
import {
  AmendmentBanner,
  BillWell,
  OrderCard,
  OrderLines,
  PaymentStrip,
  PaymentTag,
} from '../../components/order';
import { OrderProblems } from '../../components/problem/OrderProblems';
import { ReportProblem } from '../../components/problem/ReportProblem';
import { GlassHeader, IconButton, QueryView, Screen } from '../../components/shared';
import { OrderContact } from '../../components/tracking/OrderContact';
import { OrderRating } from '../../components/tracking/OrderRating';
import { OrderStops } from '../../components/tracking/OrderStops';
import { OutcomeCard } from '../../components/tracking/StandingCard';
import { useOrder } from '../../hooks/orders/useOrders';
import { useShareReceipt } from '../../hooks/customer/useShareReceipt';
import type { ScreenProps } from '../../navigation/routes';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>) {
  const { t } = useTranslation('tracking');
  const query = useOrder(route.params.orderId);
  const { data: loaded } = query;

  return (
    <Screen
      ground="white"
      header={
        <GlassHeader
          title={t('receipt.title')}
          subtitle={loaded?.store.name}
          trailing={loaded && <ShareButton order={loaded} />}
        />
      }
      footer={loaded && <OrderAgainButton order={loaded} />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {order => (
          <>
            <OutcomeCard order={order} />
            <OrderProblems order={order} role="customer" />
            <PaymentStrip order={order} />
            <OrderRating order={order} />
            <OrderStops order={order} />
            <AmendmentBanner order={order} />
            <OrderCard code={order.code} tags={<PaymentTag method={order.paymentMethod} />}>
              <OrderLines items={order.items} />
            </OrderCard>
            <BillWell bill={order} />
            <OrderContact order={order} />
            <ReportProblem order={order} role="customer" listsProblems={false} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function ShareButton({ order }: { order: Order }) {
  const { t } = useTranslation('tracking');
  const share = useShareReceipt(order);
  return <IconButton icon={Share} label={t('receipt.share')} onPress={() => share.mutate()} />;
}
