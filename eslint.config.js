const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const SHARED_DIRECTORIES = ['components', 'constants', 'hooks', 'services', 'store', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** Forbids `files` to import from the top-level `directories`, by alias or by relative path. */
function restrictImports(files, directories, relativeDirectories = ['dev', 'e2e', 'bench']) {
  const regex = `^(@/(${directories.join('|')})|(\\.{1,2}/)+(${relativeDirectories.join('|')}))(/|$)`;
  const message = 'Imports point one way: app -> modules -> shared directories -> contract.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

const TOOLING = ['dev', 'e2e', 'bench'];
const SERVER = ['functions', 'operator'];
const PHONE = ['app', 'modules', ...SHARED_DIRECTORIES];

module.exports = defineConfig([
  { ignores: ['**/dist', '**/.expo', 'functions/lib', 'dev/.build', '**/expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc checks these, in a fraction of the time.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [
            { pattern: '@/**', group: 'internal' },
            { pattern: '@ekimae/**', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  restrictImports(['index.tsx', 'app/**'], [...TOOLING, ...SERVER]),
  restrictImports(['modules/**'], ['app', ...TOOLING, ...SERVER], ['app', ...TOOLING]),
  restrictImports(
    SHARED_DIRECTORIES.map((directory) => `${directory}/**`),
    ['app', 'modules', ...TOOLING, ...SERVER],
    ['app', 'modules', ...TOOLING],
  ),
  restrictImports(['functions/**', 'operator/**'], [...PHONE, ...TOOLING]),
  restrictImports(['contract/**'], [...PHONE, ...TOOLING, ...SERVER]),
]);
