import { existsSync, renameSync, rmSync } from 'node:fs';
import { mkdir, mkdtemp } from 'node:fs/promises';
import { dirname, join } from 'node:path';

/** Fills a draft beside `dir`, and puts it in place only once it is whole. */
export async function replaceFolder(dir: string, fill: (draft: string) => Promise<void>) {
  await mkdir(dirname(dir), { recursive: true });
  const workshop = await mkdtemp(join(dirname(dir), '.town-draft-'));
  const tidy = () => rmSync(workshop, { recursive: true, force: true, maxRetries: 5 });
  process.once('exit', tidy);
  try {
    const draft = join(workshop, 'new');
    await mkdir(draft);
    await fill(draft);
    // Synchronous, so that no Ctrl-C is handled between the two moves.
    if (existsSync(dir)) {
      renameSync(dir, join(workshop, 'old'));
    }
    renameSync(draft, dir);
  } finally {
    process.off('exit', tidy);
    tidy();
  }
}
