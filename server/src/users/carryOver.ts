// For `deletionDays` after a deletion, `deletions.successor_id` links the deleted account to the
// current account with the same number. `startSignIn` sets it by the number's keyed hash.

/** An SQL expression: an array of `userId` and the deleted accounts that carry over to it. */
export const buildAccountIdsSql = (userId: string) =>
  `array(select user_id from deletions where successor_id = ${userId}) || ${userId}::uuid`;

/**
 * An SQL condition: cash is off for `userId`, because of lost orders or because their number was
 * suspended before a deletion.
 */
export const buildCashBlockedSql = (userId: string) => `(
  exists (select from deletions where successor_id = ${userId} and blocks_cash)
  or exists (select from users where id = any (${buildAccountIdsSql(userId)}) and is_cash_off))`;

/** An SQL expression: what the operator should know of the earlier accounts of `userId`, or null. */
export const buildCarryOverWarningSql = (userId: string) => `(
  select string_agg('Deleted account ' || earlier.user_id || ' ' || concat_ws(' and ',
    case when was_suspended then 'was suspended' end,
    case when debt_cents > 0 then 'owed $' || to_char(debt_cents / 100.0, 'FM999,999,990.00') end
  ), '; ' order by requested_at)
  from deletions earlier where successor_id = ${userId} and (was_suspended or debt_cents > 0)
)`;
