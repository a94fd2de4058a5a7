const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const jestPlugin = require('eslint-plugin-jest');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// A directory may import from its own layer and from the layers after it.
const LAYERS = [
  ['router'],
  ['pages'],
  ['hooks', 'components'],
  ['store'],
  ['services'],
  ['types', 'utils', 'constants', 'styles'],
];
const getPaths = names => names.map(name => `./src/${name}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: getPaths(layer),
  from: getPaths(LAYERS.slice(0, index + 1).flat()),
}));

const message = 'This works in the browser preview, but Hermes or React Native lacks it.';
const unsupportedProperties = [
  ...['DisplayNames', 'ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    property => ({ object: 'Intl', property, message }),
  ),
  { object: 'crypto', property: 'randomUUID', message },
  { object: 'StyleSheet', property: 'absoluteFillObject', message },
  { property: 'toSorted', message },
  { property: 'throwIfAborted', message },
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'test-results', 'src/types/schema.ts']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.ts'], from: ['./dev', './test'] }] },
      ],
      'no-restricted-imports': [
        'error',
        { name: 'react-native', importNames: ['InteractionManager'], message },
      ],
      'no-restricted-properties': ['error', ...unsupportedProperties],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message },
        { selector: 'Property[key.name="notation"][value.value="compact"]', message },
      ],
    },
  },
  { files: TEST_FILES, ...jestPlugin.configs['flat/recommended'] },
]);
