import { spawnSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import plist from 'plist';
import sharp from 'sharp';
import { expect, onTestFinished, test } from 'vitest';
import xcode from 'xcode';
import { fonts } from '../../src/theme/lettering';

const read = path => readFileSync(path, 'utf8');
const info = plist.parse(read('ios/Huacal/Info.plist'));
const { objects } = xcode.project('ios/Huacal.xcodeproj/project.pbxproj').parseSync().hash.project;
const all = kind => Object.values(objects[kind]).filter(entry => entry.isa);

function pathsOf(id) {
  const variants = objects.PBXVariantGroup[id]?.children;
  return (
    variants?.flatMap(({ value }) => pathsOf(value)) ?? [
      join('ios', objects.PBXFileReference[id].path.replaceAll('"', '')),
    ]
  );
}

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'huacal ios-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

test('the app bundles the fonts of the theme, its sound, its wording and its privacy manifest', () => {
  const bundled = all('PBXResourcesBuildPhase')[0].files.flatMap(({ value }) =>
    pathsOf(objects.PBXBuildFile[value].fileRef),
  );
  const fontFiles = Object.values(fonts)
    .map(font => `${font}.ttf`)
    .sort();
  const [, sound] = /sound: '(.+)'/.exec(read('platform/notifications/alarm.ts'));

  expect(bundled.filter(path => !existsSync(path))).toEqual([]);
  expect(bundled.map(path => basename(path))).toEqual(
    expect.arrayContaining([...fontFiles, sound, 'InfoPlist.strings', 'PrivacyInfo.xcprivacy']),
  );
  expect(info.UIAppFonts).toEqual(fontFiles);
});

test('every permission is explained in Spanish and in English', () => {
  const wordsIn = language =>
    Object.fromEntries(
      [
        ...read(`ios/Huacal/${language}.lproj/InfoPlist.strings`).matchAll(/^"(\w+)" = "(.+)";$/gm),
      ].map(match => match.slice(1)),
    );
  const [es, en] = [wordsIn('es'), wordsIn('en')];
  const keys = [
    'Camera',
    'LocationAlwaysAndWhenInUse',
    'LocationAlways',
    'LocationWhenInUse',
    'Microphone',
    'PhotoLibrary',
  ].map(name => `NS${name}UsageDescription`);
  expect(Object.keys(es)).toEqual(keys);
  expect(Object.keys(en)).toEqual(keys);
  expect(keys.filter(key => es[key] === en[key])).toEqual([]);
  expect(info).toMatchObject({ ...es, CFBundleDevelopmentRegion: 'es' });
});

test('the Podfile compiles a handler for each permission that the app asks for', () => {
  const asked = [...read('platform/permissions.ts').matchAll(/IOS\.(\w+)/g)];
  const handlers = /setup_permissions\((.*)\)/.exec(read('ios/Podfile'))[1].match(/\w+/g);
  expect(handlers.map(name => name.toUpperCase())).toEqual(
    // `checkLocationAccuracy` has a handler of its own.
    ['LOCATIONACCURACY', ...asked.map(([, name]) => name.replaceAll('_', ''))].sort(),
  );
});

test('background modes, the link back from the card page, and no cleartext', () => {
  expect(info.UIBackgroundModes).toEqual(['audio', 'location']);
  expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['huacal'] }]);
  expect(info.NSAppTransportSecurity).toEqual({
    NSAllowsArbitraryLoads: false,
    NSAllowsLocalNetworking: false,
  });
});

