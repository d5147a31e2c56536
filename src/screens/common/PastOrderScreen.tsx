import { isOpenOrder, type Order } from '@huacal/contract';
import PackageX from 'lucide-react-native/icons/package-x';
import { useTranslation } from 'react-i18next';
import { ChatButton, OrderCard, OrderLines, PaymentTag, StatusTag } from '../../components/order';
import { OrderEnding } from '../../components/order/OrderEnding';
import { OrderProceeds } from '../../components/order/OrderProceeds';
import { OrderProblems } from '../../components/problem/OrderProblems';
import { ProblemCard } from '../../components/problem/ProblemCard';
import { ReportProblem } from '../../components/problem/ReportProblem';
import { Banner, GlassHeader, QueryView, Screen } from '../../components/shared';
import { useOrder } from '../../hooks/orders/useOrders';
import { useOwnReports } from '../../hooks/orders/useOwnReports';
import { useTownTime } from '../../hooks/shared/useTownTime';
import type { ScreenProps } from '../../navigation/routes';
import { isRefusal } from '../../services/core/ApiError';

/** A closed order, for its store or its driver. The customer has the receipt instead. */
export function PastOrderScreen({ route }: ScreenProps<'PastOrder'>) {
  const { t } = useTranslation('pastOrders');
  const { orderId, role } = route.params;
  const query = useOrder(orderId);

  return (
    <Screen
      ground="white"
      header={<GlassHeader title={t('detailTitle')} />}
      onRefresh={query.refetch}
    >
      {isRefusal(query.error, 'not_found') ? (
        <FormerOrder orderId={orderId} />
      ) : (
        <QueryView query={query}>{order => <OrderDetails order={order} role={role} />}</QueryView>
      )}
    </Screen>
  );
}

function OrderDetails({ order, role }: { order: Order; role: 'store' | 'driver' }) {
  const { t } = useTranslation('order');
  const townTime = useTownTime();
  return (
    <>
      {!isOpenOrder(order) && <OrderEnding order={order} role={role} />}
      <OrderProblems order={order} role={role} />
      <OrderCard
        code={order.code}
        tags={
          <>
            <PaymentTag method={order.paymentMethod} />
            <StatusTag order={order} />
          </>
        }
        heading={role === 'driver' ? order.store.name : (order.customer.name ?? t('deletedPerson'))}
        caption={townTime(order.placedAt, 'dayAndTime')}
      >
        <OrderLines items={order.items} />
      </OrderCard>
      <OrderProceeds order={order} role={role} />
      <ChatButton orderId={order.id} />
      <ReportProblem order={order} role={role} listsProblems={false} />
    </>
  );
}

/** A driver who was taken off an order keeps only their own reports on it. */
function FormerOrder({ orderId }: { orderId: string }) {
  const { t } = useTranslation('pastOrders');
  const reports = useOwnReports(orderId);
  return (
    <>
      <Banner tone="neutral" icon={PackageX} title={t('goneTitle')} message={t('goneMessage')} />
      <QueryView query={reports}>
        {({ items }) => items.map(problem => <ProblemCard key={problem.id} problem={problem} />)}
      </QueryView>
    </>
  );
}
