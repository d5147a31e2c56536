// The files of server/src that may open a transaction. All others take `tx` from their caller.
const SERVER_ENTRY_POINTS = [
  '{core,web}/**',
  'operator/{actions,audit}.ts',
  '**/{index,*Handler,*Job,*Jobs}.ts',
  // Handlers that call a gateway outside their transaction.
  'checkout/place.ts',
  'payments/cards.ts',
  'users/codes.ts',
  // Jobs.
  'fulfillment/deadlines.ts',
  'notifications/fallback.ts',
  'payments/{payments,refunds}.ts',
];

const NO_SECOND_CONNECTION = {
  selector: [0, 1]
    .map(index => `:function[params.${index}.name=/^(tx|orderTx)$/] Identifier[name='db']`)
    .join(),
  message: 'Use `tx`: `db` takes a second connection, outside the transaction.',
};

const NO_TRANSACTION = {
  selector:
    "CallExpression[callee.property.name='transaction'], CallExpression[callee.name='inTransaction']",
  message: 'Only an entry point (index.ts, *Handler.ts, *Job.ts) opens a transaction. Take `tx`.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  ignorePatterns: ['android/', 'ios/', 'test-results/', '!.dependency-cruiser.js'],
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
      files: ['server/src/**'],
      rules: { 'no-restricted-syntax': ['error', NO_SECOND_CONNECTION, NO_TRANSACTION] },
    },
    {
      files: SERVER_ENTRY_POINTS.map(pattern => `server/src/${pattern}`),
      rules: { 'no-restricted-syntax': ['error', NO_SECOND_CONNECTION] },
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
