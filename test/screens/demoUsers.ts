import { randomUUID } from 'node:crypto';
import { demoPeople } from '../../dev/seed/people';
import { demoStores } from '../../dev/seed/stores';
import { signIn } from '../support/client';
import { act, beside, orderAt } from '../support/orders';

export const TAQUERIA = 'Taquería Doña Lupe';
export const PHARMACY = 'Farmacia San José';

/** Returns API clients for the seeded users, in the shapes that test/support/orders.ts takes. */
export async function signInDemoUsers(server, language) {
  const signInUser = ({ name, phone }) => signIn(server, { name, phone, language });

  async function loadShop(storeName) {
    const owner = await signInUser(demoStores.find(store => store.name === storeName).owner);
    const store = await owner.call('getOwnStore');
    const params = { id: store.id };
    const { sections } = await owner.call('getMenu', { params });
    const products = sections.flatMap(section => section.products);
    const getProduct = name => products.find(product => product.name === name);
    return {
      owner,
      store,
      products,
      getProduct,
      updateStore: body => owner.call('updateStore', { params, body }),
      updateProduct: (name, body) =>
        owner.call('updateProduct', { params: { ...params, pid: getProduct(name).id }, body }),
    };
  }

  const [customer, driver, shop, pharmacy] = await Promise.all([
    signInUser(demoPeople.customer),
    signInUser(demoPeople.driver),
    loadShop(TAQUERIA),
    loadShop(PHARMACY),
  ]);
  const { items: addresses } = await customer.call('listAddresses');
  customer.address = addresses.find(({ label }) => label === 'Casa');
  driver.position = beside(shop.store, 420, -160);
  driver.moveTo = (position = driver.position) =>
    driver.call('updateDriver', { body: { online: true, ...position } });

  const defaultCart = {
    lines: [
      { product: shop.getProduct('Tacos al pastor'), qty: 2, note: 'Sin cebolla, salsa aparte' },
      { product: shop.getProduct('Tamal de rajas') },
      { product: shop.getProduct('Café de olla') },
    ],
    tipCents: 1500,
    cashPayWithCents: 50_000,
  };

  return {
    customer,
    driver,
    owner: shop.owner,
    shop,
    pharmacy,
    /** Places `defaultCart` with `overrides`, and advances the order to `stage`. */
    async createOrder(stage, overrides = {}) {
      const payment = overrides.paymentMethod === 'card' && { cashPayWithCents: undefined };
      const options = { shop, customer, driver, ...defaultCart, ...payment, ...overrides };
      return (await orderAt(server, stage, options)).order;
    },
    sendMessage: (sender, order, body) =>
      act(sender, 'sendMessage', order, { id: randomUUID(), body }),
  };
}
