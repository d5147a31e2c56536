import { ALL_DAY, sameEveryDay } from '@huacal/contract';
import { decideOnStore } from '@huacal/server/accounts/storeApproval';
import sharp from 'sharp';
import { signIn } from './client';

export const everyDay = (...ranges) => sameEveryDay(ranges);

const USUAL_PRODUCTS = [
  { name: 'Tacos al pastor', priceCents: 5000 },
  { name: 'Agua de jamaica', priceCents: 2000 },
];

export const storeApplication = (server, overrides = {}) => ({
  name: 'Taquería Doña Lupe',
  category: 'restaurant',
  ...server.ctx.town.center,
  hours: everyDay(ALL_DAY),
  deliveryFeeCents: 3000,
  minOrderCents: 0,
  acceptsCard: true,
  ...overrides,
});

/**
 * An approved store in the middle of town, open all day, with one section.
 * Takes any store field, `products` (bodies for `addProduct`), `owner`, and `approved: false`.
 */
export async function openStore(server, overrides = {}) {
  const { products: forms = USUAL_PRODUCTS, approved = true, owner: given, ...fields } = overrides;
  const owner = given ?? (await signIn(server, { name: 'Lupe Hernández' }));
  const { id } = await owner.call('applyAsStore', { body: storeApplication(server, fields) });
  const params = { id };
  if (approved) {
    await server.ctx.db.transaction(tx =>
      decideOnStore(server.ctx, tx, id, { approval: 'approved' }),
    );
  }
  const section =
    forms.length > 0 && (await owner.call('addSection', { params, body: { name: 'De la casa' } }));
  const products = [];
  for (const form of forms) {
    const body = { sectionId: section.id, ...form };
    products.push(await owner.call('addProduct', { params, body }));
  }
  return { owner, store: await owner.call('getOwnStore'), params, section, products };
}

/** Each product as `[section, name, description, priceCents, available]`, in the menu's order. */
export async function menuRows({ owner, params }) {
  const { sections } = await owner.call('getMenu', { params });
  return sections.flatMap(({ name, products }) =>
    products.map(each => [name, each.name, each.description, each.priceCents, each.available]),
  );
}

export const plainPicture = (width = 800, height = 600) =>
  sharp({ create: { width, height, channels: 3, background: '#e07a3f' } });
