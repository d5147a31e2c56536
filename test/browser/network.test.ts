import { orderAt } from '../support/orders';
import { expect, test } from './support/fixtures';

test('an unreachable server raises the banner and disables status buttons', async ({
  server,
  openPhone,
}) => {
  const { owner } = await orderAt(server, 'placed');
  const phone = await openPhone(owner);
  const acceptButton = phone.getByRole('button', { name: /^Accept/ });
  await expect(acceptButton).toBeEnabled();

  await server.stop();
  await expect(phone.getByRole('status').filter({ hasText: 'cannot reach Huacal' })).toBeVisible();
  await expect(acceptButton).toBeDisabled();

  await server.start();
  await expect(acceptButton).toBeEnabled();
});

test("start-up, the map and the chat contact no host but the operator's", async ({
  server,
  webUrl,
  openPhone,
}) => {
  const { customer } = await orderAt(server, 'picked_up');
  const phone = await openPhone(customer);
  const urls = [];
  phone.on('request', request => urls.push(request.url()));
  phone.on('websocket', socket => urls.push(socket.url()));

  await phone.reload();
  await phone.getByRole('tab', { name: 'Orders' }).click();
  await phone.getByRole('button', { name: 'Track', exact: true }).click();
  await expect.poll(() => urls).toContainEqual(expect.stringContaining('/tiles/'));
  await phone.getByRole('button', { name: /^Chat/ }).click();
  await expect(phone.getByText('No messages yet')).toBeVisible();

  const hosts = new Set(urls.map(url => new URL(url).host));
  // The asset server holds only the app's own bundle, which a phone has installed.
  const expectedHosts = [webUrl, process.env.HUACAL_ASSETS_URL].map(url => new URL(url).host);
  expect(hosts).toEqual(new Set(expectedHosts));
});
