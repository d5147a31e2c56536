const AVAILABLE_OPTIONS = 'options[*] ? (!(@.available == false))';

/** The names of the options of `products p` that are not sold out, as a JSON array. */
export const AVAILABLE_OPTION_NAMES = `jsonb_path_query_array(
  p.option_groups, '$[*].${AVAILABLE_OPTIONS}.name')`;

/** The contract's `isOrderable` for `products p`, for queries that must not load option groups. */
export const IS_ORDERABLE = `(p.available and (p.option_groups = '[]' or not exists (
  select from jsonb_array_elements(p.option_groups) as option_group
  where (option_group ->> 'min')::int
    > jsonb_array_length(jsonb_path_query_array(option_group, '$.${AVAILABLE_OPTIONS}')))))`;
