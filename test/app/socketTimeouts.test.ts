import { createServer } from 'node:http';
import { once } from 'node:events';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { socketTo } from '../../platform/socket';
import { signIn } from '../support/client';
import { startTestServer } from '../support/server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

function openSocket(url, token) {
  const tasks = new Set();
  const listeners = { onOpen: vi.fn(), onClose: vi.fn(), onEvent() {} };
  function scheduleTask(task) {
    tasks.add(task);
    return () => tasks.delete(task);
  }
  socketTo(url, 1, scheduleTask)(token, listeners);
  return { ...listeners, runTasks: () => tasks.forEach(task => task()) };
}

test('an open socket whose pings stop is reported lost by the injected timer', async () => {
  const socket = openSocket(server.url, (await signIn(server)).connection.tokens.accessToken);
  await vi.waitFor(() => expect(socket.onOpen).toHaveBeenCalled(), 30_000);
  socket.runTasks();
  expect(socket.onClose.mock.calls).toEqual([['lost']]);
});

test('a handshake that gets no response is reported lost by the injected timer', async () => {
  const silentServer = createServer().listen(0, '127.0.0.1');
  await once(silentServer, 'listening');
  const socket = openSocket(`http://127.0.0.1:${silentServer.address().port}`, 'token');
  const [, connection] = await once(silentServer, 'upgrade');
  socket.runTasks();
  expect(socket.onClose.mock.calls).toEqual([['lost']]);
  connection.destroy();
  silentServer.close();
});
