import { id, readPhone, searchable } from '@huacal/contract';
import type { Command } from 'commander';
import type { OperatorContext } from '../core/context';
import { OperatorError } from './errors';
import type { Kind } from './lookups';
import { asTable } from './table';

const MAX_LISTED_MATCHES = 20;

/** A typed name or phone number that `resolveReferences` has yet to replace with an id. */
class Reference {
  constructor(
    readonly text: string,
    readonly kinds: Kind[],
  ) {}
}

/** Parses an argument or option that takes an id, a name or a phone number. Its action gets the id. */
export const createReferenceParser =
  (...kinds: Kind[]) =>
  (typed: string) =>
    id.safeParse(typed.trim()).data ?? new Reference(typed.trim(), kinds);

export const REFERENCE_HELP = 'name, phone number or id';

const BEST_MATCHES = `
  with people as (
    select id, coalesce(name, kept_name) as name, coalesce(phone, kept_phone) as phone
    from users left join deletions on user_id = id
  ), candidates as (
    select 'store' as kind, s.id, s.name as store, p.name, phone, approval::text as status,
      null::int as amount_cents
    from stores s join people p on p.id = owner_id
    union all
    select 'driver', id, null, name, phone, approval::text, null
    from drivers join people on id = user_id
    union all
    select 'person', p.id, s.name, p.name, phone, null, null
    from people p left join stores s on owner_id = p.id
    union all
    select 'handover', h.id, s.name, p.name, phone, status, amount_cents
    from handovers h join stores s on s.id = store_id join people p on p.id = driver_id
    where status in ('pending', 'disputed')
  )
  select id, store, name, phone, status, amount_cents
  from candidates, lateral (select searchable(concat_ws(' ', store, name, '')) as words) as text
  where kind = any ($1) and (phone = $2 or $3 <> '' and words like all ($4))
  order by (trim(searchable(store)) = $3) is true desc, words like all ($5) desc
  fetch first row with ties`;

/** A store's full name outranks whole words, and whole words outrank the beginnings of words. */
async function resolveReference(ctx: OperatorContext, { text, kinds }: Reference) {
  const words = searchable(text).split(' ').filter(Boolean);
  const matches = await ctx.db.rows<{ id: string }>(BEST_MATCHES, [
    kinds,
    readPhone(text)?.e164,
    words.join(' '),
    words.map(word => `% ${word}%`),
    words.map(word => `% ${word} %`),
  ]);
  const [match] = matches;
  if (!match) {
    throw new OperatorError(`No ${kinds.join(' or ')} has the name, number or id "${text}".`);
  }
  if (matches.length > 1) {
    const table = asTable(matches.slice(0, MAX_LISTED_MATCHES), ctx.town.timeZone);
    throw new OperatorError(
      `"${text}" has ${matches.length} matches, so nothing was changed. Use the number or id:\n${table}`,
    );
  }
  return match.id;
}

/**
 * Replaces each reference in `command` with its id, and returns `args` with those ids. So the audit
 * table stores no name or number, and detects a repeated command however its party was written.
 */
export async function resolveReferences<Args extends unknown[]>(
  ctx: OperatorContext,
  command: Command,
  args: Args,
): Promise<Args> {
  for (const [index, value] of command.processedArgs.entries()) {
    if (value instanceof Reference) {
      command.processedArgs[index] = await resolveReference(ctx, value);
    }
  }
  for (const [name, value] of Object.entries(command.opts())) {
    if (value instanceof Reference) {
      command.setOptionValue(name, await resolveReference(ctx, value));
    }
  }
  return args.map((value, index) =>
    value instanceof Reference ? command.processedArgs[index] : value,
  ) as Args;
}
