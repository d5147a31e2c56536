import { ALL_DAY } from '@huacal/contract';
import { afterAll, describe, expect, test } from 'vitest';
import { refusalOf, signIn } from '../../support/client';
import { operator } from '../../support/operator';
import { startTestServer } from '../../support/server';
import { everyDay, openStore } from '../../support/stores';

const server = await startTestServer();
afterAll(() => server.close());

const MORNING = [{ open: '08:00', close: '12:00' }];
const updateStore = ({ owner, params }, body) => owner.call('updateStore', { params, body });
const updateProduct = ({ owner, params, products }, body) =>
  owner.call('updateProduct', { params: { ...params, pid: products[0].id }, body });

describe('an edit with expected values', () => {
  test('does not overwrite a newer price, and names it', async () => {
    const shop = await openStore(server);
    await updateProduct(shop, { priceCents: 7000 });

    const edit = updateProduct(shop, { priceCents: 6000, expected: { priceCents: 5000 } });

    expect(await refusalOf(edit)).toMatchObject({
      code: 'amount_conflict',
      details: { currentCents: 7000 },
    });
  });

  test('can be repeated, and keeps a newer value of another field', async () => {
    const shop = await openStore(server);
    const body = { priceCents: 6000, expected: { priceCents: 5000 } };
    await updateProduct(shop, body);
    await updateProduct(shop, { name: 'Gringa' });

    expect(await updateProduct(shop, body)).toMatchObject({ name: 'Gringa', priceCents: 6000 });
  });

  test("does not overwrite a day's newer hours", async () => {
    const shop = await openStore(server);
    await updateStore(shop, { dayHours: { tue: MORNING } });

    const edit = updateStore(shop, { dayHours: { tue: [] }, expected: { tue: [ALL_DAY] } });

    expect((await refusalOf(edit)).code).toBe('edit_conflict');
  });
});

test('dayHours leaves the other days as they are', async () => {
  const shop = await openStore(server);
  await updateStore(shop, { dayHours: { tue: MORNING } });

  const { hours } = await updateStore(shop, { dayHours: { sun: [] } });

  expect(hours).toEqual({ ...everyDay(ALL_DAY), tue: MORNING, sun: [] });
});

describe('storefront events', () => {
  /** Connects a customer. Subscribing has no acknowledgement, so `shop` is edited until it is heard. */
  async function subscribe(shop) {
    const app = await (await signIn(server)).connect();
    app.socket.emit('storefront:subscribe', { isSubscribed: true });
    await expect
      .poll(() => updateStore(shop, {}).then(() => app.received('storefront:changed')), {
        timeout: 30_000,
      })
      .not.toEqual([]);
    return app;
  }

  test('reach only subscribed sockets, and never describe an unlisted store', async () => {
    const [shop, applicant] = [
      await openStore(server),
      await openStore(server, { approved: false }),
    ];
    const unsubscribed = await (await signIn(server)).connect();
    const subscribed = await subscribe(shop);

    await updateStore(applicant, { name: 'Secreta' });
    await server.advance(0);
    await Promise.all([subscribed.waitFor('resync'), unsubscribed.waitFor('resync')]);

    expect(JSON.stringify(subscribed.events)).not.toContain('Secreta');
    expect(unsubscribed.received('storefront:changed')).toEqual([]);
  });

  test('report a suspension', async () => {
    const shop = await openStore(server);
    const app = await subscribe(shop);

    await operator(server, 'suspend-store', shop.store.id, '--reason', 'Higiene');

    expect(await app.waitFor('storefront:unlisted')).toEqual({ id: shop.store.id });
  });
});
