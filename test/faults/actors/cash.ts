import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { POLL_INTERVAL_MS } from './common';

/** Each returns a truthy value if the store has acknowledged the cash. */
const handoverFlows = {
  async confirmed({ record, confirm }) {
    await record();
    // From two phones at once.
    return (await Promise.all([confirm(), confirm()])).some(Boolean);
  },
  async disputed({ record, confirm, owner, params }) {
    await record();
    await owner.callRoute('disputeHandover', { params, body: {} });
    return confirm();
  },
  async withdrawn({ record, confirm, driver, params }) {
    await record();
    const [, confirmed] = await Promise.all([
      driver.callRoute('withdrawHandover', { params }),
      confirm(),
    ]);
    return confirmed;
  },
  async 'by store'({ driver, owner, params, storeId, amountCents }) {
    while (true) {
      const { response, error } = await owner.sendRequest('recordCashReceived', {
        params: { id: storeId, hid: params.id },
        body: { driverId: driver.user.id, amountCents },
      });
      if (error?.code !== 'handover_pending') {
        return response;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  },
};

export async function handOverCash(driver, { storeId, subtotalCents }, flowName, state) {
  const owner = state.ownersByStoreId.get(storeId);
  // After a deletion, this owner could not learn whether a confirmation was committed.
  if (owner === state.leavingOwner) {
    return;
  }
  // A partial handover leaves a non-zero cash balance for the ledger check.
  const amountCents = subtotalCents - 100;
  const params = { id: randomUUID() };
  const isReceived = await handoverFlows[flowName]({
    driver,
    owner,
    params,
    storeId,
    amountCents,
    record: () => driver.callRoute('recordHandover', { params, body: { storeId, amountCents } }),
    confirm: () => owner.callRoute('confirmHandover', { params }),
  });
  if (isReceived) {
    state.handovers.push({ driverId: driver.user.id, storeId, amountCents });
  }
}

async function findPickupDebt(driver, order) {
  const { items } = await driver.callRoute('listPickupDebts');
  return items.find(({ orderId }) => orderId === order.id);
}

export async function payAtPickup(driver, order, { ownersByStoreId, pickupPayments }) {
  const { id: orderId, storeId, driverId, subtotalCents: amountCents } = order;
  const owner = ownersByStoreId.get(storeId);
  const confirmed = await owner.updateOrder('confirmPickupPayment', order, {
    driverId,
    amountCents,
  });
  // The retry of a committed payment is refused if the driver has been released since.
  if (confirmed || (await findPickupDebt(driver, order))) {
    pickupPayments.push({ orderId, driverId, storeId, amountCents, isRepaid: false });
  }
}

/** Takes back what `driver` paid for `order`, unless a settlement has taken the debt over. */
export async function collectPickupDebt(driver, order, { pickupPayments }) {
  const debt = await findPickupDebt(driver, order);
  if (debt) {
    const { error } = await driver.sendRequest('confirmPickupRepayment', {
      params: { id: debt.id },
    });
    pickupPayments.find(({ orderId }) => orderId === order.id).isRepaid = !error;
  }
}
