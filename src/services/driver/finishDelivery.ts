import type { Order } from '@huacal/contract';
import { translator } from '../../copy';
import type { Handoff } from '../../state/delivery';
import { actOnOrder } from '../orders/orderActions';
import { alertUser } from '../outbox/alertUser';
import { addEntry, findEntry, removeEntries, waitForAttempt } from '../outbox/entries';
import type { EntryHandler } from '../outbox/OutboxWorker';

/**
 * Queues Delivered, since the food and the cash have changed hands whatever the signal does.
 * Resolves after the first attempt, with false if the server rejected it.
 */
export async function finishDelivery(
  { id, code }: Pick<Order, 'id' | 'code'>,
  body: Handoff,
): Promise<boolean> {
  // The entry takes the order's ID, so an order never has two.
  const existing = findEntry(id);
  if (!existing || existing.rejection) {
    addEntry({ id, kind: 'delivery', orderId: id, orderCode: code, body }, existing && [existing]);
  }
  return !(await waitForAttempt(id))?.rejection;
}

export const dismissRejectedDelivery = (id: string): void => removeEntries([{ id }]);

export const deliveryHandler: EntryHandler<'delivery'> = {
  send: ({ orderId, body }) => actOnOrder('deliverOrder', orderId, body),
  onRejected: ({ orderCode }, { message }) =>
    alertUser(translator.t('driver:delivery.rejected.title', { code: orderCode }), message),
};
