const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = ['lucide-react-native', '@shopify/flash-list', '@gorhom'];

const createProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_PACKAGES.join('|')}|`),
  ),
});

module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 60_000 };
