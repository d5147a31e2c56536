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

// The folders of server/src. Each imports only from the rows below its own, so no cycle can form.
const SERVER_LAYERS = [
  // Entries
  ['deployment', 'operator', 'web'],
  // Workflows
  ['accounts'],
  ['staff'],
  ['calls', 'chat', 'checkout', 'settlement'],
  ['fulfillment'],
  // Rules over records
  ['cash', 'dispatch', 'payments', 'returns'],
  // Records
  ['catalog', 'ledger', 'problems'],
  ['orders'],
  ['drivers', 'stores'],
  ['general', 'users'],
  ['notifications'],
  // Base
  ['settings'],
  ['core'],
  ['gateways'],
];

const matchServerFolders = folders => `^server/src/(${folders.join('|')})/`;

const serverLayerRules = SERVER_LAYERS.map((folders, index) => ({
  name: 'server-imports-only-lower-layers',
  severity: 'error',
  from: { path: matchServerFolders(folders) },
  to: {
    path: '^server/src/',
    // `$1` is the importing folder.
    pathNot: matchServerFolders(['$1', ...SERVER_LAYERS.slice(index + 1).flat()]),
  },
}));

module.exports = {
  forbidden: [
    { name: 'no-circles', severity: 'error', from: {}, to: { circular: true } },
    mayImportOnly('contract-stands-alone', '^contract/', '^contract/'),
    mayImportOnly('town-knows-no-orders', '^town/', '^(town|contract)/'),
    mayImportOnly('server-knows-no-app', '^server/', '^(server|town|contract)/'),
    ...serverLayerRules,
    {
      name: 'server-folder-needs-a-layer',
      severity: 'error',
      from: {},
      to: { path: '^server/src/[^/]+/', pathNot: matchServerFolders(SERVER_LAYERS.flat()) },
    },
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
