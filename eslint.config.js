const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const oneClock = require('./eslint.clock');

// A feature imports only from those before it. docs/architecture.md shows the same order.
const FEATURES = [
  'profiles',
  'foods',
  'readings',
  'reminders',
  'medicines',
  'routine',
  'records',
  'sugar',
  'pressure',
  'tags',
  'charts',
  'history',
  'settings',
  'reports',
  'export',
  'import',
  'backup',
  'learn',
  'sync',
  'meters',
  'health',
  'home',
];

const TESTS = ['**/*.test.{ts,tsx}'];
const ALIAS = {
  regex: '^(\\.\\./)+(features|shared|app)/',
  message: 'Use the @/ alias between folders.',
};
const ONE_TOUCHABLE = {
  regex: '^react-native$',
  importNamePattern: '^(Pressable|Touchable.*|Button)$',
  message: 'Use Touchable or TapArea, which guard against double taps.',
};
const PURITY = {
  regex:
    '^(react|expo|@expo|@react|kysely|zustand|@tanstack|@/shared/(db|ui|hooks|files|clock/(phone|system)))|/(application|infrastructure|ui)/',
  message: 'A domain layer is pure TypeScript.',
};

const folderOf = (feature) => `src/features/${feature}`;

// These go by the file that an import leads to, however the import is written.
const ZONES = [
  { target: 'src', from: 'test', message: 'Stand-ins stay in tests.' },
  {
    target: ['src/shared', 'src/features'],
    from: 'src/app',
    message: 'Nothing imports the app layer.',
  },
  { target: 'src/shared', from: 'src/features', message: 'Shared code has no business rules.' },
  ...FEATURES.map((feature, place) => ({
    target: folderOf(feature),
    from: 'src/features',
    except: FEATURES.slice(0, place + 1),
    message: `${feature} may import only from the features before it in eslint.config.js.`,
  })),
];

module.exports = defineConfig([
  { ignores: ['**/dist', 'dist-*', '.expo', 'android', 'ios', 'test-results'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{src,server/src}/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-properties': [
        'error',
        {
          object: 'z',
          property: 'array',
          message: 'Use listSchema, which bounds a list before reading it.',
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['src/**'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: ZONES }],
      'no-restricted-imports': ['error', { patterns: [ALIAS, ONE_TOUCHABLE] }],
    },
  },
  { files: ['src/shared/ui/Touchable.tsx'], rules: { 'no-restricted-imports': 'off' } },
  {
    files: ['src/features/*/domain/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [ALIAS, PURITY] }] },
  },
  ...oneClock,
  {
    files: ['src/features/**'],
    ignores: FEATURES.map((feature) => `${folderOf(feature)}/**`),
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Program', message: 'Give this feature its place in eslint.config.js.' },
      ],
    },
  },
]);
