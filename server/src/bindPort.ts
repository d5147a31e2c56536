import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';
import { StartupError } from './core/startupError';

/** Returns the bound port, which differs from `port` when that is 0. */
export async function bindPort(
  listener: Server,
  { settingName, port, host }: { settingName: string; port: number; host?: string },
): Promise<number> {
  await once(listener.listen(port, host), 'listening').catch((error: Error) => {
    throw new StartupError(`Can't listen on ${settingName}: ${error.message}`);
  });
  return (listener.address() as AddressInfo).port;
}
