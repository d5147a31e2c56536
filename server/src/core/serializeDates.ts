/** Replaces each `Date` column of `row`, in place, with the ISO string that the contract expects. */
export function serializeDates<Row extends object>(row: Row): Row {
  const columns = row as Record<string, unknown>;
  for (const [name, value] of Object.entries(columns)) {
    if (value instanceof Date) {
      columns[name] = value.toISOString();
    }
  }
  return row;
}
