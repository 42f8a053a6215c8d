import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';

const WORKSPACE_NAMES = ['app', 'benchmarks', 'content', 'dev', 'domain', 'e2e', 'server'];
const TEST_FILES = ['**/*.test.js', '**/tests/**'];
const REACT_NATIVE_FILES = ['app/**/*.js', 'dev/**/*.js'];
const HERMES_FILES = ['app/index.js', 'app/{src,modules}/**/*.js', 'dev/**/*.js', 'domain/**/*.js'];

const IMPORT_ORDER = {
  groups: ['builtin', ['external', 'internal'], ['parent', 'sibling', 'index']],
  pathGroups: [{ pattern: './**', group: 'sibling', position: 'after' }],
  distinctGroup: false,
  'newlines-between': 'always',
  alphabetize: { order: 'asc', caseInsensitive: true },
  named: true,
};

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const PROPERTIES_MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'isSubsetOf' },
  { property: 'isSupersetOf' },
  { property: 'isDisjointFrom' },
  { property: 'union' },
  { property: 'intersection' },
  { property: 'symmetricDifference' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

/** Returns an import pattern that matches every other workspace, by package name or by path. */
function forbidWorkspacesExcept(...allowedNames) {
  const workspaceNames = WORKSPACE_NAMES.filter((name) => !allowedNames.includes(name));
  return {
    regex: `^(@leeway/|(\\.\\./)+)(${workspaceNames.join('|')})(/|$)`,
    message: 'This import runs against the directions in docs/architecture.md.',
  };
}

const OVERSIZED_IMPORTS = {
  regex: '^(lucide-react-native|date-fns|date-fns-tz|@expo-google-fonts/nunito|zod)$',
  message:
    'This entry point inflates the phone bundle. Import a subpath, or keep it on the server.',
};
const IO_IMPORTS = {
  regex: '^(node:|react|expo)',
  message: 'domain/ does no I/O and runs on both Hermes and Node.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig([
  globalIgnores(['.output/', '**/.expo/', '{app,dev}/{android,ios}/']),
  js.configs.recommended,
  {
    languageOptions: { ecmaVersion: 'latest', globals: globals.node },
    plugins: importPlugin.flatConfigs.recommended.plugins,
    rules: {
      eqeqeq: 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/order': ['error', IMPORT_ORDER],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  { files: REACT_NATIVE_FILES, ignores: ['dev/server/**'], extends: [expoConfig] },
  { files: ['app/**/*.test.js', 'app/tests/**'], languageOptions: { globals: globals.jest } },
  {
    files: HERMES_FILES,
    ignores: ['dev/server/**', ...TEST_FILES],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'Iterator'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(['app/**/*.js'], [forbidWorkspacesExcept('app', 'domain'), OVERSIZED_IMPORTS]),
  restrictImports(
    ['domain/**/*.js'],
    [forbidWorkspacesExcept('domain'), OVERSIZED_IMPORTS, IO_IMPORTS],
  ),
  restrictImports(['server/**/*.js'], [forbidWorkspacesExcept('domain', 'server')]),
  restrictImports(['content/**/*.js'], [forbidWorkspacesExcept('content', 'domain', 'server')]),
  restrictImports(
    ['dev/**/*.js'],
    [forbidWorkspacesExcept('app', 'content', 'dev', 'domain', 'server')],
  ),
]);
