import { getPorts } from './ports';

const INDEX = 'kept';
const keyOf = (name: string) => `${INDEX}/${name}`;

/** Null while nobody is signed in, so that a late answer cannot write after a sign-out. */
let entries: Map<string, string> | null = null;

async function storedNames(): Promise<string[]> {
  const index = await getPorts().storage.getItem(INDEX);
  return index ? index.split('\n') : [];
}

/**
 * What the phone keeps for the signed-in account. Metro loads a module only at its first use, so
 * an index of names lets the app read and wipe entries whose module has not run yet.
 */
export const accountStorage = {
  async open(): Promise<void> {
    const read = async (name: string) => {
      const value = await getPorts().storage.getItem(keyOf(name));
      return value === null ? [] : [[name, value] as const];
    };
    entries = new Map((await Promise.all((await storedNames()).map(read))).flat());
  },

  getItem: (name: string): string | null => entries?.get(name) ?? null,

  async setItem(name: string, value: string): Promise<void> {
    if (!entries || entries.get(name) === value) {
      return;
    }
    const { storage } = getPorts();
    const isNew = !entries.has(name);
    entries.set(name, value);
    await Promise.all([
      isNew && storage.setItem(INDEX, [...entries.keys()].join('\n')),
      storage.setItem(keyOf(name), value),
    ]);
  },

  async removeItem(name: string): Promise<void> {
    entries?.delete(name);
    await getPorts().storage.removeItem(keyOf(name));
  },

  async wipe(): Promise<void> {
    entries = null;
    await Promise.all((await storedNames()).map(accountStorage.removeItem));
    await getPorts().storage.removeItem(INDEX);
  },
};
