import type { ImportOptions, ImportReport } from '@huacal/contract';
import { queryOptions } from '@tanstack/react-query';
import type { LocalFile } from '../../ports/files';
import { api } from '../core/api';
import { getPorts } from '../core/ports';
import { queryClient } from '../core/queries';
import { cacheMenu, readCachedMenu } from './menuCache';

const QUIET_MS = 1_500;

export const ownMenuQuery = (id: string) =>
  queryOptions({
    queryKey: ['ownMenu', id],
    queryFn: async ({ signal }) => cacheMenu(id, await api('getMenu', { params: { id }, signal })),
    initialData: () => readCachedMenu(id),
    // An event or a reconnection says when to read it again.
    staleTime: Infinity,
  });

const refreshOwnMenu = () => queryClient.invalidateQueries({ queryKey: ['ownMenu'] });

let nextRefresh: ReturnType<typeof setTimeout> | undefined;

/** A run of edits costs one download of the menu, after the last. */
export function refreshOwnMenuSoon(): void {
  clearTimeout(nextRefresh);
  nextRefresh = setTimeout(refreshOwnMenu, QUIET_MS);
}

async function sendMenuFile(
  id: string,
  file: LocalFile,
  options: ImportOptions,
  preview?: '1',
): Promise<ImportReport> {
  const form = await getPorts().files.toForm('file', file);
  form.append('options', JSON.stringify(options));
  return api('importMenu', { params: { id }, query: { preview }, body: undefined, form });
}

export const previewImport = (id: string, file: LocalFile, options: ImportOptions) =>
  sendMenuFile(id, file, options, '1');

export async function importMenu(
  id: string,
  file: LocalFile,
  options: ImportOptions,
): Promise<ImportReport> {
  const report = await sendMenuFile(id, file, options);
  await refreshOwnMenu();
  return report;
}

export async function shareMenu(id: string): Promise<void> {
  const { fileName, csv } = await api('exportMenu', { params: { id } });
  await getPorts().files.shareFile({ name: fileName, mimeType: 'text/csv', text: csv });
}
