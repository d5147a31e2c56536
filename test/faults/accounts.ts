import { eventually } from '../support/client';
import { beside, customerWithAddress, onlineDriver, saveCard } from '../support/orders';
import { openStore } from '../support/stores';
import { STORE_COUNT } from './scenario';
import { TIMER_CUSTOMER_COUNT } from './timerFixtures';

export const KILO_PRICE_CENTS = 21_999;
const DRIVER_SPACING_METERS = 5;
const CUSTOMERS_PER_CHALLENGED_CARD = 3;

// No price is a multiple of 10 cents, so the 10% commission needs rounding.
const products = [
  { name: 'Mole', priceCents: 4995 },
  { name: 'Tamal', priceCents: 1805 },
  { name: 'Tlayuda', priceCents: 7333 },
  { name: 'Tasajo', priceCents: KILO_PRICE_CENTS, soldBy: 'weight' },
];

const createShop = cluster =>
  openStore(cluster, { products, allowsPickup: true, addressText: 'Morelos 12' });

const getDoorPosition = cluster => beside(cluster.ctx.town.center, 600, 500);

async function createCustomer(cluster, index) {
  const customer = await customerWithAddress(cluster, { at: getDoorPosition(cluster) });
  const cardName = index % CUSTOMERS_PER_CHALLENGED_CARD === 0 ? 'challenged' : 'approves';
  // A loaded machine can exceed the run's short gateway timeout.
  await eventually(() => saveCard(customer, cardName).catch(console.error));
  return customer;
}

/**
 * Each `index` gets its own `position`, by which the checker identifies a position's driver. All are
 * within `doorMeters` of the customers' address.
 */
async function createDriver(cluster, index) {
  const position = beside(getDoorPosition(cluster), index * DRIVER_SPACING_METERS);
  return { ...(await onlineDriver(cluster, { at: position })), position };
}

export async function createAccounts(cluster, { customerCount, driverCount, orders }) {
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
  const timerAccounts = {
    shop: await createShop(cluster),
    customers: await createMany(TIMER_CUSTOMER_COUNT, createCustomer),
    driver: await createDriver(cluster, driverCount),
  };
  return { shops, customers, spareCustomers, drivers, timerAccounts };
}
