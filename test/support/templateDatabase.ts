import { createTemporaryDatabase } from '../../dev/server/databases';

/** Migrates one database, which `startTestServer` then copies. Returns a function that drops it. */
export default async function createTemplateDatabase() {
  const template = await createTemporaryDatabase();
  process.env.HUACAL_TEMPLATE_DATABASE_URL = template.url;
  return template.drop;
}
