import { randomUUID } from 'node:crypto';
import { demoPeople } from '../../dev/seed/people';
import { demoStores } from '../../dev/seed/stores';
import { signIn } from '../support/client';
import { act, beside, orderAt } from '../support/orders';

export const TAQUERIA = 'Taquería Doña Lupe';
export const PHARMACY = 'Farmacia San José';

/** The demo's people, in the shapes that test/support/orders.ts takes. */
export async function castOf(server, language) {
  const join = ({ name, phone }) => signIn(server, { name, phone, language });

  async function shopNamed(name) {
    const owner = await join(demoStores.find(store => store.name === name).owner);
    const store = await owner.call('getOwnStore');
    const params = { id: store.id };
    const { sections } = await owner.call('getMenu', { params });
    const products = sections.flatMap(section => section.products);
    const product = sought => products.find(each => each.name === sought);
    return {
      owner,
      store,
      params,
      products,
      product,
      update: body => owner.call('updateStore', { params, body }),
      updateProduct: (sought, body) =>
        owner.call('updateProduct', { params: { ...params, pid: product(sought).id }, body }),
    };
  }

  const [customer, driver, shop, pharmacy] = await Promise.all([
    join(demoPeople.customer),
    join(demoPeople.driver),
    shopNamed(TAQUERIA),
    shopNamed(PHARMACY),
  ]);
  const { items: addresses } = await customer.call('listAddresses');
  customer.address = addresses.find(({ label }) => label === 'Casa');
  driver.position = beside(shop.store, 420, -160);
  driver.moveTo = () => driver.call('updateDriver', { body: { online: true, ...driver.position } });

  const lunch = {
    lines: [
      { product: shop.product('Tacos al pastor'), qty: 2, note: 'Sin cebolla, salsa aparte' },
      { product: shop.product('Tamal de rajas') },
      { product: shop.product('Café de olla') },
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
    /** The customer's usual lunch, taken as far as `stage`. */
    async order(stage, overrides = {}) {
      const payment = overrides.paymentMethod === 'card' && { cashPayWithCents: undefined };
      const options = { shop, customer, driver, ...lunch, ...payment, ...overrides };
      return (await orderAt(server, stage, options)).order;
    },
    say: (person, order, body) => act(person, 'sendMessage', order, { id: randomUUID(), body }),
  };
}
