import { limits } from '@huacal/contract';
import { beforeAll, expect, test } from 'vitest';
import { act, customerWithAddress, onlineDriver, orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

test('a store shows its real average, and its owner pages through every rating', async () => {
  const shop = await openStore(server);
  const cast = {
    shop,
    customer: await customerWithAddress(server),
    driver: await onlineDriver(server),
  };
  expect(shop.store.rating).toBeNull();

  const newestFirst = [];
  for (let n = 0; n <= limits.pageSize; n++) {
    const { order } = await orderAt(server, 'delivered', {
      ...cast,
      lines: [{ product: shop.products[1] }],
    });
    const rating = { stars: n < 10 ? 2 : 5, comment: `Pedido ${n}` };
    await act(cast.customer, 'rateOrder', order, rating);
    newestFirst.unshift({ ...rating, orderCode: order.code });
  }

  const { items } = await cast.customer.call('listStores', { query: server.ctx.town.center });
  expect(items[0].rating).toEqual({ average: 4, count: 31 });

  const page = cursor =>
    shop.owner.call('listStoreRatings', { params: shop.params, query: { cursor } });
  const first = await page();
  const second = await page(first.nextCursor);
  expect([...first.items, ...second.items]).toMatchObject(newestFirst);
  expect(second.nextCursor).toBeUndefined();
});
