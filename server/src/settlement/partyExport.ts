import { buildPesosSql, buildPlainTextSql, buildSelectList, DAY_START } from './exportSql';
import { PARTIES_WITH_IDENTITY } from './rows';

/** Each column's sum over a party's ledger lines. What the party is charged or paid reads as positive. */
const SUMS = {
  card_sales: `sum(cents) filter (where account = 'sales' and method = 'card')`,
  cash_sales: `sum(cents) filter (where account = 'sales' and method = 'cash')`,
  refunds: `-sum(cents) filter (where account = 'refunds')`,
  commission: `-sum(cents) filter (where account = 'commission')`,
  card_fees: `sum(cents) filter (where account = 'fees' and method = 'card')`,
  cash_fees: `sum(cents) filter (where account = 'fees' and method = 'cash')`,
  card_tips: `sum(cents) filter (where account = 'tips' and method = 'card')`,
  cash_tips: `sum(cents) filter (where account = 'tips' and method = 'cash')`,
  adjustments: `sum(cents) filter (where account in ('adjustments', 'shortfalls'))`,
  withheld: `-sum(cents) filter (where account = 'withheld')`,
  paid_to_party: `-sum(cents) filter (where kind = 'payout')`,
  paid_by_party: `sum(cents) filter (where kind = 'payment_received')`,
};

const COLUMNS = {
  month: `to_char(month, 'YYYY-MM')`,
  party: 'party',
  id: 'party_id',
  name: buildPlainTextSql('name'),
  legal_name: buildPlainTextSql('legal_name'),
  rfc: 'rfc',
  curp: 'curp',
  fiscal_address: buildPlainTextSql('fiscal_address'),
  clabe: 'clabe',
  ...Object.fromEntries(
    Object.keys(SUMS).map(name => [name, buildPesosSql(`coalesce(${name}, 0)`)]),
  ),
  minutes_worked: `case party when 'driver' then coalesce(worked.minutes, 0) end`,
  minutes_online: `case party when 'driver' then coalesce(online.minutes, 0) end`,
};

const buildDayStartSql = (day: string) => `((${day} + ${DAY_START}) at time zone $3)`;
const buildMonthSql = (time: string) =>
  `date_trunc('month', (${time} at time zone $3) - ${DAY_START})`;

const SPAN_START = buildDayStartSql('$1::date');
const SPAN_END = buildDayStartSql('$2::date + 1');

/**
 * The minutes that `periods` cover for each driver and month. A period is cut at the limits of the
 * months and of the span, and overlapping periods count once.
 */
const buildMinutesSql = (periods: string) => `
  select party_id, month, round(extract(epoch from sum(upper(period) - lower(period))) / 60) as minutes
  from (
    select driver_id as party_id, month, unnest(range_agg(
      tstzrange(started_at, ended_at) * tstzrange(${SPAN_START}, ${SPAN_END})
        * tstzrange(${buildDayStartSql('month')}, ${buildDayStartSql(`month + interval '1 month'`)})
    )) as period
    from (${periods}) periods,
      generate_series(${buildMonthSql('started_at')}, ${buildMonthSql('ended_at')}, '1 month') as month
    where started_at < ended_at and ended_at > ${SPAN_START} and started_at < ${SPAN_END}
    group by 1, 2
  ) merged
  group by 1, 2`;

/** The time for which a driver had an order that then left them, from the move that gave it to them. */
const RELEASED_PERIODS = `
  select given.driver_id, given.at, taken.at
  from order_history taken, lateral (
    select driver_id, at, move from order_history
    where order_id = taken.order_id and id < taken.id and move in ('claim', 'reassign', 'release')
    order by id desc limit 1
  ) given
  where taken.move in ('reassign', 'release') and taken.at > ${SPAN_START}
    and given.move <> 'release'
  union all
  select r.driver_id, claimed_at, released_at
  from order_releases r join orders o on o.id = order_id
  where cause = 'order_ended' and released_at > ${SPAN_START}`;

const WORKED_PERIODS = 'select * from worked_periods';

/** A driver who carries an order counts as online, even with no signal. */
const ONLINE_PERIODS = `${WORKED_PERIODS}
  union all select driver_id, started_at, ended_at from online_periods where ended_at >= $1::date - 1
  union all select user_id, online_since, last_seen_at from drivers`;

/** One row for each store or driver and month. */
export const PARTY_SHEET = {
  header: Object.keys(COLUMNS),
  query: `
    with money as (
      select case party when 'store' then store_id else driver_id end as party_id,
        date_trunc('month', day::timestamp) as month,
        ${Object.entries(SUMS).map(([name, sum]) => `${sum} as ${name}`)}
      from ledger_entries join ledger_lines on entry_id = id
      where day between $1::date and $2::date and party <> 'platform'
      group by 1, 2
    ), worked_periods as (
      select driver_id, claimed_at as started_at, coalesce(delivered_at, closed_at) as ended_at
      from orders where coalesce(closed_at, 'infinity') > ${SPAN_START} and driver_id is not null
      union all ${RELEASED_PERIODS}
    )
    ${buildSelectList(COLUMNS)}
    from money
    full join (${buildMinutesSql(WORKED_PERIODS)}) worked using (party_id, month)
    full join (${buildMinutesSql(ONLINE_PERIODS)}) online using (party_id, month)
    join (${PARTIES_WITH_IDENTITY}) p using (party_id)
    order by 1, party desc, searchable(p.name), party_id`,
};
