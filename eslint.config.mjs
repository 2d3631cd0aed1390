import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const APP_FILES = ['index.ts', 'app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'];
const SOURCE_FILES = [...APP_FILES, 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts', 'server/src/**/*.ts'];

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/generated/', '**/.expo/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      // The compiler and the test runners already verify imports.
      'import/default': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: SOURCE_FILES,
    languageOptions: {
      parser: typescriptEslint.parser,
      parserOptions: { project: ['tsconfig.json', 'server/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: APP_FILES,
    rules: restrictImports(
      {
        regex: '^(@/|(\\.\\.?/)+)(dev|test|e2e|bench)/',
        message: 'Shipped code must not import development code.',
      },
      {
        regex: '^(@/|(\\.\\.?/)+)server/(?!src/rules/)',
        message: 'The app may import only server/src/rules/.',
      },
    ),
  },
  {
    files: ['server/src/rules/**'],
    rules: restrictImports({
      regex: '^(?!dayjs$|\\./)',
      message: 'Rules may import only dayjs and other rules.',
    }),
  },
  {
    files: ['e2e/**/fixtures.ts'],
    // Playwright requires a destructuring pattern as a fixture's first parameter.
    rules: { 'no-empty-pattern': 'off' },
  },
);
