import { randomUUID } from 'node:crypto';
import { billOf, priceLine } from '@huacal/contract';
import { decideOnDriver } from '@huacal/server/accounts/driverApproval';
import { submitCardPage } from '../../dev/cards';
import { signIn } from './client';
import { openStore } from './stores';

const METERS_PER_DEGREE = 111_195;

/** A point that many meters north and east of another. */
export const beside = ({ lat, lng }, north, east = 0) => ({
  lat: lat + north / METERS_PER_DEGREE,
  lng: lng + east / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
});

/** Someone signed in, with an `address` a few blocks from the town's centre. */
export async function customerWithAddress(server, { at, ...person } = {}) {
  const customer = await signIn(server, person);
  const address = await customer.call('addAddress', {
    body: {
      label: 'Casa',
      text: 'Hidalgo 214, Col. Centro',
      reference: 'Portón verde',
      ...(at ?? beside(server.ctx.town.center, 600, 500)),
    },
  });
  return { ...customer, address };
}

export async function saveCard(customer, cardName = 'approves') {
  await submitCardPage((await customer.call('openCardPage')).url, cardName);
  return (await customer.call('getCard')).card;
}

/** Approved and online. `moveTo` reports a position; with none, the same one again. */
export async function onlineDriver(server, { at, vehicle = 'motorbike', ...person } = {}) {
  const driver = await signIn(server, { name: 'Beto Ramírez', ...person });
  await driver.call('applyAsDriver', { body: { vehicle } });
  await server.ctx.db.transaction(tx => decideOnDriver(server.ctx, tx, driver.id, 'approved'));
  let position = at ?? beside(server.ctx.town.center, -300, -300);
  function moveTo({ lat, lng } = position) {
    position = { lat, lng };
    return driver.call('updateDriver', { body: { online: true, lat, lng } });
  }
  await moveTo();
  return { ...driver, moveTo };
}

/** The body of a quote or an order. `lines` are `{product, qty, grams, optionIds, note}`. */
export function cartOf(customer, shop, { lines, tipCents = 0, ...overrides } = {}) {
  const items = (lines ?? [{ product: shop.products[0], qty: 2 }]).map(
    ({ product, qty = 1, ...line }) => ({
      productId: product.id,
      qty,
      unitPriceCents: priceLine(product, line.optionIds, line.grams).unitPriceCents,
      ...line,
    }),
  );
  const isPickup = overrides.fulfillment === 'pickup';
  return {
    storeId: shop.store.id,
    addressId: isPickup ? undefined : customer.address.id,
    items,
    tipCents,
    totalCents: billOf(items, isPickup ? 0 : shop.store.deliveryFeeCents, tipCents).totalCents,
    paymentMethod: 'cash',
    ...overrides,
  };
}

export const placeOrder = (customer, shop, { key = randomUUID(), ...cart } = {}) =>
  customer.call('placeOrder', {
    headers: { 'idempotency-key': key },
    body: cartOf(customer, shop, cart),
  });

/** Calls one of an order's routes, such as `acceptOrder` or `getOrder`. */
export const act = (person, route, order, body) =>
  person.call(route, { params: { id: order.id }, body });

export const addProduct = (shop, product) =>
  shop.owner.call('addProduct', {
    params: { id: shop.store.id },
    body: { sectionId: shop.products[0].sectionId, name: `Platillo ${randomUUID()}`, ...product },
  });

const STEPS = {
  preparing: ({ owner, order }) => act(owner, 'acceptOrder', order, { prepMinutes: 20 }),
  ready: ({ owner, order }) => act(owner, 'readyOrder', order),
  claimed: ({ driver, order }) => driver.moveTo().then(() => act(driver, 'claimOrder', order)),
  picked_up: ({ driver, order }) => act(driver, 'pickUpOrder', order),
  delivered: ({ driver, order }) =>
    act(driver, 'deliverOrder', order, {
      cashCollectedCents: order.paymentMethod === 'cash' ? order.totalCents : undefined,
    }),
};

/**
 * An order taken as far as `stage`: placed, preparing, ready, claimed, picked_up or delivered.
 * Whoever is not given is made, the driver only from `claimed` on. The other options are the
 * cart's, and `subtotalCents` orders one new product at that price.
 */
export async function orderAt(server, stage, { subtotalCents, ...options } = {}) {
  const steps = Object.keys(STEPS).slice(0, Object.keys(STEPS).indexOf(stage) + 1);
  const {
    shop = await openStore(server),
    customer = await customerWithAddress(server),
    driver = steps.includes('claimed') ? await onlineDriver(server) : undefined,
    ...cart
  } = options;
  if (subtotalCents !== undefined) {
    cart.lines = [{ product: await addProduct(shop, { priceCents: subtotalCents }) }];
  }
  if (cart.paymentMethod === 'card' && !(await customer.call('getCard')).card) {
    await saveCard(customer);
  }
  const order = await placeOrder(customer, shop, cart);
  const scene = { shop, owner: shop.owner, customer, driver, order };
  for (const step of steps) {
    scene.order = await STEPS[step](scene);
  }
  return scene;
}
