import { isOpenOrder, type Order } from '@huacal/contract';
import { useTranslation } from 'react-i18next';
import { CallButton } from '../call';
import { ChatButton, PersonWell } from '../order';

/** Who has the order now: the store, until a driver takes it. */
export function OrderContact({ order }: { order: Order }) {
  const { t } = useTranslation('tracking');
  const { driver, store } = order;
  if (!driver) {
    return (
      <PersonWell role="store" name={store.name}>
        <ChatButton orderId={order.id} />
      </PersonWell>
    );
  }
  return (
    <PersonWell role="driver" name={driver.name} detail={t(`driver.${driver.vehicle}`)}>
      <ChatButton orderId={order.id} round />
      {isOpenOrder(order) && driver.name !== null && (
        <CallButton order={order} to="driver" name={driver.name} />
      )}
    </PersonWell>
  );
}
