import { eventually } from './client';
import { freePorts, startProgram } from './programs';

/** A real Redis of the test's own, on loopback, that keeps nothing on disk. */
export async function startRedis() {
  const [port] = await freePorts(1);
  const redis = await startProgram('redis-server', [
    '--bind',
    '127.0.0.1',
    '--port',
    String(port),
    '--save',
    '',
  ]);
  await eventually(() => redis.output().includes('Ready to accept connections'));
  return { url: `redis://127.0.0.1:${port}`, stop: redis.stop };
}
