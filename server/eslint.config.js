import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const base = ['users', 'text-check', 'visibility', 'audit', 'schedule'];
const mechanisms = [
  'auth',
  'ledger',
  'media',
  'rooms',
  'notifications',
  'cases',
  'addresses',
  'shipments',
  'seats',
  'group-access',
];
const products = [
  'stars',
  'activities',
  'paid-posts',
  'calls',
  'quizzes',
  'fan-groups',
  'group-activities',
  'learning-sessions',
  'meetups',
  'greetings',
  'qa',
  'marketplace',
  'auctions',
  'souvenirs',
  'auditions',
  'ads',
  'profiles',
  'settings',
];
const acrossProducts = [
  'checkout',
  'reports',
  'review',
  'sanctions',
  'blocks',
  'oversight',
  'account-deletion',
  'feed',
  'earnings',
  'legal',
  'upload-review',
  'console',
];

const toDirectories = (names) => names.map((name) => `./src/features/${name}`);
const forbidImports = (importers, imported) => ({
  target: toDirectories(importers),
  from: toDirectories(imported),
});

const layerZones = [
  forbidImports(base, [...mechanisms, ...products, ...acrossProducts]),
  forbidImports(mechanisms, [...products, ...acrossProducts]),
  ...products.map((product) =>
    forbidImports([product], [...products.filter((name) => name !== product), ...acrossProducts]),
  ),
  { target: './src', from: ['./dev', './test', './bench'] },
];

export default defineConfig(
  { ignores: ['dist', '.data', 'eslint.config.js'] },
  js.configs.recommended,
  typescript.configs.recommendedTypeChecked,
  {
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { 'import-x': importX },
    settings: {
      ...importX.flatConfigs.typescript.settings,
      'import-x/resolver-next': [createTypeScriptImportResolver()],
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: ['src/**/*.ts'],
    ignores: ['**/*.test.ts'],
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { zones: layerZones }],
    },
  },
  {
    // supertest types every response body as `any`.
    files: ['**/*.test.ts', 'test/**/*.ts'],
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
