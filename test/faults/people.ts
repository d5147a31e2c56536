import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { demoPlaces } from '../../dev/town';
import { signIn } from '../support/client';
import { operator } from '../support/operator';
import { cartOf, customerWithAddress, saveCard } from '../support/orders';
import { openStore } from '../support/stores';
import { CUSTOMERS, DRIVERS, STORES } from './script';

const GLANCE_MS = 100;
const PATIENCE_MS = 60_000;
const several = (length, make) => Promise.all(Array.from({ length }, make));

export async function populate(rig) {
  // Odd prices, so that commission has to be rounded.
  const products = [4995, 1805, 7333].map(priceCents => ({
    name: `Platillo ${priceCents}`,
    priceCents,
  }));
  const shops = await several(STORES, () => openStore(rig, { products, approved: false }));
  for (const { store } of shops) {
    await operator(rig, 'approve-store', store.id);
  }
  const customers = await several(CUSTOMERS, () => customerWithAddress(rig));
  await Promise.all(customers.map(customer => saveCard(customer)));
  const drivers = await several(DRIVERS, () => signIn(rig));
  for (const driver of drivers) {
    await driver.call('applyAsDriver', { body: { vehicle: 'motorbike' } });
    await operator(rig, 'approve-driver', driver.id);
    await driver.call('updateDriver', { body: { online: true, ...demoPlaces.market } });
  }
  return { shops, customers, drivers };
}

async function waitWhile(isSo) {
  for (const until = Date.now() + PATIENCE_MS; isSo() && Date.now() < until;) {
    await sleep(GLANCE_MS);
  }
}

// The order's note tells its store and driver what the script wants of them.
const fateOf = order => order.items[0].note;

export async function playCustomer(phone, { queue, shops, attempts }) {
  for (let plan = queue.shift(); plan; plan = queue.shift()) {
    const { store, quantities, fate, ...payment } = plan;
    const lines = quantities.map((qty, at) => ({
      product: shops[store].products[at],
      qty,
      note: fate,
    }));
    const attempt = {
      key: randomUUID(),
      cart: cartOf(phone.person, shops[store], { lines, ...payment }),
    };
    const order = phone.learn(
      await phone.insist('placeOrder', {
        headers: { 'idempotency-key': attempt.key },
        body: attempt.cart,
      }),
    );
    attempts.push({ ...attempt, orderId: order?.id });
    if (!order) {
      queue.push(plan);
      await sleep(1000);
      continue;
    }
    if (fate === 'cancelled') {
      await phone.act('cancelOrder', order);
    }
    await waitWhile(() => phone.openOrders().some(({ id }) => id === order.id));
  }
}

export async function playOwner(phone, { isOver }) {
  function step(order) {
    if (order.status === 'preparing') {
      return phone.act('readyOrder', order);
    }
    if (order.status === 'placed' && fateOf(order) !== 'ignored') {
      return fateOf(order) === 'rejected'
        ? phone.act('rejectOrder', order, { reason: 'Sin gas' })
        : phone.act('acceptOrder', order, { prepMinutes: 10 });
    }
  }
  while (!isOver()) {
    await Promise.all([...phone.openOrders().map(step), sleep(GLANCE_MS)]);
  }
}

export async function playDriver(phone, { isOver, ownerOf, released, handovers }) {
  async function deliver(order) {
    const isCash = order.paymentMethod === 'cash';
    const shortfall = fateOf(order) === 'short' ? 500 : 0;
    const cash = {
      cashCollectedCents: order.totalCents - shortfall,
      shortfallReason: shortfall ? 'No completó' : undefined,
    };
    if ((await phone.act('deliverOrder', order, isCash ? cash : {})) && isCash) {
      const handover = await phone.act(
        'recordHandover',
        { id: randomUUID() },
        { storeId: order.storeId, amountCents: order.subtotalCents - 100 },
      );
      handovers.push({ ...handover, driverId: phone.person.id, storeId: order.storeId });
      await ownerOf(order.storeId).act('confirmHandover', handover);
    }
  }

  while (!isOver()) {
    const [order] = phone.openOrders();
    phone.send('driver:position', demoPlaces.market);
    if (!order) {
      // Everyone goes for the same two at once, which is the race that must have one winner each.
      const { items } = await phone.insist('listOffers');
      await Promise.all(items.slice(0, 2).map(offer => phone.act('claimOrder', offer)));
    } else if (fateOf(order) === 'released' && !released.has(order.id)) {
      released.add(order.id);
      await phone.act('releaseOrder', order);
    } else if (order.status === 'ready') {
      await phone.act('pickUpOrder', order);
    } else if (order.status === 'picked_up') {
      await deliver(order);
    }
    await sleep(order ? 150 : 400);
  }
}
