module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'test-results/'],
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.ts', '*.mts', '*.tsx'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    {
      // A stray log on a phone can hold a person's data.
      files: ['src/**', 'platform/**'],
      rules: { 'no-console': 'error' },
    },
    {
      // A string outside <Text> renders in a browser, and is an error on a phone.
      files: ['App.tsx', 'src/**/*.tsx', 'platform/**/*.tsx'],
      rules: { 'react-native/no-raw-text': ['error', { skip: ['AppText'] }] },
    },
  ],
};
