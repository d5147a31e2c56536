import pg from 'pg';

/** The tables in which any column of any row holds one of the texts. */
export async function tablesHolding({ ctx }, ...texts) {
  const tables = await ctx.db.rows(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const holding = [];
  for (const { tablename } of tables) {
    const matches = await ctx.db.run(
      `select from ${pg.escapeIdentifier(tablename)} as whole where whole::text ilike any ($1)`,
      [texts.map(text => `%${text}%`)],
    );
    if (matches > 0) {
      holding.push(tablename);
    }
  }
  return holding;
}
