import type { Product, SectionHeading } from '@huacal/contract';
import type { Sql } from '../core/database';

export const PRODUCT_COLUMNS = `id, store_id, section_id, name, description, price_cents,
  regular_price_cents, photo_url, available, position, option_groups, sold_by, step_grams`;

export const BATCH_BYTES = 2 ** 19;

/** Yields a menu's products in order, about `BATCH_BYTES` at a time. */
async function* readProductBatches(sql: Sql, storeId: string): AsyncGenerator<Product[]> {
  const batches = await sql.rows<{ ids: string }>(
    `select array_agg(id)::text as ids
     from (
       select id, sum(size_bytes) over (order by position, id) / $2 as batch
       from products where store_id = $1 and not archived
     ) numbered
     group by batch order by batch`,
    [storeId, BATCH_BYTES],
  );
  for (const { ids } of batches) {
    yield await sql.rows<Product>(
      `select ${PRODUCT_COLUMNS} from products where id = any ($1::uuid[]) order by position, id`,
      [ids],
    );
  }
}

/**
 * A `Menu` as chunks of JSON. One batch is on the heap at a time, and other requests are served
 * between batches, so that even a menu stored before there was a size limit can be read.
 */
export async function readMenuJson(sql: Sql, storeId: string, version: number): Promise<Buffer[]> {
  const headings = await sql.rows<SectionHeading>(
    `select id, store_id, name, position from menu_sections
     where store_id = $1 and not archived order by position, id`,
    [storeId],
  );
  const chunksBySection = new Map<string, Buffer[]>(headings.map(({ id }) => [id, []]));
  for await (const products of readProductBatches(sql, storeId)) {
    for (const product of products) {
      const chunks = chunksBySection.get(product.sectionId);
      chunks?.push(Buffer.from((chunks.length > 0 ? ',' : '') + JSON.stringify(product)));
    }
  }
  const sectionChunks = headings.flatMap((heading, index) => [
    Buffer.from(`${index > 0 ? ',' : ''}${JSON.stringify(heading).slice(0, -1)},"products":[`),
    ...(chunksBySection.get(heading.id) ?? []),
    Buffer.from(']}'),
  ]);
  return [Buffer.from(`{"version":${version},"sections":[`), ...sectionChunks, Buffer.from(']}')];
}
