const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** The app's layers, lowest first. A layer may import only from itself and those before it. */
const LAYERS = [
  'lib',
  'tank',
  'csv',
  'theme',
  'platform',
  'api',
  'storage',
  'store',
  'components',
  'features',
  'app',
];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((higher) => `./src/${higher}`),
}));

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', 'coverage/', 'android/', 'ios/'] },
  expo,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: './src/components', from: ['./src/store', './src/storage', './src/api'] },
            { target: './src', from: ['./server', './scripts', './tests'] },
            { target: './server', from: ['./src', './tests'] },
            { target: './contract', from: ['./src', './server'] },
          ],
        },
      ],
    },
  },
  {
    files: ['src/{tank,csv,lib}/**', 'contract/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: ['react', 'react-*', '@react-*', 'expo', 'expo-*', '@expo*', 'node:*', 'axios'],
        },
      ],
    },
  },
  {
    files: ['src/{tank,csv}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "CallExpression[callee.property.name='now'], CallExpression[callee.name='currentMoment'], NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Pure rules take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['src/{app,components,features,platform}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from src/theme.',
        },
      ],
    },
  },
  {
    files: ['*.js', '{bin,scripts,plugins,bench,tests}/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // Metro inlines variables only in what it bundles.
    rules: { 'expo/no-env-var-destructuring': 'off' },
  },
]);
