import { limits, MATCHES_PER_STORE, matchesTerms, type SearchTerm } from '@huacal/contract';
import type { Sql } from '../core/database';
import { AVAILABLE_OPTION_NAMES, IS_ORDERABLE } from './availabilitySql';

const UUID_BYTES = 16;
/** How many of a store's matching products are ranked. */
const MAX_CANDIDATES = 30;

/** One store's orderable products, in menu order. */
export interface SearchIndex {
  /** A line for each product, in `searchable` form: its name, a tab, then its section and options. */
  text: string;
  /** The offset of each line in `text`, and then the length of `text`. */
  lineOffsets: Uint32Array;
  productIds: Buffer;
}

/** A menu stored before `limits.menuBytes` may exceed it. Its options past the limit are not indexed. */
async function buildIndex(sql: Sql, storeId: string): Promise<SearchIndex> {
  const { text, productIds } = await sql.one<Omit<SearchIndex, 'lineOffsets'>>(
    `select coalesce(string_agg(line, ''), '') as text,
       coalesce(string_agg(uuid_send(id), ''), '') as product_ids
     from (
       select p.id, concat(p.search_text, chr(9), s.search_text,
         case when p.option_groups <> '[]' and sum(size_bytes) over (order by s.position, p.position) <= $2
           then searchable(${AVAILABLE_OPTION_NAMES}::text) end,
         chr(10)) as line
       from products p join menu_sections s on s.store_id = $1 and s.id = p.section_id
       where p.store_id = $1 and not p.archived and ${IS_ORDERABLE}
       order by s.position, p.position
     ) lines`,
    [storeId, limits.menuBytes],
  );
  const lineEnds = Array.from(text.matchAll(/\n/g), match => match.index + 1);
  return { text, productIds, lineOffsets: Uint32Array.from([0, ...lineEnds]) };
}

type IndexCache = Map<string, { version: number; index: Promise<SearchIndex> }>;

const caches = new WeakMap<Sql, IndexCache>();

/**
 * Returns each store's index by its id. An index is rebuilt when its menu's version has changed, on
 * whichever server, and one at a time, so that a search holds only one connection.
 */
export async function loadIndexes(sql: Sql, storeIds: string[]): Promise<Map<string, SearchIndex>> {
  const cache: IndexCache = caches.get(sql) ?? new Map();
  caches.set(sql, cache);
  const stores = await sql.rows<{ id: string; version: number }>(
    'select id, menu_version as version from stores where id = any ($1)',
    [storeIds],
  );
  const indexes = new Map<string, SearchIndex>();
  for (const { id, version } of stores) {
    let entry = cache.get(id);
    if (entry?.version !== version) {
      entry = { version, index: buildIndex(sql, id) };
      cache.set(id, entry);
      entry.index.catch(() => cache.delete(id));
    }
    indexes.set(id, await entry.index);
  }
  return indexes;
}

/** The first line from `startLine` on that matches `term`, or Infinity. */
function findNextLine(
  { text, lineOffsets }: SearchIndex,
  { pattern }: SearchTerm,
  startLine: number,
): number {
  pattern.lastIndex = lineOffsets[startLine] ?? text.length;
  if (!pattern.test(text)) {
    return Infinity;
  }
  let line = startLine;
  while ((lineOffsets[line + 1] ?? Infinity) < pattern.lastIndex) {
    line++;
  }
  return line;
}

/** Each term skips the lines that lack it, so the text is scanned about once for all of them. */
function findMatchingLines(index: SearchIndex, terms: SearchTerm[]): number[] {
  const lines: number[] = [];
  let line = 0;
  while (line < Infinity && lines.length < MAX_CANDIDATES) {
    const candidate = line;
    line = terms.reduce((startLine, term) => findNextLine(index, term, startLine), candidate);
    if (line === candidate) {
      lines.push(line++);
    }
  }
  return lines;
}

/** The best matches' ids, without hyphens. A match by name ranks above one by section or option. */
export function findProductIds(index: SearchIndex, terms: SearchTerm[]): string[] {
  const { text, lineOffsets, productIds } = index;
  return findMatchingLines(index, terms)
    .map(line => {
      const name = text.slice(lineOffsets[line], text.indexOf('\t', lineOffsets[line]));
      return { line, rank: matchesTerms(name, terms) ? 0 : 1 };
    })
    .sort((left, right) => left.rank - right.rank)
    .slice(0, MATCHES_PER_STORE)
    .map(({ line }) => productIds.toString('hex', line * UUID_BYTES, (line + 1) * UUID_BYTES));
}
