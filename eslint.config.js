const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const { createNodeResolver, importX } = require('eslint-plugin-import-x');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];
const LOGIC_DIRECTORIES = [
  'auth',
  'classPrograms',
  'data',
  'geometry',
  'gpx',
  'liveShare',
  'realtime',
  'recording',
  'reminders',
  'sync',
  'treatCaches',
  'watch',
].map(name => `./src/${name}`);

const IMPORT_ZONES = [
  { target: ['./src', './index.js'], from: './dev', message: 'The app must work without dev/.' },
  {
    target: ['./src/!(platform)/**', './src/*.{js,jsx}'],
    from: './src/platform',
    message: 'Only index.js imports the adapters. Use the injected services.',
  },
  { target: [...LOGIC_DIRECTORIES, './src/components', './src/hooks'], from: './src/screens' },
  { target: LOGIC_DIRECTORIES, from: './src/components' },
];

module.exports = [
  { ignores: ['android', 'ios', 'server', 'build', 'test-results', 'src/data/schema.d.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{js,jsx,mjs}'],
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.js', '.jsx'],
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [createNodeResolver({ extensions: ['.js', '.jsx', '.json'] })],
    },
    rules: {
      'import-x/named': 'error',
      'no-undef': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'react/jsx-no-leaked-render': ['error', { validStrategies: ['ternary', 'coerce'] }],
      'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    },
  },
  {
    files: ['src/**/*.{js,jsx}', 'index.js'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: [
              'accessibilityLabel',
              'aria-label',
              'label',
              'message',
              'placeholder',
              'title',
            ],
          },
        },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-console': ['error', { allow: ['warn', 'error'] }],
    },
  },
  {
    files: ['src/**/*.{js,jsx}'],
    ignores: ['src/theme/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Use a colour from src/theme.',
        },
      ],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['benchmarks/**', 'dev/**', 'e2e/**', 'scripts/**', '*.config.js'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
];
