import { openStore } from './stores';

export const openEmptyStore = server => openStore(server, { products: [] });

export const importFile = ({ owner, params }, content, options) =>
  owner.call('importMenu', { params, body: options, file: Buffer.from(content) });

export const previewFile = ({ owner, params }, content, options) =>
  owner.call('importMenu', {
    params,
    query: { preview: '1' },
    body: options,
    file: Buffer.from(content),
  });

/** The menu's products in order, each with its section's name as `section`. */
export async function listProducts({ owner, params }) {
  const { sections } = await owner.call('getMenu', { params });
  return sections.flatMap(({ name, products }) =>
    products.map(product => ({ ...product, section: name })),
  );
}

/** Each option of a product's first group as `[name, full price in cents]`. */
export const listVariantPrices = ({ priceCents, optionGroups }) =>
  optionGroups[0].options.map(option => [option.name, priceCents + option.priceCents]);
