import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { submitCardPage, testCards } from '../../../dev/cards';
import { eventually, refusalOf, signIn } from '../../support/client';
import { holdsOf, paymentBecomes } from '../../support/money';
import { cartOf, customerWithAddress, orderAt, placeOrder, saveCard } from '../../support/orders';
import { startTestServer } from '../../support/server';
import { openStore } from '../../support/stores';

let server;
let shop;
beforeAll(async () => {
  server = await startTestServer();
  shop = await openStore(server);
});
afterAll(() => server?.close());

const byCard = { paymentMethod: 'card' };
const cardsAtGateway = customer =>
  server.cards
    .cards()
    .filter(card => card.customerId === customer.id)
    .map(card => card.number.slice(-4));

const typeCard = (url, number) =>
  fetch(url, { method: 'POST', body: new URLSearchParams({ number }) }).then(page => page.text());

test('a card typed on the gateway’s page is saved, and the return page leads to the app', async () => {
  const customer = await signIn(server, { language: 'es' });
  const live = await customer.connect();
  onTestFinished(() => live.socket.close());
  const { url } = await customer.call('openCardPage');
  expect(await customer.call('getCard')).toEqual({ card: null, saving: 'waiting' });

  const returnPage = await typeCard(url, '4242 4242 4242 4242');

  expect(returnPage).toContain('Tarjeta guardada');
  expect(returnPage).toContain('href="huacal://card-saved"');
  await live.waitFor('card:changed');
  expect(await customer.call('getCard')).toEqual({
    card: { brand: 'Visa', lastFour: '4242' },
    saving: null,
  });
});

test('the return page believes the gateway, not its own address', async () => {
  const customer = await signIn(server);
  await customer.call('openCardPage');
  const { id } = await server.ctx.db.one('select id from card_pages where user_id = $1', [
    customer.id,
  ]);

  for (const path of [`${id}?status=succeeded`, 'not-an-id']) {
    const page = await fetch(`${server.url}/cards/return/${path}`, {
      headers: { 'accept-language': 'en' },
    });
    expect(await page.text()).toContain('Back to the app');
  }
  expect((await customer.call('getCard')).card).toBeNull();
});

test('a card that the bank will not save leaves the earlier one in place', async () => {
  const customer = await signIn(server);
  await saveCard(customer);
  const { url } = await customer.call('openCardPage');

  expect(await typeCard(url, testCards.cannotBeSaved.number)).toContain('was not saved');
  expect(await customer.call('getCard')).toMatchObject({
    card: { lastFour: '4242' },
    saving: 'declined',
  });
});

test('a replaced or removed card is forgotten by the gateway too, even through an outage', async () => {
  const customer = await customerWithAddress(server);
  await saveCard(customer);
  expect(await saveCard(customer, 'mastercard')).toEqual({ brand: 'Mastercard', lastFour: '4444' });
  await server.runJobs();
  expect(cardsAtGateway(customer)).toEqual(['4444']);

  server.cards.planFault({ operation: 'forget', fault: 'unavailable', customerId: customer.id });
  await customer.call('removeCard');
  await server.runJobs();
  expect((await refusalOf(placeOrder(customer, shop, byCard))).code).toBe('card_missing');
  expect(cardsAtGateway(customer)).toEqual(['4444']);
  await server.advance(30);
  expect(cardsAtGateway(customer)).toEqual([]);
});

test('a card works only from the phone that saved it, across sign-ins', async () => {
  const customer = await customerWithAddress(server);
  await saveCard(customer);
  const { phone, deviceKey, address } = customer;

  const heir = { ...(await signIn(server, { phone })), address };
  expect((await heir.call('getCard')).card).toBeNull();
  expect((await refusalOf(placeOrder(heir, shop, byCard))).code).toBe('card_missing');

  const again = { ...(await signIn(server, { phone, deviceKey })), address };
  expect((await placeOrder(again, shop, byCard)).paymentStatus).toBe('authorized');
});

test('a card is kept though the customer never came back from the page', async () => {
  const customer = await signIn(server);
  await submitCardPage((await customer.call('openCardPage')).url);
  await server.advance(3601);

  expect(await server.ctx.db.rows('select id from card_pages')).toEqual([]);
  expect((await customer.call('getCard')).card.lastFour).toBe('4242');
});

test('an account cannot be used to try out card after card', async () => {
  const customer = await customerWithAddress(server);
  const refusals = [];
  for (let tries = 0; tries < 10; tries++) {
    await saveCard(customer, 'noFunds');
    refusals.push((await refusalOf(placeOrder(customer, shop, byCard))).code);
  }
  expect(new Set(refusals)).toEqual(new Set(['card_no_funds']));
  expect((await refusalOf(customer.call('openCardPage'))).code).toBe('card_tried_too_often');
  expect((await refusalOf(placeOrder(customer, shop, byCard))).code).toBe('card_tried_too_often');
  expect(holdsOf(server, customer)).toHaveLength(10);

  await server.advance(3601);
  await saveCard(customer);
  expect((await placeOrder(customer, shop, byCard)).paymentStatus).toBe('authorized');
});

test('deleting an account forgets its card and the gateway’s answers, and keeps the amounts', async () => {
  const scene = await orderAt(server, 'delivered', byCard);
  await paymentBecomes(scene, 'captured');

  await scene.customer.call('deleteMe', { body: {} });

  await eventually(() => cardsAtGateway(scene.customer).length === 0);
  const kept = await server.ctx.db.rows(
    `select raw, amount_cents, exists (select from cards where user_id = $1) as has_card
     from payment_records where customer_id = $1`,
    [scene.customer.id],
  );
  expect(kept).toEqual([{ raw: null, amountCents: 13_000, hasCard: false }]);
});

test('a store that takes no cards offers and accepts none', async () => {
  const cashOnly = await openStore(server, { acceptsCard: false });
  const customer = await customerWithAddress(server);
  await saveCard(customer);

  const quote = await customer.call('quoteOrder', { body: cartOf(customer, cashOnly) });
  expect(quote.acceptsCard).toBe(false);
  expect((await refusalOf(placeOrder(customer, cashOnly, byCard))).message).toMatch(/card/i);
  expect(holdsOf(server, customer)).toEqual([]);
});

test('with no gateway the town is cash only', async () => {
  const town = await startTestServer({ gateways: { cards: null } });
  onTestFinished(town.close);
  const { customer, order, ...scene } = await orderAt(town, 'delivered');

  expect(order.paymentStatus).toBe('cash_collected');
  expect((await customer.call('getTown')).takesCards).toBe(false);
  expect((await refusalOf(customer.call('openCardPage'))).code).toBe('cash_only_town');
  expect((await refusalOf(placeOrder(customer, scene.shop, byCard))).status).toBe(409);
});
