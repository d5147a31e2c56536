import { signIn } from '../support/client';
import { operator } from '../support/operator';
import { beside, customerWithAddress, saveCard } from '../support/orders';
import { openStore } from '../support/stores';
import { STORE_COUNT } from './scenario';

const DRIVER_SPACING_METERS = 5;
const CUSTOMERS_PER_CHALLENGED_CARD = 3;

// No price is a multiple of 10 cents, so the 10% commission needs rounding.
const products = [4995, 1805, 7333].map(priceCents => ({
  name: `Platillo ${priceCents}`,
  priceCents,
}));

async function createShop(cluster) {
  const shop = await openStore(cluster, { products, allowsPickup: true, approved: false });
  await operator(cluster, 'approve-store', shop.store.id);
  return shop;
}

const getDoorPosition = cluster => beside(cluster.ctx.town.center, 600, 500);

async function createCustomer(cluster, index) {
  const customer = await customerWithAddress(cluster, { at: getDoorPosition(cluster) });
  await saveCard(customer, index % CUSTOMERS_PER_CHALLENGED_CARD === 0 ? 'challenged' : 'approves');
  return customer;
}

/**
 * Each `index` gets its own `position`, by which the checker identifies a position's driver. All are
 * within `doorMeters` of the customers' address.
 */
async function createDriver(cluster, index) {
  const position = beside(getDoorPosition(cluster), index * DRIVER_SPACING_METERS);
  const driver = await signIn(cluster);
  await driver.call('applyAsDriver', { body: { vehicle: 'motorbike' } });
  await operator(cluster, 'approve-driver', driver.id);
  await driver.call('updateDriver', { body: { online: true, ...position } });
  return { ...driver, position };
}

export async function createAccounts(cluster, { customerCount, driverCount, orders }) {
  // Sequential, because each operator command opens its own connection pool.
  async function createMany(count, createOne) {
    const created = [];
    while (created.length < count) {
      created.push(await createOne(cluster, created.length));
    }
    return created;
  }
  // Each spare replaces a customer who deletes their account.
  const spareCount = orders.filter(plan => plan.deletesAccount).length;
  const [shops, customers, spareCustomers, drivers] = await Promise.all([
    createMany(STORE_COUNT, createShop),
    createMany(customerCount, createCustomer),
    createMany(spareCount, createCustomer),
    createMany(driverCount, createDriver),
  ]);
  return { shops, customers, spareCustomers, drivers };
}
