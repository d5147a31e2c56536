const createOptions = names => names.map(name => ({ name, priceCents: 0 }));

export const TACO_WITH_MEATS = {
  name: 'Taco',
  priceCents: 2000,
  optionGroups: [{ name: 'Carne', min: 1, max: 1, options: createOptions(['Suadero', 'Pastor']) }],
};

export const PRODUCT_ON_SALE = { name: 'Tlayuda', priceCents: 7000, regularPriceCents: 9000 };

/** Switches the options of the first group of `product` at `indexes`, as `member`. */
export function switchOptions(member, product, indexes, available) {
  const { options } = product.optionGroups[0];
  return member.call('updateProduct', {
    params: { id: product.storeId, pid: product.id },
    body: {
      optionAvailability: Object.fromEntries(indexes.map(index => [options[index].id, available])),
    },
  });
}
