import type { IncomingMessage } from 'node:http';
import proxyAddress from 'proxy-addr';

/** With no proxies named, the listener itself is the secure edge and forwarded headers are ignored. */
export function trustProxies(addresses: string[]) {
  const isTrusted = proxyAddress.compile(addresses);
  return {
    isTrusted,
    admits: (req: IncomingMessage): boolean =>
      addresses.length === 0 ||
      (isTrusted(req.socket.remoteAddress ?? '', 0) &&
        /^(https|wss)$/.test(String(req.headers['x-forwarded-proto']))),
  };
}

export type ProxyTrust = ReturnType<typeof trustProxies>;
