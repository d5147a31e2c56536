import { randomUUID } from 'node:crypto';
import type { ParsedRequestOf, SectionHeading } from '@huacal/contract';
import type { Context } from '../core/context';
import type { Transaction } from '../core/database';
import { DomainError, requireFound } from '../core/errors';
import { beginMenuEdit, idsWithOneMoved } from './menu';
import { checkSectionCount } from './menuLimits';

const readHeading = (tx: Transaction, storeId: string, id: string) =>
  tx
    .row<SectionHeading>(
      'select id, store_id, name, position from menu_sections where store_id = $1 and id = $2',
      [storeId, id],
    )
    .then(requireFound);

export async function checkSection(tx: Transaction, storeId: string, id: string): Promise<void> {
  const isOnMenu = await tx.run(
    'select from menu_sections where store_id = $1 and id = $2 and not archived',
    [storeId, id],
  );
  if (!isOnMenu) {
    throw new DomainError('section_archived');
  }
}

const sectionsInOrder = (tx: Transaction, storeId: string) =>
  tx.rows<{ id: string }>(
    'select id from menu_sections where store_id = $1 and not archived order by position, id',
    [storeId],
  );

async function moveSection(tx: Transaction, storeId: string, id: string, position?: number) {
  if (position !== undefined) {
    await tx.run(
      `update menu_sections s set position = n.place - 1
       from unnest($1::uuid[]) with ordinality as n (id, place)
       where s.id = n.id and s.position <> n.place - 1`,
      [idsWithOneMoved(await sectionsInOrder(tx, storeId), id, position)],
    );
  }
}

/** Returns how many were new. */
export const appendSections = (
  tx: Transaction,
  storeId: string,
  sections: { id: string; name: string }[],
): Promise<number> =>
  tx.run(
    `insert into menu_sections (id, store_id, name, position)
     select n.id, $1, n.name, n.place + (
       select coalesce(max(position), -1) from menu_sections where store_id = $1 and not archived)
     from unnest($2::uuid[], $3::text[]) with ordinality as n (id, name, place)
     on conflict do nothing`,
    [storeId, sections.map(({ id }) => id), sections.map(({ name }) => name)],
  );

export async function addSection(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  { id = randomUUID(), name, position }: ParsedRequestOf<'addSection'>['body'],
): Promise<SectionHeading> {
  await beginMenuEdit(ctx, tx, storeId);
  if (await appendSections(tx, storeId, [{ id, name }])) {
    checkSectionCount((await sectionsInOrder(tx, storeId)).length);
    await moveSection(tx, storeId, id, position);
  }
  return readHeading(tx, storeId, id);
}

export async function updateSection(
  ctx: Context,
  tx: Transaction,
  storeId: string,
  id: string,
  { name, position }: ParsedRequestOf<'updateSection'>['body'],
): Promise<SectionHeading> {
  await beginMenuEdit(ctx, tx, storeId);
  await checkSection(tx, storeId, id);
  await tx.run('update menu_sections set name = $2 where id = $1 and name <> $2', [id, name]);
  await moveSection(tx, storeId, id, position);
  return readHeading(tx, storeId, id);
}
