import type { OperatorContext } from '../core/context';
import { connectOrExplain } from '../core/migrate';
import { StartupError } from '../core/startupError';

type ServerSettings = Pick<OperatorContext, 'town' | 'rules'>;

/** A server leaves these in the database, so that the commands can never disagree with it. */
export const publishSettings = ({ db, town, rules }: OperatorContext) =>
  db.run(
    `insert into server_settings (time_zone, rules) values ($1, $2)
     on conflict ((true)) do update set time_zone = $1, rules = $2`,
    [town.timeZone, rules],
  );

export async function readServerSettings(databaseUrl: string): Promise<ServerSettings> {
  const client = await connectOrExplain(databaseUrl);
  try {
    const { rowCount } = await client.query(
      `select where to_regclass('server_settings') is not null`,
    );
    const [settings] = rowCount
      ? (
          await client.query<ServerSettings>(
            `select json_build_object('timeZone', time_zone) as town, rules from server_settings`,
          )
        ).rows
      : [];
    if (!settings) {
      throw new StartupError(
        `No Huacal server has run on the database "${client.database}": start one, or correct DATABASE_URL.`,
      );
    }
    return settings;
  } finally {
    await client.end();
  }
}
