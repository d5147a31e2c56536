import { foldText, type Bilingual, type ImportField } from '@huacal/contract';

export type Cell = string | number | boolean | Date | null;

export const fieldTitles: Record<ImportField, Bilingual> = {
  section: { es: 'Sección', en: 'Section' },
  name: { es: 'Nombre', en: 'Name' },
  description: { es: 'Descripción', en: 'Description' },
  price: { es: 'Precio', en: 'Price' },
  salePrice: { es: 'Precio de oferta', en: 'Sale price' },
  available: { es: 'Disponible', en: 'Available' },
  code: { es: 'Código', en: 'Code' },
  soldBy: { es: 'Se vende por', en: 'Sold by' },
  variant: { es: 'Variante', en: 'Variant' },
  stock: { es: 'Existencias', en: 'Stock' },
};

export const exportedFields = [
  'section',
  'name',
  'description',
  'price',
  'available',
  'code',
  'soldBy',
] as const;

const MAX_HEADING_LENGTH = 100;

/** Reduces a heading to lower-case words: `(s/n) PRECIO1 [Mi tienda]` gives `precio 1`. */
export function normalizeHeading(cell: Cell | undefined): string {
  if (typeof cell !== 'string' || cell === '' || cell.length > MAX_HEADING_LENGTH) {
    return '';
  }
  return foldText(cell.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .replace(/(?<=\S) ?\[.*\]|\(s\/n\)/g, ' ')
    .replace(/([a-z])(\d)/g, '$1 $2')
    .replace(/[^a-z0-9]+/g, ' ')
    .replace(/\b(del?|al|la|el|en|es|is|para|mxn?|pesos|si no|yes no|opcional|optional)\b/g, '')
    .replace(/ +/g, ' ')
    .trim();
}

/** Matches a whole normalized heading. Every space is optional, since tills write `PVENTA`. */
const matchAny = (...patterns: string[]) =>
  new RegExp(`^(${patterns.join('|').replaceAll(' ', ' ?')})$`);

const PRODUCT = '(producto|prod|articulo|platillo|plato|product|item|dish)s?';
const matchProductField = (nouns: string) => matchAny(`(${PRODUCT} )?(${nouns})( ${PRODUCT})?`);

const RETAIL = 'venta|vta|publico|menudeo|minorista|detalle|final|normal|regular|lista|actual|1';
const PER_UNIT = 'unitario|unit|u|(por |x )?(unidad|pieza|kg|kilo)';
const WITH_TAX = '(c|con) (iva|impuestos?)';

export const headingPatterns = {
  name: matchProductField('nombres?|name|title|titulo'),
  /** Holds names in some tills and codes in others. */
  product: matchAny(PRODUCT),
  description: matchProductField('descripcion|descrip|description|detalles?|concepto|denominacion'),
  longDescription: matchAny(
    'descripcion (corta|larga|adicional|detallada)|(short|long) description',
    'body html|caracteristicas|ingredientes',
  ),
  retailPrice: matchAny(
    `precios?( (${PRODUCT}|${RETAIL}|${PER_UNIT}|${WITH_TAX}))*`,
    `(p|pre|valor)( (venta|vta|publico|menudeo|unitario|unit|u))+( ${WITH_TAX})?`,
    'pvp( 1)?|publico|menudeo',
    '((unit|selling|retail|regular|variant|default) )?prices?( per (kg|kilo))?',
  ),
  /** The selling price, unless the file also has a retail price. */
  sellingPrice: matchAny('sale prices?|venta'),
  salePrice: matchAny(
    `((precio|p) )?(oferta|promo|promocion|promocional|rebajado|con descuento)( ${WITH_TAX})?`,
    '(online )?(sale|offer|promo|promotional|discounted) prices?',
  ),
  anyPrice: /precio|price|^p |^pvp|cost|mayoreo|importe|valor/,
  pricePerKilo: /\b(kg|kilo)$/,
  section: matchAny('seccion(es)?|sections?'),
  /** Broadest first. */
  sectionSynonyms: [
    '(nombre )?(departamentos?|depto|dep)|department',
    '(nombre )?categorias?|categor(y|ies)',
    'linea|rubro|sector',
    'familia|grupo|clasificacion',
    'type|tipo',
  ].map(matchProductField),
  available: matchAny('disponibles?( venta)?|disponibilidad|available( for sale)?|availability'),
  active: matchAny('in stock|activ[oae]|estado|estatus|status|publicado|published|visible'),
  inactive: matchAny('inactiv[oae]|bloqueado|agotado|descontinuado|baja|oculto|sold out'),
  code: matchAny(
    `(codigo|cod|clave|code)( (${PRODUCT}|barras?|interno|1))?`,
    '(variant )?(sku|barcodes?)|ean( 13)?|upc|plu|ref|referencia( interna)?',
  ),
  id: matchProductField('id'),
  byWeight: matchAny('((venta )?a )?granel|(vendido |venta )?por peso|pesable|sold by weight'),
  saleType: matchAny('tipo venta|se vende( por)?|sold by'),
  unit: matchAny('unidad( medida| venta)?|u m(edida)?|medida|unit'),
  variant: matchAny(
    'opcion 1 valor|option 1 value|valor (propiedad|atributo) 1',
    'variante|variant|variacion|variation( name)?',
  ),
  /** Holds variants only in a file that repeats product names. */
  attribute: matchAny('tamano|talla|presentacion|sabor|size'),
  /** Tells apart the variants that share an `attribute`. */
  secondaryAttribute: matchAny('color|genero'),
  handle: matchAny('handle|url handle|identificador url'),
  stock: matchAny(
    '(existencias?|inventario|stock|cantidad)( actual| disponible| total)?',
    'disponibles?|in stock|quantity|variant inventory qty',
  ),
};

/** The headings of the columns that hold the name and the value of variant attribute `ordinal`. */
export const getAttributePatterns = (ordinal: number) => ({
  name: matchAny(
    `(opcion|option) ${ordinal} (nombre|name)|(nombre )?(propiedad|atributo) ${ordinal}`,
  ),
  value: matchAny(
    `(opcion|option) ${ordinal} (valor|value)|valor( propiedad| atributo)? ${ordinal}`,
  ),
});

const { name, product, description, retailPrice, sellingPrice, anyPrice } = headingPatterns;

export const isNameHeading = (heading: string): boolean =>
  [name, product, description].some(pattern => pattern.test(heading));

export const isPriceHeading = (heading: string): boolean =>
  [retailPrice, sellingPrice, anyPrice].some(pattern => pattern.test(heading));
