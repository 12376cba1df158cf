import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

const DEV_IMPORTS = {
  regex: '^@regnal/dev|(^|/)dev/',
  message: 'Release code must not import from dev/.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo|electron|nativewind|@react-|@expo|@regnal/(ui|mobile|desktop))|^zustand$',
  message: 'Core must not import React, Expo, Electron or a package that depends on it.',
};
const APP_IMPORTS = {
  regex: '^@regnal/(core|mobile|desktop)|^zustand',
  message: 'The ui package receives data through props and must not import app state.',
};
const SCREEN_IMPORTS = {
  regex: '(^|/)screens/',
  message: 'Imports point from screens to components, hooks, stores and services.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/coverage/',
    '**/playwright-report/',
    '**/test-results/',
    'server/',
    'packages/core/src/api/generated/',
  ]),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['{packages,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { files: ['**/*.js', ...TEST_FILES], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['packages/*/src/**/*.ts'],
    ignores: [...TEST_FILES, '**/testing/**'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  restrictImports(['packages/**']),
  restrictImports(['packages/core/**'], FRAMEWORK_IMPORTS),
  restrictImports(['packages/ui/**'], APP_IMPORTS),
  restrictImports(
    ['packages/mobile/src/{components,hooks,i18n,services,stores}/**'],
    SCREEN_IMPORTS,
  ),
);
