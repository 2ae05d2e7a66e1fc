const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const SOURCE = './apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** Each directory of the app may import only from the directories before it. */
const LAYERS = [
  ['api/generated', 'theme'],
  ['domain'],
  ['services'],
  ['store'],
  ['components', 'hooks'],
  ['screens'],
];

const layerZones = LAYERS.slice(0, -1).map((directories, index) => ({
  target: directories.map((directory) => `${SOURCE}/${directory}`),
  from: LAYERS.slice(index + 1)
    .flat()
    .map((directory) => `${SOURCE}/${directory}`),
  message: 'Imports run screens → components and hooks → store → services → domain.',
}));

const otherZones = [
  {
    target: [SOURCE, './apps/mobile/index.ts'],
    from: ['./apps/mobile/dev', './apps/mobile/testing'],
    message: 'Production code receives stand-ins through <App services>.',
  },
  {
    target: ['store', 'components', 'hooks', 'screens'].map((name) => `${SOURCE}/${name}`),
    from: `${SOURCE}/services/device`,
    message: 'Use the service interface; only an entry point creates device services.',
  },
];

const iconIndexImport = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME: the index bundles every icon.',
};

module.exports = defineConfig([
  {
    ignores: [
      '**/{dist,.expo,.venv,test-results}/',
      'apps/mobile/{,dev/}{ios,android}/',
      'apps/mobile/src/api/generated/',
    ],
  },
  expoConfig,
  {
    rules: {
      // The compiler already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin'], ['external'], ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: [`${SOURCE}/**`.slice(2), 'apps/mobile/index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...layerZones, ...otherZones] }],
      '@typescript-eslint/no-restricted-imports': ['error', { paths: [iconIndexImport] }],
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['apps/mobile/src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react*', '@reduxjs/*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    // The compiler does not check these files.
    files: ['**/*.spec.ts'],
    rules: { 'no-undef': 'error' },
  },
  {
    files: ['e2e/*.spec.ts'],
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'reload', message: 'Use restartApp, which waits for the pending writes.' },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
