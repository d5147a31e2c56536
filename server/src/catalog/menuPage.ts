import type { Product } from '@huacal/contract';
import type { Sql } from '../core/database';
import { AVAILABLE_OPTION_NAMES, IS_ORDERABLE } from './availabilitySql';

/** Leaves a quarter of the public page's 100 KB for its header, hours and style. */
const PAGE_BYTES = 75_000;
const MARKUP_BYTES_PER_PRODUCT = 450;
/** The longest that a character gets in HTML: `&quot;`. */
const MAX_BYTES_PER_CHARACTER = 6;
const OPTION_SUMMARY_LENGTH = 100;

export interface MenuPageProduct extends Pick<
  Product,
  'name' | 'description' | 'priceCents' | 'regularPriceCents' | 'soldBy' | 'photoUrl' | 'sectionId'
> {
  sectionName: string;
  isOrderable: boolean;
  /** The first of the available options' names. */
  optionSummary: string | null;
  pageCount: number;
}

/** The products on page `pageNumber`, from 1. Pages are cut by the most that their HTML can take. */
export const readMenuPage = (
  sql: Sql,
  storeId: string,
  pageNumber: number,
): Promise<MenuPageProduct[]> =>
  sql.rows<MenuPageProduct>(
    `with numbered as materialized (
       select p.id, s.name as section_name,
         sum(${MARKUP_BYTES_PER_PRODUCT} + ${MAX_BYTES_PER_CHARACTER} * (
           length(concat(s.name, p.name, p.description))
           + case when p.option_groups = '[]' then 0 else ${OPTION_SUMMARY_LENGTH} end
         )) over (order by s.position, s.id, p.position, p.id) as end_byte
       from products p join menu_sections s on s.store_id = $1 and s.id = p.section_id
       where p.store_id = $1 and not p.archived
     )
     select p.name, p.description, p.price_cents, p.regular_price_cents, p.sold_by, p.photo_url,
       p.section_id, section_name, ${IS_ORDERABLE} as is_orderable,
       (select regexp_replace(string_agg(option_name, ', '), '^(.{${OPTION_SUMMARY_LENGTH}}).+', '\\1…')
        from jsonb_array_elements_text(${AVAILABLE_OPTION_NAMES}) as option_name) as option_summary,
       (select max(end_byte) / ${PAGE_BYTES} + 1 from numbered) as page_count
     from numbered join products p using (id)
     where end_byte / ${PAGE_BYTES} + 1 = $2 order by end_byte`,
    [storeId, pageNumber],
  );
