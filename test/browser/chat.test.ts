import { act, orderAt } from '../support/orders';
import { expect, test } from './support/fixtures';
import { openTracking } from './support/tracking';

const LOCATED = { asked: ['location', 'backgroundLocation'] };

const bubbles = phone => phone.getByRole('list', { name: 'Messages' }).getByRole('listitem');
const field = phone => phone.getByRole('textbox', { name: 'Message' });
const chatButton = phone => phone.getByRole('button', { name: /^Chat/ });
const storageOf = phone => expect.poll(async () => JSON.stringify(await phone.stored()));
const sentBy = async (person, order) =>
  (await act(person, 'listMessages', order)).items.map(message => message.body);

async function write(phone, text) {
  await field(phone).fill(text);
  await phone.getByRole('button', { name: 'Send', exact: true }).click();
}

const openDelivery = phone => phone.getByRole('tab', { name: /^Delivery/ }).click();

test('a customer and a driver chat, with unread counts and one-tap phrases, until delivery', async ({
  server,
  openPhone,
}) => {
  const { customer, driver, owner, order } = await orderAt(server, 'picked_up');
  const hers = await openTracking(openPhone, customer);
  const his = await openPhone(driver, LOCATED);
  await openDelivery(his);

  await chatButton(his).click();
  await expect(his.getByText('No messages yet')).toBeVisible();
  await his.getByRole('button', { name: 'Send: On my way' }).click();
  await expect(chatButton(hers)).toHaveAccessibleName('Chat, 1 unread');
  await act(owner, 'sendMessage', order, { body: 'The salsa is on the side' });
  await expect(chatButton(hers)).toHaveAccessibleName('Chat, 2 unread');

  const chatAlerts = async phone =>
    (await phone.read()).notifications.filter(({ notice }) => notice.kind === 'chat_message');
  await expect.poll(() => chatAlerts(hers)).toHaveLength(2);
  await hers.tapNotification((await chatAlerts(hers))[0].id);
  await write(hers, '  <b>Green</b> gate ');
  await expect(bubbles(hers)).toHaveText([
    /Beto Ramírez.*Driver.*On my way/,
    /Store.*The salsa is on the side/,
    /^<b>Green<\/b> gate\d+:\d\d$/,
  ]);
  await expect(bubbles(his).last()).toHaveText(/Mariana Ortiz.*<b>Green<\/b> gate/);
  expect(await chatAlerts(his), 'an open thread raises no notification').toEqual([]);
  expect(await his.accessFaults()).toEqual([]);

  await hers.getByRole('button', { name: 'Back' }).click();
  await expect(chatButton(hers)).toHaveAccessibleName('Chat');

  await act(driver, 'deliverOrder', order, { cashCollectedCents: order.totalCents });
  await expect(his.getByText('The chat is read-only')).toBeVisible();
  await expect(field(his)).toBeHidden();
  await expect(bubbles(his)).toHaveCount(3);
});

test('messages written offline survive a restart, and arrive once and in order', async ({
  server,
  openPhone,
}) => {
  const { customer, driver, order } = await orderAt(server, 'picked_up');
  const phone = await openPhone(driver, LOCATED);
  await openDelivery(phone);
  await expect(chatButton(phone)).toBeVisible();
  await act(customer, 'sendMessage', order, { body: 'Ring twice' });
  await chatButton(phone).click();
  await storageOf(phone).toContain('Ring twice');

  await phone.set({ airplane: true });
  for (const text of ['One', 'Two', 'Three']) {
    await write(phone, text);
  }
  await field(phone).fill('Half a thou');
  await phone.reload();
  await openDelivery(phone);
  await chatButton(phone).click();
  await expect(bubbles(phone)).toHaveText([
    /Ring twice/,
    'OneWaiting',
    'TwoWaiting',
    'ThreeWaiting',
  ]);
  await expect(field(phone)).toHaveValue('Half a thou');

  await phone.set({ airplane: false });
  await expect(bubbles(phone)).toHaveText([/Ring twice/, /^One\d/, /^Two\d/, /^Three\d/]);
  expect(await sentBy(customer, order)).toEqual(['Ring twice', 'One', 'Two', 'Three']);
});

