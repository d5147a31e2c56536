// The real server, in a process of its own: Jest's React Native environment cannot load it.
import { orderAt } from '../../support/orders';
import { startTestServer } from '../../support/server';

const server = await startTestServer({ rules: { ringSeconds: 600 } });
process.on('disconnect', () => server.close().finally(() => process.exit()));

const { order, shop, customer, owner, driver } = await orderAt(server, 'picked_up');
const newOrder = (await orderAt(server, 'placed', { shop })).order;
const tokensOf = person => JSON.stringify(person.connection.tokens);

process.send({
  url: server.url,
  order,
  newOrder,
  store: shop.store,
  tokens: { customer: tokensOf(customer), owner: tokensOf(owner), driver: tokensOf(driver) },
});
