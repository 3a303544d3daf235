const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const DEV_IMPORTS = { regex: '(^|/)dev/', message: 'Production code must not import from dev/.' };
const DEVICE_IMPORTS = {
  regex: '/services/device/',
  message: 'Only entry points import device services; call useServices() instead.',
};

/** Forbids the files of `target` to import from `sources`. Every layer may read the contract. */
function restrictImports(target, sources) {
  return sources.map((source) => ({
    target,
    from: source,
    except: source === 'src/api' ? ['contract.json'] : [],
    message: 'Imports run one way: app, components, hooks, api, store, utils.',
  }));
}

const LAYER_ZONES = [
  ...restrictImports('src', ['app']),
  ...restrictImports('src/components', ['src/api']),
  ...restrictImports('src/hooks', ['src/components']),
  ...restrictImports('src/api', ['src/components', 'src/hooks']),
  ...restrictImports('src/store', ['src/components', 'src/hooks', 'src/api']),
  ...restrictImports('src/utils', [
    'src/components',
    'src/hooks',
    'src/api',
    'src/store',
    'src/services',
  ]),
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/dist-*/', '**/.expo/', 'playwright-report/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'no-var': 'error',
      'prefer-const': 'error',
      // Apostrophes in the app's sentences are plain text in React Native.
      'react/no-unescaped-entities': 'off',
      // These flag the documented default imports of axios, pino and similar packages.
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['app/**', 'src/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, DEVICE_IMPORTS] }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
    },
  },
  {
    files: ['index.js', 'server/src/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  {
    files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', '**/*.config.js'],
    languageOptions: { globals: globals.node },
    // These rules assume React and Metro. Playwright's fixtures call a function named `use`.
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: ['server/**'],
    languageOptions: { ecmaVersion: 'latest' },
    // The plugin's resolver does not read the `exports` field of ESM-only packages.
    rules: { 'import/no-unresolved': ['error', { ignore: ['^[^.]'] }] },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
]);
