import { demoPlaces } from '../../dev/town';
import { signIn } from '../support/client';
import { operator } from '../support/operator';
import { beside, customerWithAddress, saveCard } from '../support/orders';
import { openStore } from '../support/stores';
import { DRIVER_COUNT, STORE_COUNT } from './scenario';

const DRIVER_SPACING_METERS = 5;

// No price is a multiple of 10 cents, so the 10% commission needs rounding.
const products = [4995, 1805, 7333].map(priceCents => ({
  name: `Platillo ${priceCents}`,
  priceCents,
}));

async function createShop(cluster) {
  const shop = await openStore(cluster, { products, approved: false });
  await operator(cluster, 'approve-store', shop.store.id);
  return shop;
}

async function createCustomer(cluster) {
  const customer = await customerWithAddress(cluster);
  await saveCard(customer);
  return customer;
}

/** Each `index` gets its own `position`, by which the checker identifies a position's driver. */
async function createDriver(cluster, index) {
  const position = beside(demoPlaces.market, index * DRIVER_SPACING_METERS);
  const driver = await signIn(cluster);
  await driver.call('applyAsDriver', { body: { vehicle: 'motorbike' } });
  await operator(cluster, 'approve-driver', driver.id);
  await driver.call('updateDriver', { body: { online: true, ...position } });
  return { ...driver, position };
}

export async function createAccounts(cluster, customerCount) {
  // Sequential, because each operator command opens its own connection pool.
  async function createMany(count, createOne) {
    const created = [];
    while (created.length < count) {
      created.push(await createOne(cluster, created.length));
    }
    return created;
  }
  return {
    shops: await createMany(STORE_COUNT, createShop),
    customers: await createMany(customerCount, createCustomer),
    drivers: await createMany(DRIVER_COUNT, createDriver),
  };
}
