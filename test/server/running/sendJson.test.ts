import { once } from 'node:events';
import { MIN_COMPRESSED_BYTES, sendJson } from '@huacal/server/core/sendJson';
import compression from 'compression';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';

test.each([
  [100, 'gzip', null],
  [2_000, 'gzip', 'gzip'],
  [2_000, 'identity', null],
  [50_000, 'gzip', 'gzip'],
])('%i characters, with %s accepted, arrive whole as %s', async (length, accepted, encoding) => {
  const reply = { text: 'ñ'.repeat(length) };
  const listener = express()
    .use(compression({ threshold: MIN_COMPRESSED_BYTES }), (req, res) => sendJson(req, res, reply))
    .listen(0, '127.0.0.1');
  onTestFinished(() => listener.close().closeAllConnections());
  await once(listener, 'listening');

  const response = await fetch(`http://127.0.0.1:${listener.address().port}`, {
    headers: { 'accept-encoding': accepted },
  });

  expect(response.headers.get('content-encoding')).toBe(encoding);
  expect(await response.json()).toEqual(reply);
});
