import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** A loopback relay in front of a service, so that a test cuts its own link and never the service. */
export async function cuttableProxy(serviceUrl, defaultPort) {
  const service = new URL(serviceUrl);
  const open = new Set();
  let isCut = false;
  const relay = createServer({ noDelay: true }, near => {
    if (isCut) {
      near.destroy();
      return;
    }
    const far = connect({
      host: service.hostname,
      port: Number(service.port || defaultPort),
      noDelay: true,
    });
    for (const [from, to] of [
      [near, far],
      [far, near],
    ]) {
      open.add(from);
      from.on('error', () => undefined).pipe(to);
      from.on('close', () => {
        open.delete(from);
        to.destroy();
      });
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    open.forEach(socket => socket.destroy());
  }
  return {
    url: Object.assign(new URL(serviceUrl), { host: `127.0.0.1:${relay.address().port}` }).href,
    cut,
    mend() {
      isCut = false;
    },
    async close() {
      cut();
      await once(relay.close(), 'close');
    },
  };
}
