const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const typescriptEslint = require('typescript-eslint');

const { importDirectionConfig } = require('./scripts/eslint/importDirection');
const { nativeLibraryConfig } = require('./scripts/eslint/nativeLibraries');
const { phoneRuntimeConfig } = require('./scripts/eslint/phoneRuntime');

const TEST_FILES = ['**/__tests__/**', 'test/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/dist/',
    'android/',
    'ios/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    name: 'all files',
    linterOptions: { noInlineConfig: true },
    settings: { 'import/internal-regex': '^@(dev|test)?/' },
    rules: {
      'no-empty': 'error',
      'no-warning-comments': 'error',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported module, and tsc reports the same errors.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    name: 'CommonJS',
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    name: 'TypeScript',
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import/no-default-export': 'error',
    },
  },
  {
    name: 'type-checked source',
    files: ['index.ts', 'app.config.ts', '{src,dev,plugins,scripts,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // Covers the legacy functions of expo-file-system and expo-contacts, which throw when called.
      '@typescript-eslint/no-deprecated': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // A service method is `async` without `await` so that a synchronous error becomes a rejection.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    name: 'production source',
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [importDirectionConfig, nativeLibraryConfig, phoneRuntimeConfig],
  },
  {
    name: 'Jest',
    files: TEST_FILES,
    extends: [jestPlugin.configs['flat/recommended'], jestPlugin.configs['flat/style']],
    rules: {
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
      'jest/no-restricted-matchers': [
        'error',
        { toMatchSnapshot: null, toMatchInlineSnapshot: null },
      ],
      // A `jest.mock` factory is hoisted above the imports.
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    name: 'test utilities',
    files: TEST_FILES,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: { 'jest/no-export': 'off' },
  },
  {
    name: 'files whose consumer requires a default export',
    files: ['**/*.config.ts', '**/*.d.ts', 'plugins/*.ts'],
    rules: { 'import/no-default-export': 'off' },
  },
]);
