// A layer imports only the layers after it.
const LAYERS = [
  ['./src/Navigations'],
  ['./src/Screens'],
  ['./src/Components'],
  ['./src/Hooks'],
  ['./src/Redux'],
  ['./src/context'],
  ['./src/Api'],
  ['./src/Domain'],
  ['./src/Utils', './src/Constants', './src/theme', './src/assets'],
];

const DEVICE_LIBRARIES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  'react-native-biometrics',
  'react-native-blob-util',
  'react-native-capture-protection',
  'react-native-sensitive-info',
];

const HERMES_MESSAGE = 'Hermes does not implement this on both platforms.';
const LODASH_INDEX = {
  name: 'lodash-es',
  message: 'Import lodash-es/<function>: the index adds 226 KB of bytecode.',
};
const TEST_FILES = ['**/__tests__/**', 'test/**'];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const adapterZone = {
  target: ['./App.js', ...LAYERS.flat().filter(path => path !== './src/Api')],
  from: './src/Api',
  message: 'Only index.js imports real adapters.',
};
const developmentZone = {
  target: ['./src', './App.js', './index.js'],
  from: ['./dev', './test', './bench', './e2e'],
};

module.exports = {
  root: true,
  extends: ['eslint:recommended', '@react-native'],
  plugins: ['import'],
  env: { es2022: true },
  globals: { performance: 'readonly' },
  ignorePatterns: ['build/', 'vendor/', 'ios/', 'android/'],
  rules: {
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
  },
  overrides: [
    {
      files: ['src/**', 'App.js', 'index.js'],
      excludedFiles: TEST_FILES,
      rules: {
        'no-console': 'error',
        'import/no-restricted-paths': [
          'error',
          { zones: [...layerZones, adapterZone, developmentZone] },
        ],
        'no-restricted-imports': ['error', LODASH_INDEX, ...DEVICE_LIBRARIES],
        'no-restricted-globals': [
          'error',
          ...['structuredClone', 'TextDecoder', 'URL', 'crypto'].map(name => ({
            name,
            message: HERMES_MESSAGE,
          })),
        ],
        'no-restricted-properties': [
          'error',
          ...[
            { property: 'toSorted' },
            { property: 'formatToParts' },
            { object: 'Object', property: 'groupBy' },
            { object: 'Intl', property: 'RelativeTimeFormat' },
            { object: 'Intl', property: 'PluralRules' },
            { object: 'Intl', property: 'supportedValuesOf' },
          ].map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
        ],
      },
    },
    {
      files: ['src/Api/**'],
      rules: { 'no-restricted-imports': ['error', LODASH_INDEX] },
    },
    { files: TEST_FILES, env: { jest: true, node: true } },
    { files: ['dev/**', 'e2e/**', 'bench/**'], env: { browser: true } },
    {
      files: [
        '*.config.js',
        'dev/server/**',
        'scripts/**',
        'e2e/**',
        'bench/**',
      ],
      env: { node: true },
    },
  ],
};
