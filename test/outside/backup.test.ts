import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../dev/server';
import { createTemporaryDatabase } from '../../dev/server/databases';
import { orderAt } from '../support/orders';
import { startTestServer } from '../support/server';
import { plainPicture } from '../support/stores';

async function scratchFolder() {
  const folder = await mkdtemp(join(tmpdir(), 'huacal-backup-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return folder;
}

/** Runs the manual's own block of commands, the one that starts with `program`. */
async function asDocumented(program, cwd, { databaseUrl, photoDir }) {
  const [, commands] = new RegExp(`\`\`\`sh\n(${program} [^\`]+)\`\`\``).exec(
    await readFile('docs/operating.md', 'utf8'),
  );
  await promisify(execFile)('sh', ['-ec', commands], {
    cwd,
    env: { ...process.env, DATABASE_URL: databaseUrl, PHOTO_DIR: photoDir },
  });
}

test('a backup restored by the documented steps serves the same orders and photos', async () => {
  const original = await startTestServer();
  onTestFinished(original.close);
  const { shop, owner, customer, driver } = await orderAt(original, 'delivered');
  const { photoUrl } = await owner.call('uploadProductPhoto', {
    params: { id: shop.store.id, pid: shop.products[0].id },
    file: await plainPicture().jpeg().toBuffer(),
  });
  const served = async () => ({
    orders: await customer.call('listOrders'),
    menu: await customer.call('getMenu', { params: shop.params }),
    earnings: await driver.call('getEarnings'),
    photo: Buffer.from(await (await fetch(customer.connection.url + photoUrl)).arrayBuffer()),
  });
  const before = await served();
  expect(before.orders.items).toHaveLength(1);

  const backups = await scratchFolder();
  const empty = await createTemporaryDatabase({ isMigrated: false });
  onTestFinished(empty.drop);
  const elsewhere = {
    ...original.options,
    databaseUrl: empty.url,
    photoDir: await scratchFolder(),
  };
  await asDocumented('pg_dump', backups, original.options);
  await asDocumented('pg_restore', backups, elsewhere);
  await original.stop();
  const restored = await startDevServer(elsewhere);
  onTestFinished(restored.close);
  [owner, customer, driver].forEach(person => (person.connection.url = restored.url));

  expect(await served()).toEqual(before);
  expect((await orderAt(restored, 'delivered', { shop, customer, driver })).order.status).toBe(
    'delivered',
  );
});
