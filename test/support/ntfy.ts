import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { vi } from 'vitest';
import { freePorts, startProgram } from './programs';

/** Real ntfy on loopback, set up as in production: only the server writes, and anyone who knows a topic reads. */
export async function startNtfy() {
  const [port] = await freePorts(1);
  const url = `http://127.0.0.1:${port}`;
  const folder = await mkdtemp(join(tmpdir(), 'huacal-ntfy-'));
  const config = join(folder, 'server.yml');
  await writeFile(
    config,
    `base-url: ${url}
listen-http: 127.0.0.1:${port}
cache-file: ${join(folder, 'cache.db')}
auth-file: ${join(folder, 'auth.db')}
auth-default-access: deny-all
web-root: disable
visitor-request-limit-exempt-hosts: 127.0.0.1
visitor-subscription-limit: 5000
visitor-request-limit-burst: 5000
visitor-request-limit-replenish: 50ms
visitor-topic-creation-limit-burst: 5000
visitor-topic-creation-limit-replenish: 1s
global-topic-limit: 200000
`,
  );

  async function serve() {
    const started = await startProgram('ntfy', ['serve', '--config', config]);
    await vi.waitFor(() => fetch(`${url}/v1/health`), { timeout: 30_000, interval: 100 });
    return started;
  }
  async function administer(command: string) {
    const env = { ...process.env, NTFY_CONFIG_FILE: config, NTFY_PASSWORD: 'secret' };
    const { stdout, stderr } = await promisify(execFile)('ntfy', command.split(' '), { env });
    return stdout + stderr;
  }

  let program = await serve();
  await administer('user add api');
  await administer('access api up* write-only');
  await administer('access everyone up* read-only');
  const [token = ''] = /tk_\w+/.exec(await administer('token add api')) ?? [];

  return {
    settings: { url, token },
    crash: () => program.stop(),
    async restart() {
      program = await serve();
    },
    async stop() {
      await program.stop();
      await rm(folder, { recursive: true });
    },
  };
}
