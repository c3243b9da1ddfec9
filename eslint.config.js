const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');
const globals = require('globals');

const TEST_FILES = ['**/*.test.js'];

// Each layer of src/ lists the layers that it must not import.
const FORBIDDEN_LAYERS = {
  domain: [
    'services',
    'models',
    'components',
    'hooks',
    'screens',
    'navigation',
  ],
  services: ['models', 'components', 'hooks', 'screens', 'navigation'],
  models: ['services/device', 'components', 'hooks', 'screens', 'navigation'],
  components: ['services/device', 'screens', 'navigation'],
  screens: ['services/device', 'navigation'],
};

// These work in Chromium and Jest but are missing or wrong in Hermes.
const MISSING_ON_HERMES = {
  globals: [
    'crypto',
    'document',
    'FinalizationRegistry',
    'Intl',
    'Iterator',
    'localStorage',
    'structuredClone',
    'TextDecoder',
    'URL',
    'window',
  ],
  properties: [
    {property: 'toSorted'},
    {object: 'Object', property: 'groupBy'},
    {object: 'Map', property: 'groupBy'},
  ],
};

const DATE_FNS_INDEX = {
  name: 'date-fns',
  message:
    'Import one function, such as date-fns/format: Metro bundles a whole index.',
};

module.exports = [
  {
    ignores: [
      'android',
      'ios',
      '**/.venv',
      '.local',
      'test-results',
      '**/*.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: {import: importPlugin},
    settings: {'import/ignore': ['node_modules']},
    rules: {
      'import/named': 'error',
      // `observer(function Name() {})` repeats the name so that React can display it.
      'no-shadow': 'off',
      'no-undef': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', {ignoreExternal: true}],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {target: ['./src', './index.js'], from: './dev'},
            ...Object.entries(FORBIDDEN_LAYERS).map(([layer, forbidden]) => ({
              target: `./src/${layer}`,
              from: forbidden.map(name => `./src/${name}`),
            })),
          ],
        },
      ],
      'no-console': 'error',
      'no-restricted-imports': ['error', {paths: [DATE_FNS_INDEX]}],
      'no-restricted-globals': ['error', ...MISSING_ON_HERMES.globals],
      'no-restricted-properties': ['error', ...MISSING_ON_HERMES.properties],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[regex.flags=/v/]',
          message: 'Hermes does not support the regular expression flag v.',
        },
        {
          selector:
            'JSXElement[openingElement.name.name!="Text"] > JSXExpressionContainer > Literal[value=" "]',
          message: 'A string outside <Text> is an error on a phone.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/models/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [DATE_FNS_INDEX],
          patterns: ['react', 'react-native*', '@react-native*'],
        },
      ],
    },
  },
  {
    files: [
      '*.config.js',
      '**/*.mjs',
      'bench/**',
      'dev/**',
      'e2e/**',
      ...TEST_FILES,
    ],
    languageOptions: {globals: {...globals.node, ...globals.browser}},
  },
  {
    files: ['dev/testing/**', ...TEST_FILES],
    languageOptions: {globals: globals.jest},
  },
];
