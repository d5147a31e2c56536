import { searchable, type Language, type Product, type ReplyOf } from '@huacal/contract';
import Papa from 'papaparse';
import type { Context } from '../../core/context';
import { readSections } from '../menu';
import { FORMULA_START } from './cells';
import { columns, columnTitles } from './header';

const YES = { es: 'sí', en: 'yes' };

export async function exportMenu(
  ctx: Context,
  storeId: string,
  language: Language,
): Promise<ReplyOf<'exportMenu'>> {
  const store = await ctx.db.one<{ name: string }>('select name from stores where id = $1', [
    storeId,
  ]);
  const rowOf = (section: string, { name, description, priceCents, available }: Product) => {
    const price = (priceCents / 100).toFixed(2);
    const cells = {
      section,
      name,
      description,
      price,
      available: available ? YES[language] : 'no',
    };
    return columns.map(column => cells[column]);
  };
  const rows = (await readSections(ctx.db, storeId)).flatMap(section =>
    section.products.map(product => rowOf(section.name, product)),
  );
  const header = columns.map(column => columnTitles[column][language]);
  return {
    fileName: `menu${searchable(store.name).trimEnd().replace(/ +/g, '-')}.csv`,
    // Without the byte order mark, Excel garbles the accents.
    csv: Papa.BYTE_ORDER_MARK + Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START }),
  };
}
