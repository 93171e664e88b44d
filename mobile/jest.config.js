const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_ONLY = ['uuid', 'markdown-it-cjk-friendly', 'get-east-asian-width'];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/test/native-mocks.js', '<rootDir>/test/real-network.js'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^ws$': require.resolve('ws') },
  transform: { ...transform, '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }] },
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ESM_ONLY.join('|')}|`),
  ),
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: '<rootDir>/test/start-server.js',
  globalTeardown: '<rootDir>/test/stop-server.js',
  testTimeout: 240_000,
  // The app's cache and reconnect timers outlive a test, as they outlive a screen.
  forceExit: true,
};
