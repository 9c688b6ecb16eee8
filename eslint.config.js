const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

// A feature may import the features of earlier rows. Those of the last row may import each other.
const LAYERS = [
  ['profiles'],
  ['readings', 'reminders'],
  ['medicines', 'sugar', 'tags'],
  ['charts'],
  [
    'history',
    'home',
    'settings',
    'reports',
    'export',
    'import',
    'backup',
    'learn',
    'sync',
    'meters',
    'health',
  ],
];

const TESTS = ['**/*.test.{ts,tsx}'];
const everywhere = [
  { group: ['@/app/*'], message: 'Nothing imports the app layer.' },
  { group: ['@test/*'], message: 'Stand-ins stay in tests.' },
  { regex: '^(\\.\\./)+(features|shared|app)/', message: 'Use the @/ alias between folders.' },
];
const purity = {
  regex:
    '^(react|expo|@expo|@react|kysely|zustand|@tanstack|@/shared/(db|ui|hooks|files))|/(application|infrastructure|ui)/',
  message: 'A domain layer is pure TypeScript.',
};
const restrict = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [...everywhere, ...patterns] }] },
});

const importDirections = LAYERS.flatMap((row, level) =>
  row.flatMap((feature) => {
    const notBelow = level === LAYERS.length - 1 ? [] : LAYERS.slice(level).flat();
    const upward = {
      group: notBelow.filter((name) => name !== feature).map((name) => `@/features/${name}/*`),
      message: 'Imports run one way; wire the two features together in src/app.',
    };
    const patterns = upward.group.length > 0 ? [upward] : [];
    return [
      restrict([`src/features/${feature}/**`], ...patterns),
      restrict([`src/features/${feature}/domain/**`], ...patterns, purity),
    ];
  }),
);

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
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  restrict(['src/shared/**'], {
    group: ['@/features/*'],
    message: 'Shared code has no business rules.',
  }),
  ...importDirections,
]);
