import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** The rate-limit key for `ip`: an IPv4 address, or the /64 prefix that one IPv6 client controls. */
export function getClientNetwork({ ip }: Pick<Request, 'ip'>): string {
  // `ip` is undefined once the socket has closed, and a proxy can forward an invalid value.
  if (!ip || !ipaddr.isValid(ip)) {
    return 'unknown';
  }
  const address = ipaddr.process(ip);
  if (address.kind() === 'ipv4') {
    return address.toString();
  }
  return ipaddr.IPv6.networkAddressFromCIDR(`${address}/64`).toString();
}
