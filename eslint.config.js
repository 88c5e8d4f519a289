import { defineConfig, globalIgnores } from 'eslint/config';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';
import { phoneRuntimeRules } from './dev/lint/phoneRuntimeRules.js';

// A layer imports only from the layers after it.
const LAYERS = [
  'navigation',
  'data',
  'screens',
  'hooks',
  'context',
  'services',
  'components',
  'styles',
  'core',
  'helpers',
];
const layerZones = LAYERS.slice(1).map((layer, above) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, above + 1).map((name) => `./src/${name}`),
}));

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', 'android/', 'ios/', 'test-results/', 'playwright-report/']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            {
              target: ['./src', './server', './rules', './App.js', './index.js'],
              from: ['./dev', './test', './bench'],
            },
            { target: ['./src', './rules'], from: './server' },
            { target: ['./server', './rules'], from: './src' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**', 'rules/**', 'App.js', 'index.js', 'i18n.js'],
    rules: {
      'no-console': 'error',
      ...phoneRuntimeRules,
    },
  },
  {
    files: ['server/**', 'dev/**', 'test/**', 'bench/**', 'plugins/**', '*.config.{js,cjs}'],
    languageOptions: { globals: globals.node },
  },
  // fast-check's docs call everything through its default export.
  { files: ['test/**'], rules: { 'import/no-named-as-default-member': 'off' } },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
  // Playwright names its fixtures' callback `use`, which is no React hook.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
