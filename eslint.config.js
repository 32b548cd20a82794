const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Layers of src/, highest first. A layer may import only the layers after it. */
const LAYERS = [
  'App.tsx',
  'navigation',
  'screens',
  'widget',
  'components',
  'hooks',
  'store',
  'services',
  'db',
  'api',
  'crypto',
  'device',
  'theme',
  'i18n',
  'ports',
  'model',
].map((layer) => `./src/${layer}`);

const ENTRY_ONLY_LAYERS = ['./src/device', './src/widget'];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1) })),
  ...ENTRY_ONLY_LAYERS.map((from) => ({ target: LAYERS.filter((layer) => layer !== from), from })),
  { target: './src', from: ['./dev', './test', './functions'] },
];

const message = 'Hermes does not implement this.';

const hermesRules = {
  'no-restricted-globals': ['error', { name: 'crypto', message }, { name: 'Iterator', message }],
  'no-restricted-properties': [
    'error',
    ...[
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'ListFormat',
      'DisplayNames',
      'Locale',
    ].map((property) => ({ object: 'Intl', property, message })),
    { object: 'Object', property: 'groupBy', message },
    { object: 'Map', property: 'groupBy', message },
    { object: 'Uint8Array', property: 'fromBase64', message },
    { property: 'toSorted', message },
  ],
  'no-restricted-syntax': ['error', { selector: 'Literal[regex.flags=/v/]', message }],
};

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '.cache/', 'test-results/', 'android/', 'ios/'] },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // TypeScript checks the same things, without parsing every dependency again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['src/**', 'index.ts'], rules: hermesRules },
  {
    // Metro does not tree-shake, so these packages are imported one module at a time.
    files: ['src/**'],
    rules: { 'no-restricted-imports': ['error', 'date-fns', 'lucide-react-native'] },
  },
  {
    files: ['{src,dev,functions,modules}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
