import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buildBrowserEntry } from '../../../dev/web';

export default async function buildOnce() {
  const builtDir = await mkdtemp(join(tmpdir(), 'huacal-web-'));
  await buildBrowserEntry(builtDir);
  process.env.HUACAL_BUILT_DIR = builtDir;
  return () => rm(builtDir, { recursive: true, force: true });
}
