import { demoPlaces } from '../../dev/town';
import { signIn } from '../support/client';
import { operator } from '../support/operator';
import { customerWithAddress, saveCard } from '../support/orders';
import { openStore } from '../support/stores';
import { DRIVER_COUNT, STORE_COUNT } from './scenario';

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

async function createDriver(cluster) {
  const driver = await signIn(cluster);
  await driver.call('applyAsDriver', { body: { vehicle: 'motorbike' } });
  await operator(cluster, 'approve-driver', driver.id);
  await driver.call('updateDriver', { body: { online: true, ...demoPlaces.market } });
  return driver;
}

export async function createAccounts(cluster, customerCount) {
  // Sequential, because each operator command opens its own connection pool.
  async function createMany(count, createOne) {
    const created = [];
    while (created.length < count) {
      created.push(await createOne(cluster));
    }
    return created;
  }
  return {
    shops: await createMany(STORE_COUNT, createShop),
    customers: await createMany(customerCount, createCustomer),
    drivers: await createMany(DRIVER_COUNT, createDriver),
  };
}
