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
  const detail = [t(`driver.${driver.vehicle}`), driver.plate].filter(Boolean).join(' · ');
  return (
    <PersonWell role="driver" name={driver.name} detail={detail}>
      <ChatButton orderId={order.id} round />
      {isOpenOrder(order) && driver.name !== null && (
        <CallButton order={order} to="driver" name={driver.name} />
      )}
    </PersonWell>
  );
}
