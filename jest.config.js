const UNCOMPILED =
  '(jest-)?react-native|@react-native|expo|@expo|@react-navigation|@shopify|@kingstinct|nativewind|uuid';

module.exports = {
  preset: 'jest-expo',
  testEnvironment: './test/environment.js',
  roots: ['src', 'test'],
  testMatch: ['**/*.test.ts?(x)'],
  // Only a guard against a hang: in CI a test shares its core with other stages.
  testTimeout: 600_000,
  setupFilesAfterEnv: ['./test/setup.ts'],
  transform: { '\\.[jt]sx?$': './test/transform.js' },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^@test/(.*)$': '<rootDir>/test/$1',
    '^(expo-sqlite|expo-crypto|expo-localization|expo-secure-store)$':
      '<rootDir>/test/stand-ins/$1.ts',
  },
};
