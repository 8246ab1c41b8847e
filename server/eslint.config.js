import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const CLIENT_IMPORTS = {
  regex: '^@crewlight/|(^|/)(client-core|web)/',
  message: 'The server imports no client code.',
};
const TOOLING_IMPORTS = {
  regex: '^\\..*/(dev|test|benchmarks|scripts|src)/',
  message: 'server/src imports only from server/src and its dependencies.',
};

export default defineConfig(
  { ignores: ['dist', 'src/database/generated-tables.ts'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-imports': ['error', { patterns: [CLIENT_IMPORTS] }],
    },
  },
  {
    files: ['{src,dev,scripts,benchmarks}/**/*.ts'],
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: {
        projectService: true,
        tsconfigRootDir: import.meta.dirname,
      },
    },
  },
  {
    files: ['src/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [CLIENT_IMPORTS, TOOLING_IMPORTS] },
      ],
    },
  },
);
