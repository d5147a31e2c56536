import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;

const NEVER_SHIPPED =
  /^(dev|test|bench|server|town)\/|^node_modules\/(react-native-web|react-dom|leaflet)\//;
const OTHER_SYSTEM = {
  android: /^node_modules\/(react-native-maps|@react-native-community\/blur)\//,
  ios: /^node_modules\/@maplibre\//,
};

// These bundles are only inspected, so any https address will do.
const env = {
  ...process.env,
  API_URL: 'https://api.huacal.invalid',
  PUSH_URL: 'https://push.huacal.invalid',
};
const run = (program, ...args) =>
  execFileSync(program, args, { env, stdio: ['ignore', 'ignore', 'inherit'] });
const folder = mkdtempSync(join(tmpdir(), 'huacal-bundle-'));
const megabytesOf = path => `${(statSync(path).size / 1e6).toFixed(2)} MB`;

function compile(system) {
  const [bundle, map, bytecode] = ['js', 'map', 'hbc'].map(kind =>
    join(folder, `${system}.${kind}`),
  );
  const options = {
    platform: system,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': map,
    'assets-dest': folder,
    minify: 'false',
  };
  run(
    'node',
    'node_modules/react-native/cli.js',
    'bundle',
    ...Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]),
  );
  // The flags of Gradle's release build.
  run(HERMESC, '-O', '-w', '-emit-binary', '-output-source-map', '-out', bytecode, bundle);

  const sources = JSON.parse(readFileSync(map, 'utf8')).sources.map(path => relative('.', path));
  console.log(
    `${system}: ${megabytesOf(bytecode)} of Hermes bytecode, from ${sources.length} modules`,
  );
  return sources;
}

function faultsIn(sources, system) {
  const needed = [
    'App.tsx',
    'platform/push/ntfyChannel.ts',
    `platform/map/MapSurface.${system}.tsx`,
  ];
  return [
    ...needed.filter(path => !sources.includes(path)).map(path => `${system} lacks ${path}`),
    ...sources
      .filter(path => NEVER_SHIPPED.test(path) || OTHER_SYSTEM[system].test(path))
      .map(path => `${system} must not hold ${path}`),
  ];
}

try {
  const faults = ['android', 'ios'].flatMap(system => faultsIn(compile(system), system));
  faults.forEach(fault => console.error(fault));
  process.exitCode = faults.length > 0 ? 1 : 0;
} finally {
  rmSync(folder, { recursive: true });
}
