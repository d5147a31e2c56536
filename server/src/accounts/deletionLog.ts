import { mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '../core/context';
import type { Job } from '../core/module';

// The log is one empty file per deletion, so that unpacking an older copy over it loses nothing.
// A file's name is the user id and the time of the request, in epoch milliseconds.
const FILE_NAME = /^([0-9a-f-]{36})\.(\d+)$/;

interface LoggedDeletion {
  userId: string;
  requestedAt: Date;
}

/** `photoDir` is the one directory that all servers share. The dot keeps it from being served. */
async function openLogDirectory({ photoDir }: Context): Promise<string> {
  const directory = join(photoDir, '.deletions');
  await mkdir(directory, { recursive: true });
  return directory;
}

export async function readDeletionLog(ctx: Context): Promise<LoggedDeletion[]> {
  const fileNames = await readdir(await openLogDirectory(ctx));
  return fileNames.flatMap(fileName => {
    const [, userId, time] = FILE_NAME.exec(fileName) ?? [];
    return userId ? { userId, requestedAt: new Date(Number(time)) } : [];
  });
}

export const writeDeletionLogJob: Job = {
  name: 'writeDeletionLog',
  everySeconds: 60,
  runsAtStartup: true,
  async run(ctx) {
    const deletions = await ctx.db.rows<LoggedDeletion>(
      'select user_id, requested_at from deletions where not is_logged',
    );
    for (const { userId, requestedAt } of deletions) {
      const path = join(await openLogDirectory(ctx), `${userId}.${requestedAt.getTime()}`);
      await writeFile(path, '', { flush: true });
      await ctx.db.run('update deletions set is_logged = true where user_id = $1', [userId]);
    }
  },
};
