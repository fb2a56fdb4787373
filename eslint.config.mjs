import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';
import { importDirection } from './scripts/importDirection.mjs';

export default defineConfig(
  globalIgnores(['dist', '.cache', '.expo', 'ios', 'android', 'test-results', '**/generated']),
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-debugger': 'error',
      'no-fallthrough': 'error',
      'no-unreachable': 'error',
      'prefer-const': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', '**/testing/**'],
    plugins: { 'react-hooks': reactHooks, layers: { rules: { 'import-direction': importDirection } } },
    rules: {
      'layers/import-direction': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    // Hermes lacks these, or is not known to have them.
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.{test,web,worker}.{ts,tsx}', '**/{testing,page,worker}/**'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'WebAssembly', 'Iterator', 'Intl'],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'groupBy',
          'withResolvers',
          'fromAsync',
          'isWellFormed',
          'toWellFormed',
          'isSubsetOf',
          'toHex',
        ].map((property) => ({ property })),
      ],
    },
  },
);
