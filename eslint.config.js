import expoConfig from 'eslint-config-expo/flat.js';
import prettierConfig from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescriptConfigs } from 'typescript-eslint';

const testFiles = ['**/*.test.{ts,tsx}', 'test/**'];

/** Forbids the source files of `workspace` to import from any of `forbiddenDirectories`. */
function restrictImports(workspace, forbiddenDirectories) {
  const regex = `^(@hearthcut/|(\\.\\./)+)(${forbiddenDirectories.join('|')})(/|$)`;
  const message = `${workspace}/ must not import from: ${forbiddenDirectories.join(', ')}.`;
  return {
    files: [`${workspace}/**`],
    ignores: testFiles,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ regex, message }] }] },
  };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', '**/*-env.d.ts', 'test-results/']),
  expoConfig,
  {
    // The compiler and the test runners resolve imports; these rules would parse node_modules again.
    rules: {
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['server/src/**/*.ts'],
    ignores: testFiles,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  // Playwright fixtures receive a callback named `use`, which is not React's hook.
  { files: ['test/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
  restrictImports('core', ['server', 'mobile', 'dev', 'test', 'bench']),
  restrictImports('server', ['mobile', 'dev', 'test', 'bench']),
  restrictImports('mobile', ['server', 'dev', 'test', 'bench']),
  prettierConfig,
);