test('only a debug build starts from the dev entry, and both meet the iOS that Expo needs', () => {
  const builds = all('XCBuildConfiguration').filter(
    ({ buildSettings }) => buildSettings.PRODUCT_NAME,
  );
  expect(builds.map(({ name, buildSettings }) => [name, buildSettings.ENTRY_FILE])).toEqual([
    ['Debug', 'dev/phone/index.tsx'],
    ['Release', undefined],
  ]);
  const [, needed] = /:ios => '([\d.]+)'/.exec(read('node_modules/expo/Expo.podspec'));
  for (const { buildSettings } of builds) {
    expect(buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe('mx.huacal.app');
    expect(String(buildSettings.IPHONEOS_DEPLOYMENT_TARGET)).toBe(needed);
  }
  expect(read('ios/Podfile')).toContain(`platform :ios, '${needed}'`);
});

test("the scene manifest, which the iOS 27 SDK requires, names Expo's scene delegate", () => {
  const [, className] = /@objc\((\w+)\)\s+open class ExpoAppSceneDelegate/.exec(
    read('node_modules/expo/ios/AppDelegates/ExpoAppSceneDelegate.swift'),
  );
  expect(info.UIApplicationSceneManifest.UISceneConfigurations).toMatchObject({
    UIWindowSceneSessionRoleApplication: [{ UISceneDelegateClassName: className }],
  });
});

test('AppDelegate provides the registered module name and leaves the start to the scene delegate', () => {
  const appDelegate = read('ios/Huacal/AppDelegate.swift');
  const { name } = JSON.parse(read('app.json'));
  expect(appDelegate).toContain('AppDelegate: ExpoAppDelegate, ExpoReactNativeFactoryProvider');
  expect(appDelegate).toContain(`reactNativeFactoryModuleName = "${name}"`);
  expect(appDelegate).not.toContain('startReactNative');
});

test('the icon is what the App Store asks for', async () => {
  const icon = await sharp('ios/Huacal/Images.xcassets/AppIcon.appiconset/icon.png').metadata();
  expect(icon).toMatchObject({ width: 1024, height: 1024, hasAlpha: false });
});

test("the build phase copies the town's tiles, and stops a release that has none", () => {
  const folder = scratchFolder();
  const town = join(folder, 'town');
  mkdirSync(join(town, 'tiles/12/947'), { recursive: true });
  mkdirSync(join(folder, 'Huacal.app'));
  writeFileSync(join(town, 'tiles/12/947/1850.png'), 'tile');
  const phase = all('PBXShellScriptBuildPhase').find(({ name }) => name.includes('map tiles'));
  const build = settings =>
    spawnSync('sh', ['-c', JSON.parse(phase.shellScript)], {
      encoding: 'utf8',
      env: {
        PATH: process.env.PATH,
        SRCROOT: resolve('ios'),
        TARGET_BUILD_DIR: folder,
        UNLOCALIZED_RESOURCES_FOLDER_PATH: 'Huacal.app',
        ...settings,
      },
    });

  expect(build({ CONFIGURATION: 'Debug' }).status).toBe(0);
  expect(build({ CONFIGURATION: 'Release' })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('TOWN_DIR'),
  });
  expect(build({ CONFIGURATION: 'Release', TOWN_DIR: folder }).status).toBe(1);
  expect(build({ CONFIGURATION: 'Release', TOWN_DIR: town }).status).toBe(0);
  expect(read(join(folder, 'Huacal.app/tiles/12/947/1850.png'))).toBe('tile');
});

test("the resizer's patch fits the installed version, and removes what iOS no longer has", () => {
  const folder = scratchFolder();
  const resizer = 'node_modules/@bam.tech/react-native-image-resizer';
  for (const path of [
    resizer,
    'patches/@bam.tech+react-native-image-resizer+3.0.11+001+build.patch',
    'package.json',
  ]) {
    cpSync(path, join(folder, path), { recursive: true });
  }
  const patcher = resolve('node_modules/patch-package/index.js');
  expect(
    spawnSync('node', [patcher, '--error-on-fail', '--error-on-warn'], { cwd: folder }).status,
  ).toBe(0);
  for (const file of ['react-native-image-resizer.podspec', 'ios/ImageResizer.mm']) {
    expect(read(join(folder, resizer, file))).not.toMatch(/RCT-Folly|AssetsLibrary/);
  }
});

test.each([
  ['CURRENT_PROJECT_VERSION', /versionCode (\d+)/],
  ['MARKETING_VERSION', /versionName "(.+)"/],
])('%s is the same as on Android', (setting, gradlePattern) => {
  const [, expected] = gradlePattern.exec(read('android/app/build.gradle'));
  const values = all('XCBuildConfiguration').flatMap(
    ({ buildSettings }) => buildSettings[setting] ?? [],
  );

  expect(values.map(String)).toEqual([expected, expected]);
});
