import { searchable, type Language, type ReplyOf } from '@huacal/contract';
import Papa from 'papaparse';
import type { Context } from '../../core/context';
import { PreparedReply } from '../../core/preparedReply';
import { forEachInSlices } from '../../core/timeSlices';
import { FORMULA_START } from './cells';
import { exportedFields, fieldTitles } from './headings';
import { enqueueSpreadsheetTask } from './queue';
import type { StoredProduct } from './storedMenu';

type ExportedProduct = Pick<
  StoredProduct,
  'section' | 'name' | 'description' | 'priceCents' | 'available' | 'code' | 'soldBy'
>;

const YES = { es: 'sí', en: 'yes' };
const SOLD_BY = { unit: { es: 'pieza', en: 'unit' }, weight: { es: 'kilo', en: 'kilo' } };

function toCells(product: ExportedProduct, language: Language) {
  const cells = {
    ...product,
    price: (product.priceCents / 100).toFixed(2),
    available: product.available ? YES[language] : 'no',
    soldBy: SOLD_BY[product.soldBy][language],
  };
  return exportedFields.map(field => cells[field]);
}

const escapeForJson = (text: string) => Buffer.from(JSON.stringify(text).slice(1, -1));

/** The CSV as the content of a JSON string, built in slices so that other requests are served. */
async function serializeCsv(products: ExportedProduct[], language: Language): Promise<Buffer[]> {
  const header = Papa.unparse([exportedFields.map(field => fieldTitles[field][language])]);
  // Without the byte order mark, Excel garbles the accents.
  const chunks = [escapeForJson(Papa.BYTE_ORDER_MARK + header)];
  await forEachInSlices(products, product => {
    const row = Papa.unparse([toCells(product, language)], { escapeFormulae: FORMULA_START });
    chunks.push(escapeForJson(`\r\n${row}`));
  });
  return chunks;
}

export const exportMenu = (
  ctx: Context,
  storeId: string,
  language: Language,
): Promise<PreparedReply<ReplyOf<'exportMenu'>>> =>
  enqueueSpreadsheetTask(storeId, async () => {
    const store = await ctx.db.one<{ name: string }>('select name from stores where id = $1', [
      storeId,
    ]);
    const products = await ctx.db.rows<ExportedProduct>(
      `select s.name as section, p.name, p.description, p.available, p.code, p.sold_by,
         coalesce(p.regular_price_cents, p.price_cents) as price_cents
       from products p join menu_sections s on s.id = p.section_id
       where p.store_id = $1 and not p.archived order by s.position, s.id, p.position, p.id`,
      [storeId],
    );
    const fileName = `menu${searchable(store.name).trimEnd().replace(/ +/g, '-')}.csv`;
    return PreparedReply.fromJson([
      Buffer.from(`{"fileName":${JSON.stringify(fileName)},"csv":"`),
      ...(await serializeCsv(products, language)),
      Buffer.from('"}'),
    ]);
  });
