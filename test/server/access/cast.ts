import { randomUUID } from 'node:crypto';
import { apiClient } from '../../../dev/server/apiClient';
import { signIn } from '../../support/client';
import { operator } from '../../support/operator';
import { act, customerWithAddress, onlineDriver, orderAt } from '../../support/orders';
import { addStaff, inviteStaff, removeStaff } from '../../support/staff';
import { openStore } from '../../support/stores';

export const SIGNED_OUT = ['noToken', 'signedOut', 'suspendedAccount', 'deletedAccount'];

/** Every kind of caller that has no part in an order. */
export async function outsiders(server) {
  const people = {
    noToken: { call: apiClient({ url: server.url }) },
    signedOut: await signIn(server),
    suspendedAccount: await signIn(server),
    deletedAccount: await signIn(server),
    stranger: await signIn(server),
    otherStore: (await openStore(server)).owner,
    unapprovedDriver: await signIn(server),
    suspendedDriver: await onlineDriver(server),
  };
  await people.signedOut.call('signOut', { body: people.signedOut.connection.tokens });
  await operator(server, 'suspend', people.suspendedAccount.id, '--reason', 'Fraude');
  await people.deletedAccount.call('deleteMe');
  await people.unapprovedDriver.call('applyAsDriver', { body: { vehicle: 'bike' } });
  await operator(server, 'suspend-driver', people.suspendedDriver.id, '--reason', 'Fraude');
  return people;
}

export const STAGES = [
  'placed',
  'preparing',
  'ready',
  'claimed',
  'picked_up',
  'delivered',
  'rejected',
  'cancelled',
  'returning',
];

/** What only the order's own people may read. */
export const PRIVATE_WORDS = {
  name: 'Xóchitl Quiñones',
  address: 'Hidalgo 214',
  message: 'El timbre no sirve',
};

/** An order at a stage, with its people. From `preparing` on, `releasedDriver` once had it. */
export async function sceneAt(server, stage) {
  const customer = await customerWithAddress(server, { name: PRIVATE_WORDS.name });
  const [driver, releasedDriver] = await Promise.all([onlineDriver(server), onlineDriver(server)]);
  const { order, shop, owner } = await orderAt(server, 'placed', { customer });
  await act(customer, 'sendMessage', order, { id: randomUUID(), body: PRIVATE_WORDS.message });

  const path = {
    async preparing() {
      await act(owner, 'acceptOrder', order, { prepMinutes: 20 });
      await act(releasedDriver, 'claimOrder', order);
      await act(releasedDriver, 'releaseOrder', order);
    },
    ready: () => act(owner, 'readyOrder', order),
    claimed: () => act(driver, 'claimOrder', order),
    picked_up: () => act(driver, 'pickUpOrder', order).then(() => driver.moveTo(customer.address)),
    delivered: () => act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents }),
  };
  const endings = {
    rejected: [() => act(owner, 'rejectOrder', order, { reason: 'Sin gas' })],
    cancelled: [() => act(customer, 'cancelOrder', order)],
    returning: [
      ...Object.values(path).slice(0, -1),
      () => act(driver, 'reportRefusalToPay', order),
    ],
  };
  for (const step of endings[stage] ?? Object.values(path).slice(0, STAGES.indexOf(stage))) {
    await step();
  }
  const hasDriver = ['claimed', 'picked_up', 'delivered', 'returning'].includes(stage);
  return { order, shop, hasDriver, people: { customer, owner, driver, releasedDriver } };
}

/** Adds to `people` a member of staff, a former one and someone who is only invited. */
export async function addStaffCallers({ server, shop, people }) {
  people.staff ??= await addStaff(server, shop);
  people.invitee ??= await inviteStaff(shop, await signIn(server));
  people.removedStaff ??= await addStaff(server, shop);
  await removeStaff(shop, people.removedStaff);
}
