import { join } from 'node:path';
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { build, createServer, preview, type InlineConfig, type Plugin } from 'vite';

const root = join(import.meta.dirname, 'browser');

// The `.web` forms are for libraries' own files. The app has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];

// Expo imports types as values, and react-native-ratings ships JSX in .js files.
const lenient = { shimMissingExports: true, moduleTypes: { '.js': 'jsx' } } as const;

const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.[jt]sx?$/, exclude: /node_modules(?!.*gesture-handler.*\/Reanimated)/ },
      code: /react-native-(reanimated|worklets|gesture)/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        parserOpts: { plugins: ['jsx', 'typescript'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code ? { code: result.code, map: result.map } : null;
    },
  },
};

const config: InlineConfig = {
  root,
  configFile: false,
  appType: 'mpa',
  logLevel: 'error',
  cacheDir: join(root, '../../.cache/vite'),
  plugins: [worklets, react()],
  define: {
    global: 'globalThis',
    // When true, Expo dials Metro's hot-reload socket. Nothing answers it here, and Chromium
    // holds back the app's own socket for as long as that one waits.
    __DEV__: false,
    'process.env.EXPO_OS': '"web"',
  },
  resolve: { extensions, alias: [{ find: /^react-native$/, replacement: 'react-native-web' }] },
  optimizeDeps: {
    rolldownOptions: {
      ...lenient,
      plugins: [worklets],
      resolve: { extensions },
      moduleTypes: { ...lenient.moduleTypes, '.png': 'dataurl' },
    },
  },
};

interface Addresses {
  /** 0 takes any free port. */
  port: number;
  apiUrl: string;
}

export interface WebServer {
  url: string;
  close(): Promise<void>;
}

/** The page reaches the API through its own origin, so the API needs no CORS rules. */
const onLoopback = ({ port, apiUrl }: Addresses) => ({
  host: '127.0.0.1',
  port,
  strictPort: true,
  proxy: {
    '/api/': { target: apiUrl, ws: true, rewrite: (path: string) => path.slice('/api'.length) },
  },
});

function handleOf(server: {
  resolvedUrls: { local: string[] } | null;
  close(): Promise<void>;
}): WebServer {
  const [address] = server.resolvedUrls?.local ?? [];
  if (!address) {
    throw new Error('Vite is not listening.');
  }
  return { url: new URL(address).origin, close: () => server.close() };
}

/** Serves the dev page and the phone page from source, with hot reload. */
export async function startBrowserEntry(addresses: Addresses): Promise<WebServer> {
  // Transforms the app's modules before the browser requests them.
  const warmup = { clientFiles: ['./phone.tsx'] };
  const server = await createServer({ ...config, server: { ...onLoopback(addresses), warmup } });
  return handleOf(await server.listen());
}

/** The pages load their scripts, styles and fonts from the URL `base`. */
export async function buildBrowserEntry(outDir: string, base = '/'): Promise<void> {
  const input = ['index.html', 'phone.html', 'elsewhere.html'].map(page => join(root, page));
  await build({
    ...config,
    base,
    build: {
      outDir,
      emptyOutDir: true,
      // Real names keep a failing test's stack readable.
      minify: false,
      reportCompressedSize: false,
      rolldownOptions: { ...lenient, input },
    },
  });
}

export async function serveBuiltEntry(outDir: string, addresses: Addresses): Promise<WebServer> {
  return handleOf(
    await preview({
      root,
      configFile: false,
      appType: 'mpa',
      logLevel: 'silent',
      build: { outDir },
      preview: onLoopback(addresses),
    }),
  );
}
