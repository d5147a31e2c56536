import { connectOrExplain, requireUtf8 } from '../core/migrate';
import { CheckError, type Check } from './check';

async function checkDatabase(databaseUrl: string): Promise<string> {
  const client = await connectOrExplain(databaseUrl);
  try {
    await requireUtf8(client);
    const { rowCount: isWritable } = await client.query(
      `select where has_schema_privilege('public', 'create')
         and current_setting('transaction_read_only') = 'off'`,
    );
    if (!isWritable) {
      throw new CheckError(
        `The user ${client.user} cannot create tables in ${client.database}.`,
        'Set DATABASE_URL to the primary server, and make its user the owner of the database.',
      );
    }
    return `${client.database} is reachable, writable and in UTF8.`;
  } finally {
    await client.end();
  }
}

export const createDatabaseCheck = (databaseUrl: string): Check => ({
  name: 'Database',
  run: () => checkDatabase(databaseUrl),
  defaultFix: 'Create the database as in step 1 of docs/operating.md, and check DATABASE_URL.',
});
