import { mkdir, mkdtemp } from 'node:fs/promises';
import { join } from 'node:path';
import { build } from 'vite';

// Inside the repository, so that the bundle resolves sharp's native module from node_modules.
const CACHE_DIRECTORY = join(import.meta.dirname, '../../.cache');

/**
 * Bundles serverProcess.ts into a new temporary directory and returns the bundle's path. A run
 * restarts servers dozens of times, and loading them from source would take most of its CPU time.
 */
export async function bundleServer() {
  await mkdir(CACHE_DIRECTORY, { recursive: true });
  const outputDirectory = await mkdtemp(join(CACHE_DIRECTORY, 'fault-server-'));
  await build({
    configFile: false,
    logLevel: 'error',
    ssr: { noExternal: true, external: ['sharp'] },
    build: {
      ssr: join(import.meta.dirname, 'serverProcess.ts'),
      outDir: outputDirectory,
      rolldownOptions: { output: { entryFileNames: 'server.mjs' } },
    },
  });
  return join(outputDirectory, 'server.mjs');
}
