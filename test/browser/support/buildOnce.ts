import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createTemporaryDatabase } from '../../../dev/server/databases';
import { buildBrowserEntry } from '../../../dev/web';

export default async function buildOnce() {
  const builtDir = await mkdtemp(join(tmpdir(), 'huacal-web-'));
  await buildBrowserEntry(builtDir);
  process.env.HUACAL_BUILT_DIR = builtDir;
  const template = await createTemporaryDatabase();
  process.env.HUACAL_TEMPLATE_DATABASE_URL = template.url;
  return () => Promise.all([template.drop(), rm(builtDir, { recursive: true, force: true })]);
}
