import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';

export const PLATFORMS = ['android', 'ios'];

const HERMESC = `node_modules/hermes-compiler/hermesc/${process.platform === 'darwin' ? 'osx' : 'linux64'}-bin/hermesc`;
/** The flags of Gradle's release build. */
const HERMESC_FLAGS = ['-O', '-w', '-emit-binary', '-output-source-map'];

// The bundles are only inspected, so API_URL and PUSH_URL need not resolve.
const env = {
  ...process.env,
  API_URL: 'https://api.huacal.invalid',
  PUSH_URL: 'https://push.huacal.invalid',
};

const runProgram = (program, args) =>
  execFileSync(program, args, { env, stdio: ['ignore', 'ignore', 'inherit'] });

/** Bundles index.js for `platform` with Metro and compiles it with Hermes. */
export function compileReleaseBundle(platform) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'huacal-bundle-'));
  const [bundlePath, sourceMapPath, bytecodePath] = ['js', 'map', 'hbc'].map(extension =>
    join(outputDirectory, `${platform}.${extension}`),
  );
  try {
    runProgram('node', [
      'node_modules/react-native/cli.js',
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      '--minify=false',
      '--entry-file=index.js',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
      `--assets-dest=${outputDirectory}`,
    ]);
    runProgram(HERMESC, [...HERMESC_FLAGS, '-out', bytecodePath, bundlePath]);
    const { sources } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    return {
      bytecodeMegabytes: statSync(bytecodePath).size / 1e6,
      modulePaths: sources.map(path => relative('.', path)),
    };
  } finally {
    rmSync(outputDirectory, { recursive: true });
  }
}
