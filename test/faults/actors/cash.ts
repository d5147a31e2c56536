import { randomUUID } from 'node:crypto';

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
  'by store': ({ driver, owner, params, storeId, amountCents }) =>
    owner.callRoute('recordCashReceived', {
      params: { id: storeId, hid: params.id },
      body: { driverId: driver.user.id, amountCents },
    }),
};

export async function handOverCash(driver, { storeId, subtotalCents }, flowName, state) {
  const owner = state.ownersByStoreId.get(storeId);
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

export async function payAtPickup(order, { ownersByStoreId, pickupPayments }) {
  const { id: orderId, storeId, driverId, subtotalCents: amountCents } = order;
  const owner = ownersByStoreId.get(storeId);
  if (await owner.updateOrder('confirmPickupPayment', order, { driverId, amountCents })) {
    pickupPayments.push({ orderId, driverId, storeId, amountCents, isRepaid: false });
  }
}

/** Takes back what `driver` paid for `order`, unless a settlement has taken the debt over. */
export async function collectPickupDebt(driver, order, { pickupPayments }) {
  const { items } = await driver.callRoute('listPickupDebts');
  const debt = items.find(({ orderId }) => orderId === order.id);
  if (debt) {
    const { error } = await driver.sendRequest('confirmPickupRepayment', {
      params: { id: debt.id },
    });
    pickupPayments.find(({ orderId }) => orderId === order.id).isRepaid = !error;
  }
}
