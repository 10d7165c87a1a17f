const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** A layer imports only from itself and from the layers after it. */
const LAYERS = [
  ['src/app'],
  ['src/components'],
  ['src/stores'],
  ['src/alerts', 'src/cache', 'src/pairing', 'src/queries', 'src/sync'],
  ['src/domain', 'src/lib', 'src/services', 'src/theme'],
  ['contract'],
];
const [, , , WORKFLOWS] = LAYERS;
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const importZones = [
  ...LAYERS.slice(1).map((target, index) => ({ target, from: LAYERS.slice(0, index + 1).flat() })),
  {
    target: LAYERS.flat().filter((directory) => directory !== 'src/services'),
    from: ['src/services/firebase', 'src/services/native'],
    message: 'Only an entry point imports a service implementation.',
  },
  {
    target: ['contract', 'functions', 'index.ts', 'scripts', 'src'],
    from: ['bench', 'dev', 'test'],
    message: 'The product must work with bench/, dev/ and test/ deleted.',
  },
  { target: ['contract', 'src'], from: 'functions' },
  { target: 'functions', from: 'src' },
];

const hermesRestrictions = [
  'MemberExpression[property.name=/^(toSorted|formatToParts|localeCompare)$/]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Intl"][property.name=/^(RelativeTimeFormat|PluralRules|Segmenter)$/]',
  'Property[key.name=/^(notation|signDisplay)$/]',
  'MemberExpression[property.name="throwIfAborted"]',
].map((selector) => ({ selector, message: 'This API is absent or slow on a phone.' }));

const colorRestriction = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Use a color token from src/theme.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/android', '**/ios', 'functions/lib', 'expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      // These two report the documented default imports of big.js, moment and papaparse.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**', 'contract/**'],
    ignores: TESTS,
    rules: { 'no-restricted-syntax': ['error', ...hermesRestrictions, colorRestriction] },
  },
  {
    files: ['src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...hermesRestrictions] },
  },
  {
    files: [...WORKFLOWS, 'src/domain', 'contract'].map((directory) => `${directory}/**`),
    rules: { 'no-restricted-imports': ['error', 'react', 'react-native', 'zustand'] },
  },
]);
