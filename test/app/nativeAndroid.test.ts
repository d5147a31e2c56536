import { existsSync, readFileSync } from 'node:fs';
import { DOMParser } from '@xmldom/xmldom';
import { expect, test } from 'vitest';
import { tileSet } from '../../src/ports/map';
import { palette } from '../../src/theme/palette';

const MAIN = 'android/app/src/main';
const KOTLIN = `${MAIN}/java/mx/huacal/app`;
const read = path => readFileSync(path, 'utf8');

function elements(path, tag) {
  const found = new DOMParser().parseFromString(read(path), 'text/xml').getElementsByTagName(tag);
  return Array.from(found, ({ attributes }) =>
    Object.fromEntries(
      Array.from(attributes, ({ name, value }) => [name.replace('android:', ''), value]),
    ),
  );
}

const manifest = tag => elements(`${MAIN}/AndroidManifest.xml`, tag);
const permissions = manifest('uses-permission')
  .filter(entry => entry['tools:node'] !== 'remove')
  .map(({ name }) => name.replace('android.permission.', ''));
const namesIn = (path, pattern) => [...read(path).matchAll(pattern)].map(match => match[1]);
const gradle = read('android/app/build.gradle');

test('the manifest declares the service with the types that the app starts', () => {
  const service = manifest('service').find(({ name }) => name === '.KeepAliveService');
  expect(service.foregroundServiceType).toBe('location|microphone|specialUse');
  expect(manifest('property')).toMatchObject([
    { name: 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' },
  ]);

  const started = namesIn('platform/background.ts', /FOREGROUND_SERVICE_TYPE_(\w+)/g);
  expect(started.sort()).toEqual(['LOCATION', 'MICROPHONE', 'SPECIAL_USE']);
  expect(permissions).toEqual(
    expect.arrayContaining([
      'FOREGROUND_SERVICE',
      ...started.map(type => `FOREGROUND_SERVICE_${type}`),
    ]),
  );
});

test('every permission that the app asks for is declared', () => {
  const asked = namesIn('platform/permissions.ts', /ANDROID\.(\w+)/g);
  expect(asked).toContain('ACCESS_BACKGROUND_LOCATION');
  expect(permissions).toEqual(expect.arrayContaining([...asked, 'POST_NOTIFICATIONS']));
});

test('a release allows no cleartext and no copy of its data', () => {
  expect(manifest('application')).toMatchObject([
    {
      usesCleartextTraffic: 'false',
      allowBackup: 'false',
      dataExtractionRules: '@xml/no_data_extraction',
    },
  ]);
  const excluded = elements(`${MAIN}/res/xml/no_data_extraction.xml`, 'exclude');
  expect(excluded.map(({ domain }) => domain)).toEqual(
    expect.arrayContaining(['file', 'database', 'sharedpref']),
  );
});

test('a release is signed from the environment, and needs a town', () => {
  expect(gradle).toContain('applicationId "mx.huacal.app"');
  expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs\.release/);
  expect(gradle).not.toMatch(/signingConfigs\.debug|Password\s*=?\s*["']/);
  expect(gradle).toMatch(/missing = \["TOWN_DIR", "ANDROID_KEYSTORE"/);
  expect(gradle).toMatch(/"preReleaseBuild".*dependsOn\(checkReleaseSettings\)/);
});

test('a release build never reuses a cached JavaScript bundle', () => {
  expect(gradle).toMatch(/"createBundleReleaseJsAndAssets".*outputs\.upToDateWhen \{ false \}/);
});

test('fonts and tiles are gathered where the app looks for them', () => {
  expect(gradle).toMatch(/"src\/assets\/fonts".*into\("fonts"\)/);
  expect(gradle).toMatch(/townDir, "tiles".*into\("tiles"\)/);
  expect(tileSet.path).toBe('tiles/{z}/{x}/{y}.png');
});

test("the card page's link opens the running app", () => {
  const [{ scheme, host }] = manifest('data');
  expect(read('server/src/web/cardReturnPage.ts')).toContain(`'${scheme}://${host}'`);
  expect(manifest('activity')).toMatchObject([{ launchMode: 'singleTask' }]);
});

test('the icon, splash, notification icon and sound that are named all exist', () => {
  const [icon] = namesIn('platform/notifications/show.ts', /smallIcon: '(\w+)'/g);
  const [sound] = namesIn(`${KOTLIN}/AlarmPlayer.kt`, /R\.raw\.(\w+)/g);
  const drawables = [
    'mipmap-anydpi-v26/ic_launcher',
    'values/styles',
    'values-v31/styles',
    'drawable/splash',
  ].flatMap(file => namesIn(`${MAIN}/res/${file}.xml`, /@drawable\/(\w+)/g));
  const files = [...[icon, ...drawables].map(name => `drawable/${name}.xml`), `raw/${sound}.wav`];
  expect(files.filter(file => !existsSync(`${MAIN}/res/${file}`))).toEqual([]);
  expect(read(`${MAIN}/res/values/colors.xml`)).toContain(palette.brand);
});

test('Expo modules and the libraries with set-up of their own are wired in', () => {
  const activity = read(`${MAIN}/java/mx/huacal/app/MainActivity.kt`);
  expect(activity).toContain(`String = "${JSON.parse(read('app.json')).name}"`);
  expect(activity).toContain('ReactActivityDelegateWrapper(');
  expect(activity).toContain('RNScreensFragmentFactory()');
  expect(read('android/settings.gradle')).toContain('expoAutolinking.useExpoModules()');
  expect(read('android/build.gradle')).toContain('playServicesLocationVersion = "21.3.0"');

  const folders = ['settings', 'build'].flatMap(file =>
    namesIn(`android/${file}.gradle`, /\.\.\/(node_modules[^"]+)"/g),
  );
  expect(folders).toHaveLength(4);
  expect(folders.filter(folder => !existsSync(folder))).toEqual([]);
});

test('BackgroundModule.kt is registered, with the methods and parameters that TypeScript declares', () => {
  const getSignatures = (path, pattern) =>
    namesIn(path, pattern).map(signature => signature.replace(/promise: Promise|: [^,)]+/g, ''));
  const [moduleName] = namesIn('platform/backgroundModule.ts', /NativeModules\.(\w+)/g);
  const declared = getSignatures('platform/backgroundModule.ts', /^ {2}(\w+\(.*\)):/gm);

  expect(declared).toContain('startTimer(id, delayMs)');
  expect(getSignatures(`${KOTLIN}/BackgroundModule.kt`, /@ReactMethod\s+fun (.*\))/g)).toEqual(
    declared,
  );
  expect(read(`${KOTLIN}/BackgroundModule.kt`)).toContain(`NAME = "${moduleName}"`);
  expect(read(`${KOTLIN}/MainApplication.kt`)).toContain('add(BackgroundPackage())');
});

test('the resume prompt is told of a reboot and of an update', () => {
  expect(manifest('receiver')).toMatchObject([{ name: '.ResumePrompt' }]);
  expect(manifest('action').map(({ name }) => name)).toEqual(
    expect.arrayContaining([
      'android.intent.action.BOOT_COMPLETED',
      'android.intent.action.MY_PACKAGE_REPLACED',
    ]),
  );
  expect(permissions).toContain('RECEIVE_BOOT_COMPLETED');
});

test('only a debug build starts from the dev entry', () => {
  const entryOf = variant =>
    namesIn(`android/app/src/${variant}/res/values/strings.xml`, /"js_entry".*>(.+)</g);
  expect(entryOf('main')).toEqual(['index']);
  expect(entryOf('debug')).toEqual(['dev/phone/index']);
});
