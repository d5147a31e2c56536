import { accountStorage } from './accountStorage';
import { getPorts } from './ports';

/** At most 1.5 MB of UTF-8. Android's AsyncStorage cannot read back a value over 2 MB. */
const CHUNK_LENGTH = 500_000;
/** The first line of each chunk: the ID of the write, then its chunk count. */
const HEADER_PATTERN = /^\S+ (\d+)\n/;

const getChunkName = (name: string, index: number) => `${name}/${index}`;

const readChunk = (name: string, index: number) =>
  accountStorage.getItem(getChunkName(name, index)) ?? '';

/** Never splits a surrogate pair, whose halves cannot be encoded as UTF-8 separately. */
function splitIntoChunks(value: string): string[] {
  const chunks = [];
  let start = 0;
  while (start < value.length) {
    const splitsPair = (value.codePointAt(start + CHUNK_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + CHUNK_LENGTH + (splitsPair ? 1 : 0);
    chunks.push(value.slice(start, end));
    start = end;
  }
  return chunks;
}

async function removeChunks(name: string, firstIndex: number): Promise<void> {
  const removals = [];
  for (let index = firstIndex; readChunk(name, index) !== ''; index++) {
    removals.push(accountStorage.removeItem(getChunkName(name, index)));
  }
  await Promise.all(removals);
}

/** `accountStorage` for values of any length. */
export const chunkedStorage = {
  /** Returns null if `name` is absent, or if an interrupted write left chunks of two values. */
  getItem(name: string): string | null {
    const [header, chunkCount] = HEADER_PATTERN.exec(readChunk(name, 0)) ?? [];
    if (!header) {
      return null;
    }
    const chunks = Array.from({ length: Number(chunkCount) }, (_, index) => readChunk(name, index));
    const isComplete = chunks.every(chunk => chunk.startsWith(header));
    return isComplete ? chunks.map(chunk => chunk.slice(header.length)).join('') : null;
  },

  async setItem(name: string, value: string): Promise<void> {
    if (chunkedStorage.getItem(name) === value) {
      return;
    }
    const chunks = splitIntoChunks(value);
    const header = `${getPorts().device.randomId()} ${chunks.length}\n`;
    const writes = chunks.map((chunk, index) =>
      accountStorage.setItem(getChunkName(name, index), header + chunk),
    );
    await Promise.all([...writes, removeChunks(name, chunks.length)]);
  },

  removeItem: (name: string): Promise<void> => removeChunks(name, 0),
};
