const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// Ordered from the lowest layer to the highest. A layer never imports from a later one.
const LAYERS = [
  ['domain'],
  ['database', 'constants', 'i18n', 'utils'],
  ['store'],
  ['components', 'hooks', 'context'],
  ['features'],
  ['navigation'],
].map((directories) => directories.map((directory) => `./src/${directory}`));

const layerZones = LAYERS.map((target, index) => ({
  target,
  from: [...LAYERS.slice(index + 1).flat(), './src/platform'],
}));

const barrelImports = ['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map(
  (name) => ({ name, message: 'Import a single module; the barrel adds megabytes to the bundle.' }),
);

module.exports = defineConfig([
  { ignores: ['ios/', 'android/', 'build/', '.build/', '**/.expo/'] },
  expoConfig,
  {
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.js'], from: ['./dev', './test'] }] },
      ],
      'import/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
      'no-restricted-imports': ['error', { paths: barrelImports }],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: barrelImports, patterns: ['react*', 'expo*', '@reduxjs/*'] },
      ],
    },
  },
  {
    files: ['test/**', 'benchmark/**', 'plugins/**', 'scripts/**', '**/*.config.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
