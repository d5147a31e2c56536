import { compileReleaseBundle, PLATFORMS } from './releaseBundle';

const NEVER_SHIPPED =
  /^(dev|test|bench|server|town)\/|^node_modules\/(react-native-web|react-dom|leaflet)\//;
const OTHER_PLATFORM_ONLY = {
  android: /^node_modules\/(react-native-maps|@react-native-community\/blur)\//,
  ios: /^node_modules\/@maplibre\//,
};

function findErrors(modulePaths, platform) {
  const requiredPaths = [
    'App.tsx',
    'platform/push/ntfyChannel.ts',
    `platform/map/MapSurface.${platform}.tsx`,
  ];
  return [
    ...requiredPaths
      .filter(path => !modulePaths.includes(path))
      .map(path => `The ${platform} bundle is missing ${path}`),
    ...modulePaths
      .filter(path => NEVER_SHIPPED.test(path) || OTHER_PLATFORM_ONLY[platform].test(path))
      .map(path => `The ${platform} bundle must not contain ${path}`),
  ];
}

for (const platform of PLATFORMS) {
  const { bytecodeMegabytes, modulePaths } = compileReleaseBundle(platform);
  console.log(
    `${platform}: ${bytecodeMegabytes.toFixed(2)} MB of Hermes bytecode, from ${modulePaths.length} modules`,
  );
  for (const error of findErrors(modulePaths, platform)) {
    console.error(error);
    process.exitCode = 1;
  }
}
