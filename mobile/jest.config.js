const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY = ['uuid', '@shopify/flash-list', 'es-hangul'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/native-mocks.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
  transform: { ...transform, '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY.join('|')}|`),
  ),
});

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 60_000 };
