import type { Order, OrderCorrection, OrderProblem, ProblemReason, Role } from '@huacal/contract';

export type StoredProblem = Omit<OrderProblem, 'isOwn'> & { reporterId: string | null };

/** `holderId` is the driver or the store's owner: staff do not see the store's balance. */
type StoredCorrection = OrderCorrection & { holderId: string | null };

/** An order's problems and corrections, before they are filtered for a reader. */
export interface StoredProblems {
  problems: StoredProblem[] | null;
  corrections: StoredCorrection[] | null;
}

/** The roles whose goods or money a report concerns. */
const ROLES_BY_REASON: Record<ProblemReason, Role[]> = {
  late: [],
  wrong_items: ['store'],
  damaged: ['store', 'driver'],
  not_delivered: ['store', 'driver'],
  wrong_charge: ['driver'],
  out_of_stock: ['customer'],
  cannot_prepare: ['customer', 'driver'],
  driver_missing: ['customer', 'driver'],
  store_closed: ['customer', 'store'],
  long_wait: ['store'],
  wrong_address: ['customer'],
  refuses_to_pay: ['customer', 'store'],
  breakdown: ['customer', 'store'],
  other: [],
};

const REASONS_ABOUT_GOODS: (ProblemReason | null)[] = ['wrong_items', 'damaged'];

// A rule's problem concerns all three roles, but a card only the customer, and a return only the others.
const RETURN_KINDS = ['return_disputed', 'return_unanswered', 'food_undecided'];
const CARD_KINDS = ['capture_failed', 'void_failed', 'refund_failed'];

function isRoleConcerned(
  { kind, reason }: Pick<OrderProblem, 'kind' | 'reason'>,
  role: Role,
): boolean {
  if (kind === 'reported') {
    return ROLES_BY_REASON[reason ?? 'other'].includes(role);
  }
  return !(role === 'customer' ? RETURN_KINDS : CARD_KINDS).includes(kind);
}

const formatIsoTime = (column: string) =>
  `to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

/** An SQL aggregate over `problems p` that yields `StoredProblem[]`, or null for no rows. */
export const PROBLEMS_JSON = `json_agg(json_build_object(
  'id', p.id, 'kind', p.kind, 'reason', p.reason, 'reporterId', p.reporter_id,
  'reporterRole', p.reporter_role, 'note', p.note, 'amountCents', p.amount_cents,
  'openedAt', ${formatIsoTime('p.opened_at')}, 'settledAt', ${formatIsoTime('p.settled_at')},
  'resolution', case when p.is_resolution_public then p.resolution end
) order by p.id)`;

/**
 * Columns over `orders o`. An open order skips the lookups that only a closed one can need. A
 * reversal undoes every correction but the adjustments.
 */
export const PROBLEM_COLUMNS = `
  (select ${PROBLEMS_JSON} from problems p where p.order_id = o.id) as problems,
  case when o.closed_at is not null then (
    select json_agg(json_build_object(
      'kind', kind, 'amountCents', cents, 'note', note,
      'holderId', case party when 'driver' then e.driver_id
        else (select owner_id from stores where id = e.store_id) end
    ) order by id)
    from ledger_entries e, lateral (
      select party, sum(cents) as cents from ledger_lines
      where entry_id = e.id and party <> 'platform' group by party) l
    where e.order_id = o.id and kind in ('refund', 'adjustment', 'shortfall_allowed')
      and (kind = 'adjustment' or o.status = 'delivered')
  ) end as corrections`;

interface Reader {
  userId: string;
  roles: Role[];
}

/** The members of a store share its reports. A driver does not inherit a previous driver's. */
const isReporter = (problem: StoredProblem, { userId, roles }: Reader) =>
  problem.reporterId === userId || (problem.reporterRole === 'store' && roles.includes('store'));

export function toProblemResponse(stored: StoredProblem, reader: Reader): OrderProblem {
  const { id, kind, reason, reporterRole, amountCents, openedAt, settledAt, resolution } = stored;
  const isOwn = isReporter(stored, reader);
  const isAboutOwnGoods = reader.roles.includes('store') && REASONS_ABOUT_GOODS.includes(reason);
  const note = isOwn || isAboutOwnGoods ? stored.note : null;
  return {
    id,
    kind,
    reason,
    reporterRole,
    isOwn,
    note,
    amountCents,
    openedAt,
    settledAt,
    resolution,
  };
}

export const isProblemVisible = (problem: StoredProblem, reader: Reader): boolean =>
  isReporter(problem, reader) || reader.roles.some(role => isRoleConcerned(problem, role));

export type ProblemFields = Pick<
  Order,
  'problems' | 'hasOpenProblem' | 'corrections' | 'shortfallAllowedCents'
>;

export function toProblemFields(stored: StoredProblems, reader: Reader): ProblemFields {
  const problems = stored.problems ?? [];
  const corrections = stored.corrections ?? [];
  return {
    problems: problems
      .filter(problem => isProblemVisible(problem, reader))
      .map(problem => toProblemResponse(problem, reader)),
    hasOpenProblem: problems.some(problem => problem.settledAt === null),
    corrections: corrections
      .filter(({ holderId }) => holderId === reader.userId)
      .map(({ kind, amountCents, note }) => ({ kind, amountCents, note })),
    shortfallAllowedCents: corrections
      .filter(({ kind }) => kind === 'shortfall_allowed')
      .reduce((sum, { amountCents }) => sum + amountCents, 0),
  };
}
