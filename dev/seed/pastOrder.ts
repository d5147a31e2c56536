import { randomUUID } from 'node:crypto';
import { billOf, priceLine, type Point } from '@huacal/contract';
import type { DevServer } from '../server';
import { chance } from '../town/sketch';
import type { Townsfolk } from './townsfolk';

const TIPS_CENTS = [0, 1000, 1000, 1500, 2000];
const BANKNOTE_CENTS = 20_000;

const RATINGS = [
  { stars: 5, comment: 'Llegó rapidísimo y todo bien empacado.' },
  { stars: 5, comment: 'Muy amables, como siempre.' },
  { stars: 5 },
  { stars: 4, comment: 'Todo bien, aunque tardó un poquito.' },
  { stars: 5, comment: 'De lo mejor del pueblo.' },
  { stars: 4 },
  { stars: 5, comment: 'Tal como lo pedí. Vuelvo a pedir seguro.' },
  { stars: 3, comment: 'No leyeron mi nota.' },
  { stars: 5 },
  { stars: 5, comment: 'Buen precio y muy buena atención.' },
  { stars: 4, comment: 'Llegó completo y a tiempo.' },
];

export interface PastOrder {
  /** Fixes every choice that is left to chance. */
  seed: number;
  customer: Townsfolk['customers'][number];
  owner: Townsfolk['owners'][number];
  driver: Townsfolk['drivers'][number];
  ending: 'rejected' | 'cashHeld' | 'settled';
}

export const pick = <Thing>(things: readonly Thing[], ...keys: number[]): Thing =>
  things[Math.floor(chance(...keys) * things.length)]!;

function cartOf({ seed, customer, owner: { store, products }, ending }: PastOrder) {
  const lines = products
    .filter(product => product.available && product.soldBy === 'unit')
    .map((product, nth) => ({ product, luck: chance(seed, nth) }))
    .sort((a, b) => a.luck - b.luck)
    .map(({ product }, nth) => {
      const optionIds = product.optionGroups.flatMap(({ options, min }) =>
        options.slice(0, min).map(option => option.id),
      );
      const { unitPriceCents } = priceLine(product, optionIds);
      return { productId: product.id, qty: nth === 0 ? 2 : 1, optionIds, unitPriceCents };
    });
  const tipCents = pick(TIPS_CENTS, seed, 1);
  const billFor = (count: number) =>
    billOf(lines.slice(0, count), store.deliveryFeeCents, tipCents);
  const count = lines.findIndex(
    (_, taken) => taken >= 2 && billFor(taken).subtotalCents >= store.minOrderCents,
  );
  const { totalCents } = billFor(count);

  const paysByCard =
    customer.hasCard && store.acceptsCard && ending !== 'cashHeld' && chance(seed, 2) < 0.5;
  const payment = paysByCard
    ? { paymentMethod: 'card' as const }
    : {
        paymentMethod: 'cash' as const,
        cashPayWithCents: Math.ceil(totalCents / BANKNOTE_CENTS) * BANKNOTE_CENTS,
      };
  return {
    storeId: store.id,
    addressId: customer.address.id,
    items: lines.slice(0, count),
    tipCents,
    totalCents,
    ...payment,
  };
}

/** Plays one order through the API, moving the clock by about half an hour. */
export async function playOrder(server: DevServer, past: PastOrder): Promise<void> {
  const { seed, customer, owner, driver, ending } = past;
  const wait = (minutes: number) => server.clock.advance((minutes + chance(seed, minutes)) * 60);
  const driveTo = ({ lat, lng }: Point) =>
    driver.call('updateDriver', { body: { online: true, lat, lng } });

  const order = await customer.call('placeOrder', {
    headers: { 'idempotency-key': randomUUID() },
    body: cartOf(past),
  });
  const params = { id: order.id };
  const isCash = order.paymentMethod === 'cash';
  wait(1);
  if (ending === 'rejected') {
    await owner.call('rejectOrder', { params, body: { reason: 'Se nos terminó, una disculpa.' } });
    return;
  }
  await owner.call('acceptOrder', { params, body: { prepMinutes: 15 } });
  wait(7);
  await driveTo(owner.store);
  await driver.call('claimOrder', { params });
  wait(6);
  await owner.call('readyOrder', { params });
  wait(1);
  await driver.call('pickUpOrder', { params });
  wait(8);
  await driver.call('deliverOrder', {
    params,
    body: { cashCollectedCents: isCash ? order.totalCents : undefined },
  });
  if (!isCash) {
    // Captures the card payment.
    await server.runJobs();
  }
  wait(5);
  await customer.call('rateOrder', { params, body: RATINGS[seed % RATINGS.length]! });

  if (isCash && ending === 'settled') {
    const handover = { id: randomUUID() };
    const body = { storeId: owner.store.id, amountCents: order.subtotalCents };
    await driver.call('recordHandover', { params: handover, body });
    await owner.call('confirmHandover', { params: handover });
  }
}
