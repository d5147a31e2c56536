import type { Files } from '../../../src/ports/files';
import { handset } from './thisPhone';

export function chooseFile(accept: string): Promise<File | null> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0] ?? null);
    input.oncancel = () => resolve(null);
    input.click();
  });
}

const noteShared = (name: string, text: string) =>
  handset.setState(({ shared }) => ({ shared: [...shared, { name, text }] }));

/** A browser has no share sheet, so what is shared is downloaded. */
async function download({ name, mimeType, text }: Parameters<Files['shareFile']>[0]) {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  noteShared(name, text);
}

export const files: Files = {
  async pickSpreadsheet() {
    const file = await chooseFile('.csv,.tsv,.txt,.xlsx');
    return (
      file && {
        uri: URL.createObjectURL(file),
        name: file.name,
        mimeType: file.type,
        bytes: file.size,
      }
    );
  },

  async toForm(field, file) {
    const form = new FormData();
    form.append(field, await (await fetch(file.uri)).blob(), file.name);
    return form;
  },

  shareFile: download,
  shareText: (title, text) => download({ name: title, mimeType: 'text/plain', text }),
};
