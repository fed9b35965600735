import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const devImports = { group: ['**/dev/**'], message: 'src/ must not import dev/.' };
const httpImports = {
  group: ['express', '**/routes/**', '**/middleware/**'],
  message: 'Imports go routes → services → models.',
};

export default defineConfig(
  globalIgnores(['dist', '.data']),
  typescriptEslint.configs.strict,
  {
    files: ['{src,dev,scripts,bench}/**/*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
  {
    files: ['src/{services,models}/**/*.ts'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports, httpImports] }] },
  },
);
