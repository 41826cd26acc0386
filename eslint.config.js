const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**'];
const UI_PACKAGES = ['react', 'react-native', 'react-native-*', 'expo', 'expo-*'];

/** For each top-level directory, the directories that it must not import. */
const FORBIDDEN_IMPORTS = {
  app: ['page-scripts', 'services/native'],
  components: ['app', 'page-scripts', 'services/native'],
  hooks: ['app', 'components', 'page-scripts', 'services/native'],
  store: ['app', 'components', 'hooks', 'page-scripts', 'services'],
  lib: ['app', 'components', 'hooks', 'store', 'page-scripts', 'services'],
  constants: ['app', 'components', 'hooks', 'store', 'lib', 'page-scripts', 'services'],
  services: ['app', 'components', 'hooks', 'store', 'page-scripts'],
  'page-scripts': ['app', 'components', 'hooks', 'store', 'services'],
};
const PLAIN_TYPESCRIPT_DIRECTORIES = ['store', 'lib', 'constants', 'page-scripts'];

function createImportRule([directory, forbiddenDirectories]) {
  const patterns = [
    {
      group: [...forbiddenDirectories, 'dev'].map((name) => `@/${name}/*`),
      message: 'Imports point one way; see docs/architecture.md.',
    },
    { group: ['../*'], message: 'Use the @/ alias, so that the import direction is checked.' },
  ];
  if (PLAIN_TYPESCRIPT_DIRECTORIES.includes(directory)) {
    patterns.push({ group: UI_PACKAGES, message: `${directory}/ must run without React or Expo.` });
  }
  return {
    files: [`${directory}/**`],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const APIS_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

module.exports = defineConfig([
  globalIgnores(['generated', 'dist', 'ios', 'android', '**/.expo', 'bench/.output']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'no-restricted-properties': [
        'error',
        ...APIS_MISSING_FROM_HERMES.map((api) => ({ ...api, message: 'Hermes lacks this API.' })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes lacks the regex v flag.' },
      ],
    },
  },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  ...Object.entries(FORBIDDEN_IMPORTS).map(createImportRule),
]);