test('a waiting message says so when its order closed meanwhile', async ({ server, openPhone }) => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  const phone = await openTracking(openPhone, customer);
  await chatButton(phone).click();
  await phone.set({ airplane: true });
  await write(phone, 'No onions, please');
  await act(owner, 'rejectOrder', order, { reason: 'Out of gas' });
  await phone.set({ airplane: false });

  await expect(bubbles(phone)).toHaveText([/No onions, please.*Not sent: the order has ended/]);
  expect(await sentBy(owner, order)).toEqual([]);
  await phone.getByRole('button', { name: 'Remove' }).click();
  await expect(phone.getByText('There were no messages')).toBeVisible();
});

test('a released driver loses the thread, on screen and in storage', async ({
  server,
  openPhone,
}) => {
  const { customer, driver, order } = await orderAt(server, 'claimed');
  await act(customer, 'sendMessage', order, { body: 'The key is under the pot' });
  const phone = await openPhone(driver, LOCATED);
  await openDelivery(phone);
  await chatButton(phone).click();
  await storageOf(phone).toContain('under the pot');

  await act(driver, 'releaseOrder', order);
  await expect(phone.getByText('You have left this chat')).toBeVisible();
  await expect(phone.getByText('under the pot')).toBeHidden();
  await storageOf(phone).not.toMatch(/under the pot|Hidalgo 214/);
});

test("a driver's phone keeps no thread of an order that ended while it had no signal", async ({
  server,
  openPhone,
}) => {
  const { customer, driver, order } = await orderAt(server, 'claimed');
  const phone = await openPhone(driver, LOCATED);
  await openDelivery(phone);
  await act(customer, 'sendMessage', order, { body: 'The gate code is 4821' });
  await chatButton(phone).click();
  await storageOf(phone).toContain('gate code');
  await phone.getByRole('button', { name: 'Back' }).click();

  await phone.set({ airplane: true });
  await act(driver, 'releaseOrder', order);
  await phone.set({ airplane: false });
  await storageOf(phone).not.toMatch(/gate code|Hidalgo 214/);
});

test('the thread follows a run of messages, but not while the person reads further up', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, order } = await orderAt(server, 'preparing');
  const phone = await openTracking(openPhone, customer);
  await chatButton(phone).click();
  for (let count = 1; count <= 40; count++) {
    await act(owner, 'sendMessage', order, { body: `${'word '.repeat(count)}#${count}.` });
  }
  await expect(phone.getByText('#40.')).toBeInViewport();

  await phone.getByText('#40.').hover();
  await phone.mouse.wheel(0, -20_000);
  await expect(phone.getByText('#1.')).toBeInViewport();
  await act(owner, 'sendMessage', order, { body: 'One more' });
  await expect.poll(async () => (await customer.call('listUnreadCounts')).items).toEqual([]);
  await expect(phone.getByText('#1.')).toBeInViewport();

  await write(phone, 'Thanks');
  await expect(bubbles(phone).filter({ hasText: 'Thanks' })).toBeInViewport();

  for (let count = 43; count <= 65; count++) {
    await act(owner, 'sendMessage', order, { body: `#${count}.` });
  }
  await expect(phone.getByText('#65.')).toBeInViewport();
  await phone.getByRole('button', { name: 'Back' }).click();
  await chatButton(phone).click();
  await expect(phone.getByText('#65.')).toBeInViewport();
  await phone.getByRole('button', { name: 'Show earlier' }).click();
  await expect(bubbles(phone)).toHaveCount(65);
});

test('a store messages the customer from the dashboard before accepting', async ({
  server,
  openPhone,
}) => {
  const { customer, owner, order } = await orderAt(server, 'placed');
  const phone = await openPhone(owner);

  await chatButton(phone).click();
  await write(phone, 'Is green salsa all right?');

  await expect.poll(() => sentBy(customer, order)).toEqual(['Is green salsa all right?']);
});
