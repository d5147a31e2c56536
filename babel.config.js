module.exports = {
  // React Native's own preset cannot read zod's `export * as`. This one also compiles worklets.
  presets: ['babel-preset-expo'],
  plugins: [
    [
      'module:react-native-dotenv',
      { allowlist: ['API_URL', 'PUSH_URL'], allowUndefined: false, quiet: true },
    ],
  ],
};
