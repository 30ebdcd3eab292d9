const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const SHARED_FEATURES = ['auth', 'payments', 'media', 'reports', 'rooms', 'camera'];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

/** Each directory may import only from the groups after its own. */
const LAYERS = [
  ['app'],
  ['src/screens'],
  ['src/features'],
  ['src/components', 'src/api', 'src/stores'],
  ['src/services', 'src/lib', 'src/constants', 'src/i18n'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
}));
const featureZones = readdirSync('src/features').map((feature) => ({
  target: `src/features/${feature}`,
  from: 'src/features',
  except: [...new Set([feature, ...SHARED_FEATURES])].map((name) => `./${name}`),
}));

module.exports = defineConfig(
  { ignores: ['server', 'dev/dist', 'dist', '**/.expo', 'src/api/generated', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      ...Object.assign(
        {},
        ...typescript.configs.recommendedTypeChecked.map((config) => config.rules),
      ),
      // The type checker already covers these, and they parse every imported module.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['index.ts', 'app/**/*.tsx', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            ...featureZones,
            { target: ['index.ts', 'app', 'src'], from: ['dev', 'test', 'e2e'] },
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'navigator',
        'location',
        'localStorage',
        'sessionStorage',
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import each icon from lucide-react-native/icons/<name>.',
        },
      ],
    },
  },
  {
    files: ['app/**/*.tsx', 'src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/constants/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Use a color from constants/theme.ts.',
        },
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'Hand a stand-in to the app from dev/.',
        },
      ],
    },
  },
  {
    // Response bodies and `jest.requireActual` are typed as `any`.
    files: TEST_FILES,
    rules: {
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-call': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
    },
  },
);
