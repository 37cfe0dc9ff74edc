const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const { readdirSync } = require('node:fs');
const path = require('node:path');

/** A layer may import only itself and the layers after it. */
const LAYERS = [
  ['bootstrap', 'app'],
  ['features'],
  ['components', 'hooks', 'contexts'],
  ['lib'],
  ['core', 'constants'],
];
const FEATURES = readdirSync(path.join(__dirname, 'features'));
const SHIPPED_PATHS = [...LAYERS.flat(), 'functions', 'modules', 'index.ts'];
const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1).flat(),
    message: 'A layer may not import the layers above it.',
  })),
  ...FEATURES.map((feature) => ({
    target: `features/${feature}`,
    from: 'features',
    except: [...new Set([feature, 'editing'])],
    message: 'A feature may import no other feature except editing.',
  })),
  { target: SHIPPED_PATHS, from: ['dev', 'test', 'scripts'], message: 'Shipped code may not import development code.' },
  { target: 'functions', from: LAYERS.flat(), message: 'functions/ is deployed alone.' },
  {
    target: LAYERS.flat(),
    from: 'functions',
    except: ['contract.ts'],
    message: 'The app shares only functions/contract.ts.',
  },
];

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'functions/build/',
    'dev/public/canvaskit/',
    'ios/',
    'android/',
    'expo-env.d.ts',
  ]),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } } },
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      'no-empty': 'error',
      // The compiler checks these, and the rules parse every imported package to do so.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error', '@typescript-eslint/ban-ts-comment': 'error' },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/**', 'scripts/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Development code belongs in dev/.' }],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
          message: 'Preview code belongs in dev/.',
        },
      ],
    },
  },
  {
    files: [...LAYERS.flat(), 'modules'].map((directory) => `${directory}/**/*.{ts,tsx}`),
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'zod', message: 'Import zod/v3. Zod 4 adds 0.45 MB of bytecode that Metro cannot remove.' },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|firebase|node:)', message: 'core/ has no React and no I/O.' }] },
      ],
    },
  },
  {
    // These files choose when a module loads.
    files: ['dev/index.ts', ...TEST_FILES],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
]);
