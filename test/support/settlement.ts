import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Papa from 'papaparse';
import { operator } from './operator';

export async function withTemporaryPath(fileName, work) {
  const directory = await mkdtemp(join(tmpdir(), 'huacal-settlement-'));
  try {
    return await work(join(directory, fileName));
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Runs `settlement FILE`, and returns its output and the file's rows. */
export const writeSettlement = server =>
  withTemporaryPath('week.csv', async path => {
    const output = await operator(server, 'settlement', path);
    const text = await readFile(path, 'utf8');
    return { output, rows: Papa.parse(text, { header: true, skipEmptyLines: true }).data };
  });

/** Runs `settlement FILE --record`. `content` is a list of rows, or the file's text or bytes. */
export const recordSettlement = (server, content, fileName = 'week.csv') =>
  withTemporaryPath(fileName, async path => {
    await writeFile(path, Array.isArray(content) ? Papa.unparse(content) : content);
    return operator(server, 'settlement', path, '--record');
  });
