import { z } from 'zod';
import { cents } from '../fields';
import { limits } from '../limits';
import { soldBy } from '../weight';
import { route, type RefusalTable } from './route';

const columnIndex = z.int().min(0);
const optionalColumn = columnIndex.nullish();

const importColumns = z
  .object({
    name: columnIndex,
    price: columnIndex,
    salePrice: optionalColumn,
    section: optionalColumn,
    description: optionalColumn,
    available: optionalColumn,
    code: optionalColumn,
    soldBy: optionalColumn,
    variant: optionalColumn,
    stock: optionalColumn,
  })
  .describe(
    'Column indexes, from 0; null reads none. If omitted, `salePrice`, `soldBy`, `variant` and `stock` are guessed, and the others are not read',
  );
export type ImportColumns = z.infer<typeof importColumns>;

export const importFields = importColumns.keyof().options;
export type ImportField = keyof ImportColumns;

const importOptions = z.object({
  columns: importColumns.optional(),
  skipFaulty: z.boolean().optional(),
  followStock: z.boolean().optional(),
});
export type ImportOptions = z.infer<typeof importOptions>;

const fileColumn = z.object({
  index: columnIndex,
  /** The column's letter if it has no heading. */
  heading: z.string(),
  samples: z.array(z.string()),
});
export type FileColumn = z.infer<typeof fileColumn>;

const importLayout = z.object({
  fileColumns: z.array(fileColumn),
  columns: importColumns,
  /** Whether `columns` are those that the owner chose for an earlier file with these headings. */
  isRemembered: z.boolean(),
  followStock: z.boolean(),
});
export type ImportLayout = z.infer<typeof importLayout>;

/** The details of `import_unsure_columns`. `columns` holds the likeliest candidates. */
export const unsureImportLayout = importLayout.extend({
  candidates: z.object({ name: z.array(columnIndex), price: z.array(columnIndex) }).partial(),
});
export type UnsureImportLayout = z.infer<typeof unsureImportLayout>;

const importedValues = z.object({
  description: z.string().nullable(),
  priceCents: cents,
  salePriceCents: cents.optional().describe('What customers pay instead, during a sale'),
  available: z.boolean(),
  code: z.string().nullable(),
  soldBy,
  /** With full prices. Empty unless the file lists variants of the product. */
  variants: z.array(z.object({ name: z.string(), priceCents: cents, available: z.boolean() })),
});
export type ImportedValues = z.infer<typeof importedValues>;

const importChange = importedValues.extend({
  name: z.string(),
  /** Given if the file names the product differently. */
  nameInFile: z.string().optional(),
  section: z.string(),
  /** Null for a new product. */
  before: importedValues.nullable(),
});
export type ImportChange = z.infer<typeof importChange>;

const importRowNote = z.object({ row: z.int(), message: z.string() });
export type ImportRowNote = z.infer<typeof importRowNote>;

const importReport = importLayout
  .extend({
    rowCount: z
      .int()
      .describe(
        'Rows that are neither empty nor headings: added + changed + unchanged + variantRows + faulty + omitted.length',
      ),
    added: z.int(),
    changed: z.int(),
    unchanged: z.int(),
    variantRows: z.int().describe("Rows that give a further variant of another row's product"),
    faulty: z.int(),
    newSections: z.array(z.string()),
    ignored: z.array(z.string()).describe('Sheets and columns that were not read'),
    ignoredSheets: z.array(z.string()),
    changes: z.array(importChange),
    faults: z.array(importRowNote).describe('They block the import unless `skipFaulty` is set'),
    omitted: z.array(importRowNote).describe('Titles, section headings, totals and repeated rows'),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof importReport>;

export const menuImportRoutes = {
  importMenu: route({
    method: 'post',
    path: '/stores/:id/menu/import',
    summary: 'Add and change products from a CSV or XLSX; a preview saves nothing',
    query: z.object({ preview: z.stringbool().optional() }),
    upload: { field: 'file', maxBytes: limits.menuFile.bytes, bodyField: 'options' },
    body: importOptions.optional(),
    reply: importReport,
  }),
  exportMenu: route({
    method: 'get',
    path: '/stores/:id/menu/export',
    summary: 'Read the menu as CSV text that the import takes back',
    reply: z.object({ fileName: z.string(), csv: z.string() }),
  }),
};

export const menuImportErrors = {
  import_not_utf8: {
    status: 422,
    es: 'No pudimos leer el texto del archivo. Guárdalo como XLSX o como "CSV UTF-8".',
    en: 'We couldn\'t read the text in the file. Save it as XLSX or "CSV UTF-8".',
  },
  import_unreadable: {
    status: 422,
    es: 'El archivo está dañado o no es un libro de Excel. Guárdalo como XLSX o como "CSV UTF-8".',
    en: 'The file is damaged or is not an Excel workbook. Save it as XLSX or "CSV UTF-8".',
  },
  import_too_large: {
    status: 413,
    es: 'El libro es demasiado grande al abrirlo. Copia solo los productos a un libro nuevo.',
    en: 'The workbook is too large once opened. Copy only the products into a new workbook.',
  },
  import_too_many_rows: {
    status: 413,
    es: 'El archivo tiene más de {limit} filas.',
    en: 'The file has more than {limit} rows.',
  },
  import_no_header: {
    status: 422,
    es: 'Falta la fila de encabezados con las columnas "Nombre" y "Precio".',
    en: 'There is no header row with the columns "Name" and "Price".',
  },
  import_unsure_columns: {
    status: 422,
    es: 'No queda claro qué columnas leer. {question}',
    en: 'It is unclear which columns to read. {question}',
  },
  import_no_such_column: {
    status: 422,
    es: 'El archivo no tiene datos en la columna {column}.',
    en: 'The file has no data in column {column}.',
  },
  import_repeated_column: {
    status: 422,
    es: 'Elegiste la columna "{column}" para dos datos distintos.',
    en: 'You chose the column "{column}" for two different fields.',
  },
  import_empty: {
    status: 422,
    es: 'El archivo no tiene productos.',
    en: 'The file has no products.',
  },
  import_faulty: {
    status: 422,
    es: 'No se importó nada. {first}',
    en: 'Nothing was imported. {first}',
  },
} satisfies RefusalTable;
