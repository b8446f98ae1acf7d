import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import globals from 'globals';
import hermesLacks from './app/testing/hermesLacks.json' with { type: 'json' };

const forbidImports = (files, regex, message) => ({
  files,
  ignores: ['**/__tests__/**'],
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
});

const message = 'Phones run this file on Hermes, which cannot be relied on to have it.';
const { globalThis: missingGlobals, ...missingMembers } = hermesLacks;
const BROWSER_AND_NODE = ['document', 'localStorage', 'sessionStorage', 'location', 'navigator', 'window', 'Buffer'];

const onlyWhatHermesHas = {
  files: ['app/**', 'rules/**'],
  ignores: ['**/*.web.js', '**/__tests__/**', 'app/testing/**'],
  rules: {
    'no-restricted-globals': ['error', ...[...missingGlobals, ...BROWSER_AND_NODE].map((name) => ({ name, message }))],
    'no-restricted-properties': [
      'error',
      ...Object.entries(missingMembers).flatMap(([object, names]) =>
        names.map((property) => ({ ...(!object.endsWith('.prototype') && { object }), property, message })),
      ),
    ],
  },
};

export default [
  { ignores: ['**/dist/', '**/.expo/', 'app/ios/', 'app/android/', 'data/', 'test-results/'] },
  ...expo,
  prettier,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      'no-console': ['error', { allow: ['warn', 'error'] }],
      'no-empty': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      // These parse every imported package, and cannot follow package exports or platform files. The bundlers check it.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['server/**', 'scripts/**', 'bench/**', 'e2e/**', '*.js'], languageOptions: { globals: globals.node } },
  { files: ['server/cli.js', 'server/commands/**', 'scripts/**', 'bench/**'], rules: { 'no-console': 'off' } },
  {
    files: ['app/**/__tests__/**', 'app/testing/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  onlyWhatHermesHas,
  forbidImports(['rules/**'], '^\\.\\./|^node:', 'rules/ is pure and imports nothing else of ours.'),
  forbidImports(['server/platform/**'], '^\\.\\./(?!\\.\\./rules/)', 'platform/ imports no feature.'),
  forbidImports(['server/platform/*/**'], '^\\.\\./\\.\\./(?!\\.\\./rules/)', 'platform/ imports no feature.'),
  forbidImports(['app/**', 'console/**'], '^(\\.\\./)+server/', 'Clients share only rules/ with the server.'),
  forbidImports(
    ['app/views/**', 'app/components/**'],
    '^(axios|socket\\.io-client|expo-location|expo-secure-store|expo-screen-capture|@notifee/.*|(\\.\\./)+server/.*)$',
    'Only services/ touches the outside.',
  ),
];
