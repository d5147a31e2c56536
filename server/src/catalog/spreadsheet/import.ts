import type { ImportReport, Language } from '@huacal/contract';
import type { Context } from '../../core/context';
import { DomainError } from '../../core/errors';
import { beginMenuEdit, readSections } from '../menu';
import { appendProducts } from '../products';
import { appendSections } from '../sections';
import { planImport } from './plan';
import { readListing } from './rows';
import { readSheets } from './sheets';

export async function importMenu(
  ctx: Context,
  storeId: string,
  file: Buffer,
  { language, preview }: { language: Language; preview?: boolean },
): Promise<ImportReport> {
  const listing = readListing(await readSheets(file));
  if (preview) {
    return planImport(listing, await readSections(ctx.db, storeId), language).report;
  }

  return ctx.db.transaction(async tx => {
    await beginMenuEdit(ctx, tx, storeId);
    const menu = await readSections(tx, storeId);
    const { sections, additions, updates, report } = planImport(listing, menu, language);
    const { faults, faulty } = report;
    if (faults[0]) {
      throw new DomainError('import_faulty', { first: faults[0].message, faults, faulty });
    }
    await appendSections(tx, storeId, sections);
    await appendProducts(tx, storeId, additions);
    await tx.run(
      `update products p
       set description = n.description, price_cents = n."priceCents", available = n.available
       from jsonb_to_recordset($1) as n (id uuid, description text, "priceCents" int, available boolean)
       where p.id = n.id`,
      [JSON.stringify(updates)],
    );
    return report;
  });
}
