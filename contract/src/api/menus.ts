import { z } from 'zod';
import { cents, explained, expectedValues, id, lineOfText, optionalText } from '../fields';
import { limits } from '../limits';
import { DEFAULT_STEP_GRAMS, soldBy, stepGrams } from '../weight';
import { route, type EventTable, type RefusalTable } from './route';
import { photoUpload } from './stores';

const productOption = z.object({
  id,
  name: lineOfText(limits.optionName),
  priceCents: cents,
  available: z.boolean().optional(),
});

const optionGroup = z.object({
  id,
  name: lineOfText(limits.optionName),
  min: z.int().min(0),
  max: z.int().min(1).max(limits.optionsPerGroup),
  options: z.array(productOption),
});
export type OptionGroup = z.infer<typeof optionGroup>;

const optionGroupForm = optionGroup
  .partial({ id: true })
  .extend({
    options: z
      .array(productOption.partial({ id: true }))
      .min(1)
      .max(limits.optionsPerGroup),
  })
  .refine(({ min, max, options }) => min <= max && min <= options.length, {
    path: ['min'],
    ...explained({
      es: 'El mínimo no puede pasar del máximo ni del número de opciones',
      en: 'The minimum cannot exceed the maximum or the number of options',
    }),
  });

function hasDistinctIds(groups: z.infer<typeof optionGroupForm>[]): boolean {
  const ids = groups.flatMap(group => [group, ...group.options]).flatMap(each => each.id ?? []);
  return new Set(ids).size === ids.length;
}

/** Groups and options that are new get their ids here. */
export const withOptionIds = (
  groups: z.infer<typeof optionGroupForm>[],
  newId: () => string,
): OptionGroup[] =>
  groups.map(group => ({
    ...group,
    id: group.id ?? newId(),
    options: group.options.map(option => ({ ...option, id: option.id ?? newId() })),
  }));

export const productForm = z.object({
  sectionId: id,
  name: lineOfText(limits.productName),
  description: optionalText(limits.productDescription),
  /** What the customer pays, also during a sale. */
  priceCents: cents,
  /** During a sale, the higher price that is shown struck through. Otherwise null. */
  regularPriceCents: cents.nullish(),
  soldBy: soldBy.optional(),
  /** A weight is ordered in multiples of this. */
  stepGrams: stepGrams.optional(),
  available: z.boolean(),
  optionGroups: z.array(optionGroupForm).max(limits.optionGroups).refine(hasDistinctIds),
});

/** For a product that was given no section. It reads the same in both languages. */
export const FALLBACK_SECTION = 'General';

export const sectionForm = z.object({ name: lineOfText(limits.sectionName) });

/** In a request, the place to take in the list, from 0. The others make room. */
const position = z.int().min(0).max(limits.productsPerStore);

const product = productForm
  .extend({
    id,
    storeId: id,
    description: z.string().nullable(),
    photoUrl: z.string().nullable(),
    regularPriceCents: cents.nullable(),
    soldBy: soldBy.default('unit'),
    stepGrams: stepGrams.default(DEFAULT_STEP_GRAMS),
    position,
    optionGroups: z.array(optionGroup),
  })
  .meta({ id: 'Product' });
export type Product = z.infer<typeof product>;

const sectionHeading = sectionForm.extend({ id, storeId: id, position });
export type SectionHeading = z.infer<typeof sectionHeading>;

const menuSection = sectionHeading
  .extend({ products: z.array(product) })
  .meta({ id: 'MenuSection' });
export type MenuSection = z.infer<typeof menuSection>;

const menu = z.object({ version: z.int(), sections: z.array(menuSection) });
export type Menu = z.infer<typeof menu>;

export const menuRoutes = {
  getMenu: route({
    method: 'get',
    path: '/stores/:id/menu',
    summary: "Read a store's whole menu; honours If-None-Match",
    reply: menu,
  }),
  addSection: route({
    method: 'post',
    path: '/stores/:id/sections',
    summary: 'Add a section; with an id it is safe to repeat',
    body: sectionForm.extend({ id: id.optional(), position: position.optional() }),
    reply: sectionHeading,
    status: 201,
  }),
  updateSection: route({
    method: 'patch',
    path: '/stores/:id/sections/:sid',
    summary: 'Rename or move a section',
    body: sectionForm.extend({ position }).partial(),
    reply: sectionHeading,
  }),
  archiveSection: route({
    method: 'delete',
    path: '/stores/:id/sections/:sid',
    summary: 'Archive a section and its products',
  }),
  addProduct: route({
    method: 'post',
    path: '/stores/:id/products',
    summary: 'Add a product; with an id it is safe to repeat',
    body: productForm
      .extend({ id, position })
      .partial({ id: true, position: true, available: true, optionGroups: true }),
    reply: product,
    status: 201,
  }),
  updateProduct: route({
    method: 'patch',
    path: '/stores/:id/products/:pid',
    summary: 'Change or move a product',
    body: productForm
      .extend({
        position,
        /** Switches options by id, so that two phones never overwrite each other's switches. */
        optionAvailability: z.record(id, z.boolean()),
        expected: expectedValues,
      })
      .partial(),
    reply: product,
  }),
  archiveProduct: route({
    method: 'delete',
    path: '/stores/:id/products/:pid',
    summary: 'Archive a product',
  }),
  uploadProductPhoto: route({
    ...photoUpload,
    path: '/stores/:id/products/:pid/photo',
    summary: "Replace a product's photo with a JPEG",
  }),
  removeProductPhoto: route({
    method: 'delete',
    path: '/stores/:id/products/:pid/photo',
    summary: "Remove a product's photo",
  }),
};

export const menuRefusals = {
  section_archived: {
    status: 404,
    es: 'Esa sección ya no está en tu menú.',
    en: 'That section is no longer on your menu.',
  },
  product_archived: {
    status: 404,
    es: 'Ese producto ya no está en tu menú.',
    en: 'That product is no longer on your menu.',
  },
  too_many_sections: {
    status: 409,
    es: 'Un menú puede tener hasta {limit} secciones.',
    en: 'A menu can have up to {limit} sections.',
  },
  too_many_products: {
    status: 409,
    es: 'Un menú puede tener hasta {limit} productos.',
    en: 'A menu can have up to {limit} products.',
  },
  sale_price_not_lower: {
    status: 422,
    es: 'El precio de oferta debe ser menor que el precio normal.',
    en: 'The sale price must be lower than the regular price.',
  },
  too_many_photos: {
    status: 409,
    es: 'Hasta que se apruebe tu tienda, puedes subir fotos de {limit} productos.',
    en: 'Until your store is approved, you can upload photos of {limit} products.',
  },
  menu_too_large: {
    status: 409,
    es: 'Un menú puede ocupar hasta {limit}, sin contar fotos. Quita productos u opciones, o acorta las descripciones.',
    en: 'A menu can take up to {limit}, not counting photos. Remove products or options, or shorten descriptions.',
  },
} satisfies RefusalTable;

export const menuServerEvents = {
  'menu:changed': z.object({}).describe("The owner's menu changed: read it again"),
} satisfies EventTable;
