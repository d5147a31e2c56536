import { setImmediate } from 'node:timers/promises';
import { searchable, type Language, type ReplyOf } from '@huacal/contract';
import Papa from 'papaparse';
import type { Context } from '../../core/context';
import { PreparedReply } from '../../core/preparedReply';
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
const BATCH_SIZE = 500;

function toCells(product: ExportedProduct, language: Language) {
  const cells = {
    ...product,
    price: (product.priceCents / 100).toFixed(2),
    available: product.available ? YES[language] : 'no',
    soldBy: SOLD_BY[product.soldBy][language],
  };
  return exportedFields.map(field => cells[field]);
}

async function formatCsv(products: ExportedProduct[], language: Language): Promise<string> {
  const parts = [Papa.unparse([exportedFields.map(field => fieldTitles[field][language])])];
  for (let start = 0; start < products.length; start += BATCH_SIZE) {
    const rows = products.slice(start, start + BATCH_SIZE).map(each => toCells(each, language));
    parts.push(Papa.unparse(rows, { escapeFormulae: FORMULA_START }));
    await setImmediate();
  }
  // Without the byte order mark, Excel garbles the accents.
  return Papa.BYTE_ORDER_MARK + parts.join('\r\n');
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
      `select s.name as section, p.name, p.description, p.price_cents, p.available, p.code, p.sold_by
       from products p join menu_sections s on s.id = p.section_id
       where p.store_id = $1 and not p.archived order by s.position, s.id, p.position, p.id`,
      [storeId],
    );
    return PreparedReply.fromValue({
      fileName: `menu${searchable(store.name).trimEnd().replace(/ +/g, '-')}.csv`,
      csv: await formatCsv(products, language),
    });
  });
