const OURS = '^(App\\.tsx|index\\.js|(src|platform|contract|town|server|dev|test|bench)/)';

const mayImportOnly = (name, from, allowed) => ({
  name,
  severity: 'error',
  from: { path: from },
  to: { path: OURS, pathNot: allowed },
});

// These need a phone, so the app reaches them through a port.
const PHONE_ONLY = [
  '@bam.tech/',
  '@maplibre/',
  '@notifee/',
  '@react-native-community/',
  'expo-(crypto|document-picker|file-system|localization)/',
  'react-native-(geolocation-service|haptic-feedback|image-picker|incall-manager|keychain)/',
  'react-native-(linear-gradient|maps|permissions|share|webrtc)/',
  'socket.io-client/',
];

module.exports = {
  forbidden: [
    { name: 'no-circles', severity: 'error', from: {}, to: { circular: true } },
    mayImportOnly('contract-stands-alone', '^contract/', '^contract/'),
    mayImportOnly('town-knows-no-orders', '^town/', '^(town|contract)/'),
    mayImportOnly('server-knows-no-app', '^server/', '^(server|town|contract)/'),
    mayImportOnly('app-knows-only-the-contract', '^(src/|App\\.tsx)', '^(src|contract)/'),
    mayImportOnly('platform-knows-only-the-ports', '^platform/', '^(platform|src/ports|contract)/'),
    mayImportOnly('release-entry-has-no-stand-in', '^index\\.js', '^(App\\.tsx|platform/)'),
    mayImportOnly(
      'dev-needs-no-test',
      '^dev/',
      '^(App\\.tsx|(src|platform|contract|town|server|dev)/)',
    ),
    {
      name: 'app-runs-in-a-browser',
      severity: 'error',
      from: { path: '^(src/|App\\.tsx)' },
      to: { path: PHONE_ONLY.map(library => `node_modules/${library}`) },
    },
    {
      name: 'views-do-not-call-the-api',
      severity: 'error',
      from: { path: '^src/(screens|components)/' },
      to: { path: ['^src/services/core/api\\.ts', 'node_modules/axios/'] },
    },
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
      extensions: ['.ts', '.tsx', '.js', '.android.tsx', '.android.ts'],
    },
  },
};
