import { readdirSync, readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { z } from 'zod';
import { migrateResponse } from '../../src/services/core/migrateResponse';
import { migrateQueryData } from '../../src/services/core/persistedSchemas';
import { persistedSlices } from '../../src/state/persistedSlices';
import { launchApp } from './support/launchApp';

const neverRespond = () => new Promise(() => {});

test('every persisted slice is listed, so that it is restored and reset', () => {
  const declaredNames = readdirSync('src', { recursive: true })
    .filter(path => /\.tsx?$/.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .flatMap(source => [...source.matchAll(/ = createPersistedSlice\b.*?\(\s*'(\w+)'/gs)])
    .map(([, name]) => name);
  const listedNames = persistedSlices.map(slice => slice.persist.getOptions().name);
  expect(listedNames.sort()).toEqual(declaredNames.sort());
});

describe('a response stored by an older build', () => {
  test.each([
    ['nullable', z.string().nullable(), { added: null }],
    ['array', z.array(z.string()), { added: [] }],
    ['boolean', z.boolean(), { added: false }],
    ['defaulted', z.enum(['piece', 'kilo']).default('piece'), { added: 'piece' }],
    ['optional', z.string().optional(), {}],
  ])('gains a nested %s field', (_, added, expected) => {
    const schema = z.array(z.object({ store: z.object({ added }).nullable() }));
    expect(migrateResponse(schema, [{ store: {} }])).toStrictEqual([{ store: expected }]);
  });

  test('gains a field in its variant of a union', () => {
    const schema = z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('cash') }),
      z.object({ kind: z.literal('card'), last4: z.string().nullable() }),
    ]);
    expect(migrateResponse(schema, { kind: 'card' })).toEqual({ kind: 'card', last4: null });
  });

  test('keeps a value that the schema does not know', () => {
    const schema = z.object({ status: z.enum(['placed']) });
    expect(migrateResponse(schema, { status: 'returning' })).toEqual({ status: 'returning' });
  });

  test('is withheld if a required field has no fallback', () => {
    expect(migrateResponse(z.object({ feeCents: z.int() }), {})).toBeUndefined();
  });
});

// A failure means that a response gained a required field. Give it a `.default()` in the contract.
describe('the caches of storage format 1', () => {
  const FIXTURE_DIRECTORY = 'test/upgrade/fixtures/v1/phones';

  function readDisk(fileName) {
    const { stored } = JSON.parse(readFileSync(`${FIXTURE_DIRECTORY}/${fileName}`, 'utf8'));
    const removePrefix = key => key.replace(/^phone\/test\/\w+\//, '');
    return new Map(Object.entries(stored).map(([key, value]) => [removePrefix(key), value]));
  }

  test.each(readdirSync(FIXTURE_DIRECTORY))('every query of %s opens whole', fileName => {
    const { queries } = JSON.parse(readDisk(fileName).get('kept/queries')).clientState;
    const migrated = queries.map(({ queryKey, state }) => [
      queryKey,
      migrateQueryData(queryKey, state.data),
    ]);
    expect(migrated).toMatchObject(queries.map(({ queryKey, state }) => [queryKey, state.data]));
  });

  test('the owner’s menu opens offline', async () => {
    const app = await launchApp({ disk: readDisk('owner.json'), httpAdapter: neverRespond });
    app.session.stop();

    const [[, menu]] = app.queryClient.getQueriesData({ queryKey: ['ownMenu'] });
    expect(menu.sections[0].products[0]).toMatchObject({
      name: expect.any(String),
      priceCents: expect.any(Number),
    });
  });
});

describe('the queues of storage format 1', () => {
  const edit = { kind: 'setPhoto', id: 'flan', file: { uri: 'file:///flan.jpg' } };
  const states = {
    delivery: {
      lastOrderId: 'o',
      unsent: { orderId: 'o', handoff: { cashCollectedCents: 24_000 } },
    },
    unsentMessages: {
      items: [{ id: 'm', orderId: 'o', body: 'Ya voy', status: 'failed', reason: 'closed' }],
    },
    storeEdits: { queue: [{ key: 'e', edit, subject: 'Flan', refusal: 'Muy grande' }] },
  };
  const expected = [
    { kind: 'message', id: 'm', body: 'Ya voy', rejection: { code: 'chat_closed' } },
    { kind: 'delivery', orderId: 'o', body: { cashCollectedCents: 24_000 } },
    { kind: 'storeEdit', id: 'e', edit, subject: 'Flan', rejection: { message: 'Muy grande' } },
  ];

  const createVersion1Disk = () =>
    new Map([
      ['tokens', '{}'],
      ['kept', Object.keys(states).join('\n')],
      ...Object.entries(states).map(([name, state]) => [
        `kept/${name}`,
        JSON.stringify({ state, version: 1 }),
      ]),
    ]);

  async function readEntriesOffline(disk) {
    const app = await launchApp({ disk, httpAdapter: neverRespond });
    app.session.stop();
    return app.getEntries();
  }

  test('become outbox entries', async () => {
    expect(await readEntriesOffline(createVersion1Disk())).toMatchObject(expected);
  });

  test('are not imported twice after an interrupted migration', async () => {
    const disk = createVersion1Disk();
    await readEntriesOffline(disk);
    const interrupted = new Map([...disk, ...createVersion1Disk(), ['kept', disk.get('kept')]]);

    expect(await readEntriesOffline(interrupted)).toMatchObject(expected);
  });
});
