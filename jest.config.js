const asSystem = system => ({
  preset: `jest-expo/${system}`,
  displayName: system,
  roots: ['<rootDir>/test/native'],
  setupFilesAfterEnv: ['<rootDir>/test/native/support/setup.ts'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@?expo|@notifee|@shopify/flash-list|clabe-validator|lucide-react-native|standard-navigation))',
  ],
});

module.exports = {
  projects: ['android', 'ios'].map(asSystem),
  maxWorkers: 2,
  // With this set, a single worker also runs in a child process, which Jest restarts and ends.
  workerIdleMemoryLimit: '2GB',
  testTimeout: 180_000,
};
