import { eventually as waitUntil } from '../support/client';
import { operator } from '../support/operator';
import { getOrder, requestAs } from './requests';
import { manifest } from './restoredServer';

const CLOSED_STATUSES = ['delivered', 'rejected', 'cancelled'];

const findAccountName = userId =>
  Object.keys(manifest.accounts).find(name => manifest.accounts[name].id === userId);

async function finishOrder(server, storedOrder) {
  let order = await getOrder(server, storedOrder);
  if (CLOSED_STATUSES.includes(order.status)) {
    return;
  }
  const { id, owner } = storedOrder;
  const driver = order.driverId ? findAccountName(order.driverId) : 'driver';
  const sendCommand = (accountName, command, body) =>
    requestAs(server, accountName, `POST /orders/${id}/${command}`, body ?? {});

  if (order.status === 'placed') {
    order = await sendCommand(owner, 'accept', { prepMinutes: 20 });
  }
  if (order.status === 'preparing') {
    order = await sendCommand(owner, 'ready');
  }
  if (!order.driverId) {
    const { lat, lng } = order.store;
    await requestAs(server, driver, 'PATCH /drivers/me', { online: true, lat, lng });
    order = await sendCommand(driver, 'claim');
  }
  if (order.status === 'ready') {
    order = await sendCommand(driver, 'pickup');
  }
  const cashCollectedCents = order.paymentMethod === 'cash' ? order.totalCents : undefined;
  await sendCommand(driver, 'deliver', { cashCollectedCents });
  await waitUntil(
    async () => (await getOrder(server, storedOrder)).paymentStatus !== 'authorized',
    `the capture of order ${order.code}`,
  );
}

/** Delivers every order that is still open, and closes every open handover. */
export async function finishOpenWork(server) {
  const { orders, handovers } = manifest;
  for (const order of Object.values(orders)) {
    await finishOrder(server, order);
  }
  await requestAs(server, 'owner', `POST /handovers/${handovers.pending.id}/confirm`);
  await requestAs(server, 'namesakeOwner', `POST /handovers/${handovers.unanswered.id}/confirm`);
  await operator(server, 'settle-handover', handovers.disputed.id, '--received', '20');
}
