import { once } from 'node:events';
import { createServer } from 'node:http';
import { createKannel } from '@huacal/server/gateways/kannel';
import { expect, onTestFinished, test } from 'vitest';

test('a multipart SMS that is retried after a lost response reuses its concatenation headers', async () => {
  const headers = [];
  const smsbox = createServer((request, response) => {
    headers.push(request.headers['x-kannel-udh']);
    if (headers.length === 2) {
      request.socket.destroy();
    } else {
      response.writeHead(202).end();
    }
  }).listen(0, '127.0.0.1');
  onTestFinished(() => smsbox.close());
  await once(smsbox, 'listening');
  const url = `http://127.0.0.1:${smsbox.address().port}`;
  const gateway = createKannel({ url, username: 'huacal', password: 'secret' });
  const message = { to: '+529510000001', text: 'ó'.repeat(100), validMinutes: 5 };

  await expect(gateway.send(message)).rejects.toThrow('other side closed');
  await gateway.send(message);

  expect(headers).toHaveLength(4);
  expect(headers.slice(2)).toEqual(headers.slice(0, 2));
});
