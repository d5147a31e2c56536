import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatTownTime } from '@huacal/contract';
import ts from 'typescript';
import { expect, test } from 'vitest';
import { httpsAddress } from '../../platform/httpsAddress';
import { steadyZone } from '../../src/services/core/steadyZone';

const read = path => readFileSync(path, 'utf8');
const filesIn = (...folders) =>
  folders
    .flatMap(folder => readdirSync(folder, { recursive: true, withFileTypes: true }))
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));

const printer = ts.createPrinter({ removeComments: true });
const shipped = ['index.js', 'App.tsx', ...filesIn('src', 'platform', 'contract/src')]
  .filter(path => /\.(js|tsx?)$/.test(path))
  .map(path => ({
    path,
    code: printer.printFile(ts.createSourceFile(path, read(path), ts.ScriptTarget.Latest)),
  }));

const usesOf = pattern =>
  shipped.flatMap(({ path, code }) =>
    (pattern.exec(code) ?? []).slice(0, 1).map(use => `${path}: ${use}`),
  );

// Each of these works in the browser tests and fails on a phone.
test.each([
  [
    'browser globals',
    /(?<![\w./-])(window|document|navigator|localStorage|sessionStorage|crypto)\.\w+/,
  ],
  [
    'browser classes',
    /\bnew (Audio|Image|Worker|BroadcastChannel|EventSource|(Intersection|Mutation|Resize)Observer|FinalizationRegistry)\b/,
  ],
  ['Node', /from ['"]node:|\bBuffer\.|\bprocess\.env/],
  [
    'newer Intl',
    /\bIntl\.(RelativeTimeFormat|ListFormat|Segmenter|DisplayNames|DurationFormat|Locale|supportedValuesOf)\b|\.formatToParts\(/,
  ],
  [
    'newer methods',
    /\.(toSorted|isWellFormed|toWellFormed|isSubsetOf|isDisjointFrom|symmetricDifference)\(/,
  ],
  [
    'newer statics',
    /\b((Object|Map)\.groupBy|Array\.fromAsync|Promise\.(withResolvers|try)|RegExp\.escape)\b/,
  ],
  [
    'iterator helpers',
    /\.(keys|values|entries)\(\)\s*\.(map|filter|find|some|every|reduce|forEach|toArray)\(/,
  ],
  ['switches for development', /__DEV__|NODE_ENV|Platform\.OS [!=]== 'web'/],
])('shipped code uses no %s', (_, pattern) => {
  expect(shipped.length).toBeGreaterThan(100);
  expect(usesOf(pattern)).toEqual([]);
});

test('each system links only its own map, and blur is for iOS alone', () => {
  const { dependencies, project } = JSON.parse(
    execFileSync('node', ['node_modules/react-native/cli.js', 'config']),
  );
  const systemsOf = name =>
    ['android', 'ios'].filter(system => dependencies[name].platforms[system]);
  expect(systemsOf('react-native-maps')).toEqual(['ios']);
  expect(systemsOf('@maplibre/maplibre-react-native')).toEqual(['android']);
  expect(systemsOf('@react-native-community/blur')).toEqual(['ios']);
  expect(systemsOf('expo')).toEqual(['android', 'ios']);
  expect(project.android.packageName).toBe('mx.huacal.app');
});

test("nothing is left of the template's name", () => {
  const files = [
    ...filesIn('android/app/src', 'ios/Huacal', 'ios/Huacal.xcodeproj'),
    'android/settings.gradle',
    'ios/Podfile',
    'app.json',
  ];
  expect(
    files.filter(path => /hello ?(world|app)|org\.reactjs|powered by/i.test(path + read(path))),
  ).toEqual([]);
});

test('a release takes https addresses only', () => {
  expect(httpsAddress('API_URL', ' HTTPS://huacal.example.mx/api/ ')).toBe(
    'https://huacal.example.mx/api',
  );
  for (const address of ['http://huacal.example.mx', 'huacal.example.mx', 'https://', '']) {
    expect(() => httpsAddress('API_URL', address)).toThrow('API_URL must be an https:// address');
  }
});

test.each([
  'Mexico_City',
  'Merida',
  'Monterrey',
  'Bahia_Banderas',
  'Chihuahua',
  'Mazatlan',
  'Ojinaga',
  'Ciudad_Juarez',
])("a phone that knows only the clock rules of 2021 shows %s's time", city => {
  const zone = `America/${city}`;
  for (const day of ['01-15', '03-25', '07-15', '11-20']) {
    const clockIn = (year, timeZone) => formatTownTime(`${year}-${day}T19:38:00Z`, timeZone, 'es');
    expect(clockIn(2021, steadyZone(zone))).toBe(clockIn(2027, zone));
    expect(clockIn(2027, steadyZone(zone))).toBe(clockIn(2027, zone));
  }
});
