import { limits } from '@huacal/contract';
import type { Sql } from '../core/database';
import { DomainError } from '../core/errors';

export function checkSectionCount(count: number): void {
  if (count > limits.sectionsPerStore) {
    throw new DomainError('too_many_sections', { limit: limits.sectionsPerStore });
  }
}

export function checkProductCount(count: number): void {
  if (count > limits.productsPerStore) {
    throw new DomainError('too_many_products', { limit: limits.productsPerStore });
  }
}

export async function readMenuBytes(sql: Sql, storeId: string): Promise<number> {
  const { bytes } = await sql.one<{ bytes: number }>(
    `select coalesce(sum(size_bytes), 0) as bytes from products
     where store_id = $1 and not archived`,
    [storeId],
  );
  return bytes;
}

/** With `bytesBefore`, a menu stored before the limit can exceed it, as long as it has not grown. */
export async function checkMenuSize(sql: Sql, storeId: string, bytesBefore = 0): Promise<void> {
  if ((await readMenuBytes(sql, storeId)) > Math.max(limits.menuBytes, bytesBefore)) {
    throw new DomainError('menu_too_large', { limit: `${limits.menuBytes / 2 ** 20} MB` });
  }
}
